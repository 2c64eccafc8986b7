import type { EventDescription } from "./describeEvent";
import type { ControllerTime } from "./system";

/** The specification's Event. */
export interface LogEvent extends EventDescription {
  /** The record number, which is unique within the log. */
  number: number;
  /** Null when the controller's clock was not set. */
  timestamp: ControllerTime | null;
}
