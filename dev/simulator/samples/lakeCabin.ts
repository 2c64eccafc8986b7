import {
  assignNumbers,
  convertFromFahrenheit,
  createDimmer,
  createThermostat,
  createUserActor,
  createZones,
  USER_CODES,
  USERS,
} from "@/dev/simulator/fixtures/builders";
import type { InstallationFixture } from "@/dev/simulator/InstallationState";

/** A water alarm during a power outage. */
export const LAKE_CABIN_FIXTURE: InstallationFixture = {
  duressCode: USER_CODES.duress,
  options: { model: "Omni IIe", firmwareVersion: "3.11a" },
  troubles: ["acPower"],
  events: [
    {
      minutesAgo: 11_400,
      details: { kind: "accessGranted", accessPointNumber: 1, actor: createUserActor(2) },
    },
    {
      minutesAgo: 11_399,
      details: { kind: "areaModeSet", mode: "off", areaNumber: 1, actor: createUserActor(2) },
    },
    {
      minutesAgo: 8700,
      details: { kind: "areaModeSet", mode: "vacation", areaNumber: 1, actor: createUserActor(2) },
    },
    { minutesAgo: 12, details: { kind: "zoneTripped", zoneNumber: 5 } },
    { minutesAgo: 12, details: { kind: "alarmActivated", alarmType: "water", areaNumber: 1 } },
  ],
  objects: {
    area: [{ number: 1, name: "Cabin", isEnabled: true, mode: "vacation", alarms: ["water"] }],
    zone: [
      ...createZones([
        ["Front Door", "entry"],
        ["Deck Door", "perimeter"],
        ["Loft Smoke", "fire"],
        ["Pipe Freeze", "freeze"],
      ]),
      { number: 5, name: "Basement Sump", category: "water", condition: "notReady", latchedAlarm: "tripped" },
    ],
    unit: [
      createDimmer(1, "Great Room"),
      createDimmer(2, "Loft"),
      { number: 3, name: "Deck", kind: "switch" },
      { number: 4, name: "Dock", kind: "switch" },
      { number: 5, name: "Well Pump", kind: "load" },
    ],
    thermostat: [
      createThermostat(
        1,
        "Main Floor",
        { current: 52, heat: 55, cool: 85 },
        { type: "heatOnly", mode: "heat", outdoorTemp: convertFromFahrenheit(28) },
      ),
    ],
    accessPoint: assignNumbers([{ name: "Front Door" }, { name: "Boathouse" }]),
    user: USERS,
  },
};
