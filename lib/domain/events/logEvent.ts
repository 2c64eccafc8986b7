import type { ControllerTime } from "@/lib/domain/system/system";
import type { EventDescription } from "./describeEvent";

/** A record of the event log with its description and year. */
export interface LogEvent extends EventDescription {
  /** The record number, which is unique within the log. */
  number: number;
  /** Null when the controller's clock was not set. */
  timestamp: ControllerTime | null;
}
