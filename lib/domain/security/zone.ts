/**
 * "automation" zones are program inputs and do not affect arming. "sensor" zones measure
 * temperature or humidity. "duress" zones never appear on a screen.
 */
export type ZoneCategory =
  | "entry"
  | "perimeter"
  | "interior"
  | "panic"
  | "duress"
  | "tamper"
  | "fire"
  | "gas"
  | "freeze"
  | "water"
  | "auxiliaryEmergency"
  | "trouble"
  | "automation"
  | "sensor"
  | "unknown";

export type ZoneCondition = "secure" | "notReady" | "trouble" | "unknown";

export interface ZoneProperties {
  number: number;
  name: string;
  areaNumber: number;
  category: ZoneCategory;
}

export interface ZoneStatus {
  number: number;
  /** "bypassed" takes precedence over `condition`. */
  status: ZoneCondition | "bypassed";
  condition: ZoneCondition;
  latchedAlarm: "none" | "tripped" | "trippedEarlier";
  hasUnacknowledgedTrouble: boolean;
}

export interface Zone extends ZoneProperties, ZoneStatus {}
