import type { AlarmType, AreaMode } from "./area";

export const AREA_MODE_LABELS: Record<AreaMode, string> = {
  off: "Disarmed",
  day: "Day",
  night: "Night",
  away: "Away",
  vacation: "Vacation",
  dayInstant: "Day instant",
  nightDelayed: "Night delayed",
  home: "Home",
  sleep: "Sleep",
  party: "Party",
  special: "Special",
};

export const ALARM_LABELS: Record<AlarmType, string> = {
  burglary: "Burglary alarm",
  fire: "Fire alarm",
  gas: "Gas alarm",
  auxiliary: "Emergency alarm",
  freeze: "Freeze alarm",
  water: "Water alarm",
  temperature: "Temperature alarm",
};
