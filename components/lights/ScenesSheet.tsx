import { memo, useState, type ReactNode } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { getGroupPosition, type GroupPosition } from "@/components/ui/groupPosition";
import { useAnnouncement } from "@/components/ui/hooks/useAnnouncement";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { ListItem } from "@/components/ui/ListItem";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { StatusChip } from "@/components/ui/StatusChip";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { useEntity, useEnumeratedNumbers, useIsCurrent, useLoadState } from "@/lib/stores/sessionHooks";
import { useSceneControl } from "./useSceneControl";

export function ScenesSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { name } = useCurrentProfile();
  return (
    <Sheet isOpen={isOpen} title="Scenes" subtitle={name} onClose={onClose}>
      <SceneList />
    </Sheet>
  );
}

function SceneList(): ReactNode {
  const loadState = useLoadState("scene");
  const isCurrent = useIsCurrent("scene");
  const sceneNumbers = useEnumeratedNumbers("scene");
  const { height: windowHeight } = useWindowDimensions();
  // A sheet grows upward, which would move a scene from under the finger. At its full height it cannot grow.
  const [isFullHeight] = useState(loadState === "loading");
  return (
    <>
      {!isCurrent && (
        <InlineNotice tone="warning" icon="lan-disconnect" message="Scenes can’t run while offline." />
      )}
      {loadState !== "loading" && sceneNumbers.length === 0 && (
        <InlineNotice
          icon="palette-outline"
          title="No scenes"
          message={
            loadState === "refused"
              ? "This controller does not list any scenes."
              : "Scenes appear here once your installer names buttons in the controller."
          }
        />
      )}
      <View className="-mx-4" style={isFullHeight && { minHeight: windowHeight }}>
        {sceneNumbers.map((number, index) => (
          <SceneItem
            key={number}
            sceneNumber={number}
            position={getGroupPosition(index, sceneNumbers.length)}
          />
        ))}
        {loadState === "loading" && (
          <View accessible role="progressbar" aria-label="Loading scenes">
            <SkeletonRows rowCount={4} />
          </View>
        )}
      </View>
    </>
  );
}

interface SceneItemProps {
  sceneNumber: number;
  position: GroupPosition;
}

const SceneItem = memo(function SceneItem({ sceneNumber, position }: SceneItemProps): ReactNode {
  const colors = useThemeColors();
  const scene = useEntity("scene", sceneNumber);
  const { isCurrent, isPending, runScene } = useSceneControl(sceneNumber);
  const [isDone, setIsDone] = useState(false);
  useAnnouncement(isDone ? "Done" : null);
  if (scene === undefined) return null;

  async function runAndReport(name: string): Promise<void> {
    setIsDone(false);
    setIsDone(await runScene(name));
  }

  return (
    <ListItem
      title={scene.name}
      icon="play"
      tone={isCurrent ? "accent" : "neutral"}
      position={position}
      isDisabled={!isCurrent || isPending}
      accessibilityHint="Runs this scene"
      onPress={() => void runAndReport(scene.name)}
      trailing={
        <View>
          {isPending && <ActivityIndicator aria-label={`Running ${scene.name}`} color={colors.accent} />}
          {isDone && <StatusChip label="Done" tone="success" icon="check" />}
        </View>
      }
    />
  );
});
