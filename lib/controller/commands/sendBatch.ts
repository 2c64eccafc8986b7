import type { DeviceCommand } from "@/lib/controller/ControllerCommand";
import { isCommandFailure, type CommandOutcome } from "./commandOutcome";

/**
 * Sends `commands` one after another, each with its own time limit, and stops when the
 * connection drops. Resolves with the object numbers that failed or were never sent.
 */
export async function sendBatch(
  commands: DeviceCommand[],
  send: (command: DeviceCommand) => Promise<CommandOutcome>,
  onProgress: (finishedCount: number) => void,
): Promise<number[]> {
  const failedNumbers: number[] = [];
  for (const [index, command] of commands.entries()) {
    const outcome = await send(command);
    if (outcome === "offline" || outcome === "connectionLost") {
      return [...failedNumbers, ...commands.slice(index).map(({ number }) => number)];
    }
    if (isCommandFailure(outcome)) failedNumbers.push(command.number);
    onProgress(index + 1);
  }
  return failedNumbers;
}
