import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { playHaptic } from "@/components/ui/haptics";
import { useIsMountedRef } from "@/components/ui/hooks/useIsMountedRef";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { sendBatch } from "@/lib/controller/commands/sendBatch";
import { selectIsConnected } from "@/lib/controller/sessionState";
import { formatCount } from "@/lib/domain/text/formatCount";
import { useShowToast } from "@/lib/stores/hooks";
import { useSession } from "@/lib/stores/sessionHooks";
import { useAllOffCount, type AllOffAction } from "./allOffAction";
import { useCurrentProfile } from "./PropertyProvider";
import { useShowPropertyToast } from "./useShowPropertyToast";

const MAX_TOAST_NAME_COUNT = 3;

interface AllOffSheetProps {
  action: AllOffAction;
  isOpen: boolean;
  onClose(): void;
}

/** Confirms, shows progress and names the objects that failed. Closing it does not stop the commands. */
export function AllOffSheet({ action, isOpen, onClose }: AllOffSheetProps): ReactNode {
  const { name } = useCurrentProfile();
  return (
    <Sheet isOpen={isOpen} title={`Turn off all ${action.noun}s`} subtitle={name} onClose={onClose}>
      <AllOffSteps action={action} onClose={onClose} />
    </Sheet>
  );
}

type Step =
  | { name: "confirmation" }
  | { name: "progress"; finishedCount: number; targetCount: number }
  | { name: "report"; failedNames: string[]; wasInterrupted: boolean };

function AllOffSteps({ action, onClose }: Omit<AllOffSheetProps, "isOpen">): ReactNode {
  const session = useSession();
  const profile = useCurrentProfile();
  const showToast = useShowToast();
  const showPropertyToast = useShowPropertyToast();
  const [step, setStep] = useState<Step>({ name: "confirmation" });
  const isMountedRef = useIsMountedRef();

  async function switchTargetsOff(): Promise<void> {
    const targets = action.listTargets(session.store.getState().collections);
    const showProgress = (finishedCount: number): void =>
      setStep({ name: "progress", finishedCount, targetCount: targets.length });
    showProgress(0);
    const commands = targets.map(({ number }) => action.createCommand(number));
    const failedNumbers = await sendBatch(commands, (command) => session.sendCommand(command), showProgress);
    const failedNames = targets
      .filter(({ number }) => failedNumbers.includes(number))
      .map(({ name }) => name);

    if (failedNames.length === 0) {
      showToast("success", `Turned off ${formatCount(targets.length, action.noun)} at ${profile.name}.`);
      if (isMountedRef.current) onClose();
    } else if (isMountedRef.current) {
      playHaptic("error");
      const wasInterrupted = !selectIsConnected(session.store.getState());
      setStep({ name: "report", failedNames, wasInterrupted });
    } else {
      const isBrief = failedNames.length <= MAX_TOAST_NAME_COUNT;
      showPropertyToast(
        "error",
        `${isBrief ? failedNames.join(", ") : formatCount(failedNames.length, action.noun)} may still be on.`,
      );
    }
  }

  if (step.name === "confirmation") {
    return <Confirmation action={action} onConfirm={() => void switchTargetsOff()} onCancel={onClose} />;
  }
  if (step.name === "progress") {
    return (
      <>
        <AppText variant="paragraph" color="muted">
          Turning off {Math.min(step.finishedCount + 1, step.targetCount)} of {step.targetCount}…
        </AppText>
        <ProgressBar label="Turning off" fraction={step.finishedCount / step.targetCount} />
        <Button label="Hide progress" variant="tonal" onPress={onClose} className="mt-2" />
      </>
    );
  }
  return (
    <>
      <InlineNotice
        isAnnounced
        tone="error"
        title={`${formatCount(step.failedNames.length, action.noun)} may still be on`}
        message={step.failedNames.join(", ")}
      />
      <AppText variant="paragraph" color="muted">
        {step.wasInterrupted
          ? "The connection ended before this finished. Try again once it is back."
          : "The change was not confirmed. Try again, or check at the property."}
      </AppText>
      <Button label="Done" variant="tonal" onPress={onClose} className="mt-2" />
    </>
  );
}

interface ConfirmationProps {
  action: AllOffAction;
  onConfirm(): void;
  onCancel(): void;
}

function Confirmation({ action, onConfirm, onCancel }: ConfirmationProps): ReactNode {
  const targetCount = useAllOffCount(action);
  return (
    <>
      {action.note !== undefined && (
        <AppText variant="paragraph" color="muted">
          {action.note}
        </AppText>
      )}
      {action.warning && <InlineNotice tone="warning" {...action.warning} />}
      <View className="gap-2.5 pt-2">
        <Button
          label={targetCount === 0 ? "Turn off" : `Turn off ${formatCount(targetCount, action.noun)}`}
          variant={action.warning ? "destructive" : "primary"}
          isDisabled={targetCount === 0}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="tonal" onPress={onCancel} />
      </View>
    </>
  );
}
