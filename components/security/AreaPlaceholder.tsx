import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MessageTile } from "@/components/ui/MessageTile";
import { Skeleton } from "@/components/ui/Skeleton";
import { TileSurface } from "@/components/ui/TileSurface";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** Stands in for the areas while none is known. `isCompact` is that of the expected AreaTile. */
export function AreaPlaceholder({ isCompact }: { isCompact: boolean }): ReactNode {
  const explanation = useSessionState(({ connection, collections: { area } }) => {
    if (area.loadState === "refused") return "The controller did not report it. Check the keypad.";
    if (area.isSummaryKnown) return "The controller reports no areas. Check the keypad.";
    return connection.errorCode === null ? null : "It appears when the controller is back online.";
  });
  if (explanation !== null) {
    return (
      <MessageTile
        icon="help-circle-outline"
        tone="warning"
        title="Security state unknown"
        message={explanation}
      />
    );
  }
  return (
    <TileSurface accessible role="progressbar" aria-label="Loading security state" className="gap-3.5">
      <View className={clsx("flex-row items-center gap-3", !isCompact && "h-[63px]")}>
        <Skeleton width={56} height={56} />
        <View className="flex-1 gap-2.5">
          <Skeleton width="60%" height={18} />
          <Skeleton width="45%" />
        </View>
      </View>
      {!isCompact && <Skeleton height={52} />}
    </TileSurface>
  );
}
