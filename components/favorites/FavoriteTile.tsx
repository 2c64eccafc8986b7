import { memo, useState, type ReactNode, type ComponentProps } from "react";
import { DoorSheet } from "@/components/access/DoorSheet";
import { getLockAppearance } from "@/components/access/lockAppearance";
import { useLockStatusText } from "@/components/access/useLockStatusText";
import { useAudioPower } from "@/components/audio/useAudioPower";
import { getUnitIcon, getUnitTone } from "@/components/lights/unitAppearance";
import { useSceneControl } from "@/components/lights/useSceneControl";
import { useUnitControl, type UnitControl } from "@/components/lights/useUnitControl";
import { playHaptic } from "@/components/ui/haptics";
import { SummaryTile, SummaryTileSkeleton } from "@/components/ui/SummaryTile";
import type { AccessPoint } from "@/lib/domain/access/accessPoint";
import type { AudioZone } from "@/lib/domain/audio/audioZone";
import type { Unit } from "@/lib/domain/lights/unit";
import { formatUnitStatus } from "@/lib/domain/lights/unitRules";
import type { ControllerFavorite } from "@/lib/domain/profile/favorites";
import type { Scene } from "@/lib/domain/system/controllerObjects";
import { getObjectName } from "@/lib/domain/system/objectNames";
import { useShowToast } from "@/lib/stores/hooks";
import { useEntity, useIsCurrent, usePendingCommand, useSessionState } from "@/lib/stores/sessionHooks";
import { getAbsenceText } from "./absenceText";
import { useOpenFavoritesEditor } from "./useOpenFavoritesEditor";

export const FavoriteTile = memo(function FavoriteTile({
  objectType,
  number,
}: ControllerFavorite): ReactNode {
  const entity = useEntity(objectType, number);
  if (entity === undefined) return <AbsentTile objectType={objectType} number={number} />;
  if ("kind" in entity) return <UnitTile unit={entity} />;
  if ("locked" in entity) return <DoorTile door={entity} />;
  if ("volume" in entity) return <AudioZoneTile audioZone={entity} />;
  return <SceneTile scene={entity} />;
});

function AbsentTile({ objectType, number }: ControllerFavorite): ReactNode {
  const isCurrent = useIsCurrent(objectType);
  const openEditor = useOpenFavoritesEditor();
  const absenceText = useSessionState((state) => getAbsenceText(state, objectType));
  if (absenceText === null) return <SummaryTileSkeleton label="Loading favorite" className="flex-1" />;
  return (
    <SummaryTile
      icon="help-circle-outline"
      tone="neutral"
      title={getObjectName(objectType, number, undefined)}
      subtitle={absenceText}
      isCurrent={isCurrent}
      accessibilityHint="Edits your favorites"
      onPress={openEditor}
      className="flex-1"
    />
  );
}

/** What a unit and an audio zone have in common. */
type Power = Pick<UnitControl, "isOn" | "isPending" | "isCurrent" | "setPower">;

type PowerTileProps = Pick<ComponentProps<typeof SummaryTile>, "icon" | "tone" | "title" | "subtitle">;

function PowerTile({ power, ...tileProps }: PowerTileProps & { power: Power }): ReactNode {
  return (
    <SummaryTile
      {...tileProps}
      isOn={power.isOn}
      isPending={power.isPending}
      isCurrent={power.isCurrent}
      isDisabled={!power.isCurrent}
      accessibilityHint={power.isOn ? "Turns it off" : "Turns it on"}
      onPress={() => {
        playHaptic("impact");
        power.setPower(!power.isOn);
      }}
      className="flex-1"
    />
  );
}

function UnitTile({ unit }: { unit: Unit }): ReactNode {
  const control = useUnitControl(unit);
  return (
    <PowerTile
      power={control}
      icon={getUnitIcon(unit, control.kind)}
      tone={getUnitTone(unit, control.kind)}
      title={unit.name}
      subtitle={formatUnitStatus(unit, control.kind)}
    />
  );
}

function AudioZoneTile({ audioZone }: { audioZone: AudioZone }): ReactNode {
  const { name, on, mute, volume } = audioZone;
  const volumeText = mute ? "Muted" : `Volume ${volume}`;
  return (
    <PowerTile
      power={useAudioPower(audioZone)}
      icon="speaker"
      tone={on ? "accent" : "neutral"}
      title={name}
      subtitle={on ? volumeText : "Off"}
    />
  );
}

function SceneTile({ scene }: { scene: Scene }): ReactNode {
  const { isCurrent, isPending, runScene } = useSceneControl(scene.number);
  const showToast = useShowToast();
  const runAndReport = async (): Promise<void> => {
    if (await runScene(scene.name)) showToast("success", `${scene.name} started`);
  };
  return (
    <SummaryTile
      icon="play"
      tone="accent"
      title={scene.name}
      subtitle="Scene"
      isPending={isPending}
      isCurrent={isCurrent}
      isDisabled={!isCurrent || isPending}
      accessibilityHint="Runs the scene"
      onPress={() => void runAndReport()}
      className="flex-1"
    />
  );
}

function DoorTile({ door }: { door: AccessPoint }): ReactNode {
  const isCurrent = useIsCurrent("accessPoint");
  const isPending = usePendingCommand("setLocked", door.number) !== undefined;
  const statusText = useLockStatusText(door);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SummaryTile
        {...getLockAppearance(door.locked)}
        title={door.name}
        subtitle={statusText}
        isPending={isPending}
        isCurrent={isCurrent}
        isDisabled={!isCurrent || isPending}
        accessibilityHint={door.locked ? "Asks to unlock" : "Asks to lock"}
        onPress={() => setIsSheetOpen(true)}
        className="flex-1"
      />
      <DoorSheet accessPointNumber={isSheetOpen ? door.number : null} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
