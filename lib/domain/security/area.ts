export type ArmedMode = "day" | "night" | "away" | "vacation" | "dayInstant" | "nightDelayed";

/** A Lumina controller has these modes in place of arming. */
export type HouseMode = "home" | "sleep" | "away" | "vacation" | "party" | "special";

export type AreaMode = "off" | ArmedMode | HouseMode;

/** The duress alarm is absent by design: a link discards it, so that no screen can reveal it. */
export type AlarmType = "burglary" | "fire" | "gas" | "auxiliary" | "freeze" | "water" | "temperature";

/** "houseMode" is every mode of a Lumina controller that has no alarm. */
export type ArmState =
  "off" | "day" | "night" | "away" | "vacation" | "arming" | "alarm" | "houseMode" | "unknown";

export interface AreaProperties {
  number: number;
  name: string;
  isEnabled: boolean;
  /** The configured length of each delay. */
  exitDelaySeconds: number;
  entryDelaySeconds: number;
}

export interface AreaStatus {
  number: number;
  armState: ArmState;
  /** While `armState` is "arming", the mode that the area will enter. */
  mode: AreaMode | "unknown";
  alarms: AlarmType[];
  /** 0 unless the delay is running. */
  remainingExitSeconds: number;
  remainingEntrySeconds: number;
}

export interface Area extends AreaProperties, AreaStatus {
  /** End of the running entry or exit delay in epoch milliseconds. */
  countdownEndsAt: number | null;
}
