import type { ReactNode } from "react";
import { AudioZoneList } from "@/components/audio/AudioZoneList";
import type { AllOffAction } from "@/components/property/allOffAction";
import { AllOffFrame } from "@/components/property/AllOffFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";
import { listEntities } from "@/lib/controller/sessionState";

const ALL_OFF_ACTION: AllOffAction = {
  noun: "audio zone",
  note: "The sound stops in every room.",
  listTargets: ({ audioZone }) =>
    audioZone.loadState === "complete" && audioZone.isCurrent
      ? listEntities(audioZone).filter(({ on }) => on)
      : [],
  createCommand: (number) => ({ type: "setAudioPower", number, value: false }),
};

export function AudioScreen(): ReactNode {
  useVisibleScreen("audio");
  return (
    <AllOffFrame title="Audio" action={ALL_OFF_ACTION}>
      <AudioZoneList />
    </AllOffFrame>
  );
}
