import type { ReactNode } from "react";
import { MessageTile } from "@/components/ui/MessageTile";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";
import { useEnumeratedNumbers, useLoadState } from "@/lib/stores/sessionHooks";
import { AudioZoneCard, AudioZoneSkeletons } from "./AudioZoneCard";

export function AudioZoneList(): ReactNode {
  const loadState = useLoadState("audioZone");
  const zoneNumbers = useEnumeratedNumbers("audioZone");
  return (
    <ScreenScrollView>
      {zoneNumbers.map((number) => (
        <AudioZoneCard key={number} zoneNumber={number} />
      ))}
      {loadState === "loading" && <AudioZoneSkeletons />}
      {loadState !== "loading" && zoneNumbers.length === 0 && (
        <MessageTile
          icon="speaker-off"
          title="No audio zones"
          message={
            loadState === "refused"
              ? "This controller does not list any audio zones."
              : "Rooms appear here once your installer connects an audio system to the controller."
          }
        />
      )}
    </ScreenScrollView>
  );
}
