import {
  isCommandFailure,
  type CommandFailure,
  type CommandOutcome,
} from "@/lib/controller/commands/commandOutcome";
import type { DeviceCommand } from "@/lib/controller/ControllerCommand";
import { useSession } from "@/lib/stores/sessionHooks";
import { useShowPropertyToast } from "./useShowPropertyToast";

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

type SendCommand = (
  command: DeviceCommand,
  objectName: string,
  options?: { isDebounced?: boolean },
) => Promise<CommandOutcome>;

/** The command path of every control. A failure reverts the control, and a toast names `objectName`. */
export function useSendCommand(): SendCommand {
  const session = useSession();
  const showToast = useShowPropertyToast();
  return async (command, objectName, options) => {
    const outcome = await session.sendCommand(command, options);
    if (isCommandFailure(outcome)) showToast("error", getCommandFailureText(outcome, objectName));
    return outcome;
  };
}
