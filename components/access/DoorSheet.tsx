import { useState, type ReactNode } from "react";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { useSendCommand } from "@/components/property/useSendCommand";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import { playHaptic } from "@/components/ui/haptics";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { ConfirmationSheet } from "@/components/ui/sheet/ConfirmationSheet";
import { useEntity, useIsCurrent } from "@/lib/stores/sessionHooks";

const UNLOCK_DURATIONS = {
  short: { label: "30 sec", durationSeconds: 30, explanation: "It locks again after 30 seconds." },
  medium: { label: "5 min", durationSeconds: 300, explanation: "It locks again after 5 minutes." },
  long: { label: "1 hour", durationSeconds: 3_600, explanation: "It locks again after 1 hour." },
  untimed: {
    label: "No limit",
    durationSeconds: undefined,
    explanation: "It stays unlocked until someone locks it.",
  },
};

type UnlockDuration = keyof typeof UNLOCK_DURATIONS;

const DURATION_OPTIONS = (Object.keys(UNLOCK_DURATIONS) as UnlockDuration[]).map((value) => ({
  value,
  label: UNLOCK_DURATIONS[value].label,
}));

interface DoorSheetProps<DoorNumber> {
  accessPointNumber: DoorNumber;
  onClose(): void;
}

/**
 * Confirms unlocking a door that is locked when the sheet opens, and locking any other. It is open while
 * `accessPointNumber` is not null.
 */
export function DoorSheet({ accessPointNumber, onClose }: DoorSheetProps<number | null>): ReactNode {
  if (accessPointNumber === null) return null;
  return <OpenDoorSheet key={accessPointNumber} accessPointNumber={accessPointNumber} onClose={onClose} />;
}

function OpenDoorSheet({ accessPointNumber, onClose }: DoorSheetProps<number>): ReactNode {
  const profile = useCurrentProfile();
  const sendCommand = useSendCommand();
  const door = useEntity("accessPoint", accessPointNumber);
  const isCurrent = useIsCurrent("accessPoint");
  const [isUnlocking] = useState(door?.locked === true);
  const [duration, setDuration] = useState<UnlockDuration>("short");
  if (door === undefined) return null;

  const verb = isUnlocking ? "Unlock" : "Lock";
  const { durationSeconds, explanation } = UNLOCK_DURATIONS[duration];
  const setLocked = async (): Promise<void> => {
    const change = isUnlocking ? { value: false, durationSeconds } : { value: true };
    const outcome = await sendCommand({ type: "setLocked", number: door.number, ...change }, door.name);
    if (outcome === "confirmed") playHaptic("success");
  };

  return (
    <ConfirmationSheet
      isOpen
      title={`${verb} ${door.name}?`}
      subtitle={profile.name}
      confirmLabel={verb}
      isConfirmDisabled={!isCurrent}
      onConfirm={() => void setLocked()}
      onClose={onClose}
    >
      {isUnlocking && (
        <SegmentedControl<UnlockDuration>
          label="Unlock for"
          options={DURATION_OPTIONS}
          value={duration}
          onChange={setDuration}
        />
      )}
      <AppText variant="paragraph" color="muted">
        {isUnlocking ? explanation : "Make sure that the door is closed."}
      </AppText>
      {!isCurrent && (
        <InlineNotice tone="warning" icon="lan-disconnect" title="This door’s state is not up to date" />
      )}
      {isCurrent && door.locked === !isUnlocking && (
        <InlineNotice
          tone="accent"
          title={`${door.name} is already ${door.locked ? "locked" : "unlocked"}`}
        />
      )}
    </ConfirmationSheet>
  );
}
