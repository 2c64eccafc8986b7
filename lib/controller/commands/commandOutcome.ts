import type { ControllerError } from "@/lib/controller/ControllerError";

export const COMMAND_TIMEOUT_MS = 5_000;

export type CommandFailure =
  /** There was no connection, so nothing was sent. */
  | "offline"
  /** No acknowledgement arrived in time, so the result is unknown. */
  | "timeout"
  | "connectionLost"
  | "refused"
  /** The controller acknowledged, but the status did not change. */
  | "notApplied";

/** "superseded": the user moved the same control again, and the newer command reports the result. */
export type CommandOutcome = "confirmed" | "superseded" | CommandFailure;

export function isCommandFailure(outcome: CommandOutcome): outcome is CommandFailure {
  return outcome !== "confirmed" && outcome !== "superseded";
}

export function convertErrorToFailure(error: ControllerError): CommandFailure {
  if (error.code === "requestRefused") return "refused";
  return error.code === "requestAborted" ? "timeout" : "connectionLost";
}
