import {
  assignNumbers,
  createDimmer,
  createEvents,
  createThermostat,
  createZones,
  USER_CODES,
  USERS,
} from "@/dev/simulator/fixtures/builders";
import type { InstallationFixture } from "@/dev/simulator/InstallationState";

/** Two disarmed areas, one zone that is not ready, and firmware that gets the upgrade notice. */
export const HARBOR_OFFICE_FIXTURE: InstallationFixture = {
  duressCode: USER_CODES.duress,
  options: { firmwareVersion: "3.3" },
  events: createEvents(60),
  objects: {
    area: assignNumbers(["Office", "Warehouse"].map((name) => ({ name, isEnabled: true }))),
    zone: createZones([
      ["Lobby Door", "entry"],
      ["Lobby Motion", "interior"],
      ["Kitchen Window", "perimeter"],
      ["Server Smoke", "fire"],
      ["Loading Dock", "entry", 2],
      ["Aisle Motion", "interior", 2],
      ["Roof Hatch", "perimeter", 2],
    ]).map((zone) => (zone.number === 3 ? { ...zone, condition: "notReady" } : zone)),
    unit: [
      createDimmer(1, "Lobby", 100),
      createDimmer(2, "Open Office", 85),
      createDimmer(3, "Boardroom"),
      { number: 4, name: "Warehouse", kind: "switch", state: 1 },
      { number: 5, name: "Street Sign", kind: "switch" },
      { number: 6, name: "Water Heater", kind: "load", state: 1 },
    ],
    scene: [
      { number: 1, name: "Open Up", levelsByUnitNumber: { 1: 100, 2: 85, 4: 100, 5: 0 } },
      { number: 2, name: "Close Down", levelsByUnitNumber: { 1: 10, 2: 0, 3: 0, 4: 0, 5: 100 } },
    ],
    thermostat: [
      createThermostat(1, "Office", { current: 71, heat: 69, cool: 75 }),
      createThermostat(
        2,
        "Server Room",
        { current: 70, heat: 50, cool: 68 },
        { type: "coolOnly", mode: "cool" },
      ),
    ],
    accessPoint: assignNumbers([{ name: "Lobby Door", locked: false }, { name: "Loading Dock" }]),
    user: USERS,
  },
};
