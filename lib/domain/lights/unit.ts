/** The kinds that the user can switch, and can assign to a unit. */
export type ControllableUnitKind = "dimmer" | "switch" | "load";

/** "internal" units (Lumina modes, audio zones and sources) are never listed. */
export type UnitKind = ControllableUnitKind | "room" | "flag" | "internal";

export interface UnitProperties {
  number: number;
  name: string;
  /** The default for the unit's technology. The profile can override a controllable kind. */
  kind: UnitKind;
}

/** A status does not say which kind of unit it describes, so it holds the reading for each kind. */
export interface UnitStatus {
  number: number;
  /** Null when the controller reports an undefined state. */
  isOn: boolean | null;
  /** 0 to 100. Null when the unit is on at an unknown level, or its state is undefined. */
  level: number | null;
  /** "A" to "L" while a room or Compose scene is active. */
  sceneLetter: string | null;
  /** 0 to 255. Meaningful only for the kind "flag", whose other fields are not. */
  flagValue: number;
  /** 0 unless a timed command is running. */
  remainingSeconds: number;
}

export interface Unit extends UnitProperties, UnitStatus {
  /** End of the running timed command in epoch milliseconds. */
  countdownEndsAt: number | null;
}
