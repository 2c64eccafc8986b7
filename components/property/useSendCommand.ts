import {
  isCommandFailure,
  type CommandFailure,
  type CommandOutcome,
} from "@/lib/controller/commands/commandOutcome";
import type { DeviceCommand } from "@/lib/controller/ControllerCommand";
import { useAppStores } from "@/lib/stores/hooks";
import { useSession } from "@/lib/stores/sessionHooks";
import type { ToastState } from "@/lib/stores/toastStore";

import { useCurrentProfile } from "./PropertyProvider";

function getCommandFailureText(failure: CommandFailure, objectName: string): string {
  switch (failure) {
    case "offline":
      return `${objectName} was not changed. The controller is offline.`;
    case "timeout":
      return `${objectName} did not respond.`;
    case "connectionLost":
      return `The connection ended before ${objectName} confirmed the change.`;
    case "refused":
      return `The controller refused the change to ${objectName}.`;
    case "notApplied":
      return `The change to ${objectName} did not apply.`;
  }
}

/** Returns a function that shows a toast, which names the property if the user has left it. */
export function useShowPropertyToast(): ToastState["showToast"] {
  const { sessions, toast } = useAppStores();
  const profile = useCurrentProfile();
  return (tone, message) => {
    const isOpen = sessions.store.getState().openProfileId === profile.id;
    toast.getState().showToast(tone, isOpen ? message : `${profile.name}: ${message}`);
  };
}

export function useShowPropertyError(): (message: string) => void {
  const showToast = useShowPropertyToast();
  return (message) => showToast("error", message);
}

type SendCommand = (
  command: DeviceCommand,
  objectName: string,
  options?: { isDebounced?: boolean },
) => Promise<CommandOutcome>;

/** The command path of every control. A failure reverts the control, and a toast names `objectName`. */
export function useSendCommand(): SendCommand {
  const session = useSession();
  const showError = useShowPropertyError();
  return async (command, objectName, options) => {
    const outcome = await session.sendCommand(command, options);
    if (isCommandFailure(outcome)) showError(getCommandFailureText(outcome, objectName));
    return outcome;
  };
}
