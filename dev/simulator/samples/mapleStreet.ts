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
import type { FixtureEvent, InstallationFixture } from "@/dev/simulator/InstallationState";

type TimedEvent = FixtureEvent & { minutesAgo: number };

const POOL_PUMP_NUMBER = 34;
const MINUTES_PER_DAY = 24 * 60;
const [DANA, SAM, HOUSEKEEPER, GARDENER, STRANGER] = [1, 2, 3, 4, 14] as const;

function setMode(mode: "off" | "night" | "away", userNumber: number): FixtureEvent["details"] {
  return { kind: "areaModeSet", mode, areaNumber: 1, actor: createUserActor(userNumber) };
}

function grantAccess(accessPointNumber: number, userNumber: number): FixtureEvent["details"] {
  return { kind: "accessGranted", accessPointNumber, actor: createUserActor(userNumber) };
}

const DAILY_EVENTS: TimedEvent[] = [
  { minutesAgo: 49, details: setMode("away", DANA) },
  { minutesAgo: 131, details: grantAccess(1, HOUSEKEEPER) },
  { minutesAgo: 176, details: setMode("off", DANA) },
  { minutesAgo: 661, details: setMode("night", SAM) },
  { minutesAgo: 952, details: setMode("off", SAM) },
  { minutesAgo: 953, details: grantAccess(3, SAM) },
];

const OCCASIONAL_EVENTS: TimedEvent[] = [
  {
    minutesAgo: 623,
    details: { kind: "accessDenied", accessPointNumber: 2, actor: createUserActor(STRANGER) },
  },
  { minutesAgo: 1031, details: { kind: "zoneTroubleCleared", zoneNumber: 11 } },
  { minutesAgo: 1056, details: { kind: "zoneTrouble", zoneNumber: 11 } },
  { minutesAgo: 1420, details: grantAccess(2, GARDENER) },
  { minutesAgo: 3060, details: { kind: "zoneRestored", zoneNumber: 3, actor: createUserActor(DANA) } },
  { minutesAgo: 3560, details: { kind: "zoneBypassed", zoneNumber: 3, actor: createUserActor(SAM) } },
  { minutesAgo: 5296, details: { kind: "alarmReset", alarmType: "fire", areaNumber: 1 } },
  { minutesAgo: 5298, details: { kind: "alarmActivated", alarmType: "fire", areaNumber: 1 } },
  { minutesAgo: 5299, details: { kind: "zoneTripped", zoneNumber: 2 } },
  { minutesAgo: 7100, details: { kind: "remotePhoneAccess", actor: createUserActor(DANA) } },
  { minutesAgo: 8650, details: grantAccess(2, GARDENER) },
];

// Each day repeats the routine a few minutes off from the day before.
const events = [0, 13, -9, 22, 4, -17, 8]
  .flatMap((offsetMinutes, dayIndex) =>
    DAILY_EVENTS.map(({ details, minutesAgo }) => ({
      details,
      minutesAgo: minutesAgo + dayIndex * MINUTES_PER_DAY + offsetMinutes,
    })),
  )
  .concat(OCCASIONAL_EVENTS)
  .sort((first, second) => second.minutesAgo - first.minutesAgo);

/** Armed Away, with every kind of object. */
export const MAPLE_STREET_FIXTURE: InstallationFixture = {
  duressCode: USER_CODES.duress,
  events,
  initialCommands: [{ type: "setUnitPower", number: POOL_PUMP_NUMBER, value: true, durationSeconds: 4800 }],
  objects: {
    area: [{ number: 1, name: "House", isEnabled: true, mode: "away", exitDelaySeconds: 45 }],
    zone: createZones([
      ["Front Door", "entry"],
      ["Hall Smoke", "fire"],
      ["Kitchen Window", "perimeter"],
      ["Back Door", "entry"],
      ["Patio Slider", "perimeter"],
      ["Dining Window", "perimeter"],
      ["Office Window", "perimeter"],
      ["Bedroom Window", "perimeter"],
      ["Hall Motion", "interior"],
      ["Garage Entry", "entry"],
      ["Garage Motion", "interior"],
      ["Upstairs Smoke", "fire"],
      ["Furnace CO", "gas"],
      ["Laundry Leak", "water"],
      ["Driveway Beam", "automation"],
      ["Wine Cellar", "sensor"],
      ["Crawl Space", "sensor"],
      ["Outdoor", "sensor"],
    ]),
    sensor: [
      { number: 16, name: "Wine Cellar", kind: "temperature", reading: convertFromFahrenheit(55) },
      { number: 17, name: "Crawl Space", kind: "humidity", reading: 58 },
      { number: 18, name: "Outdoor", kind: "outdoorTemperature", reading: convertFromFahrenheit(41) },
    ],
    unit: [
      createDimmer(1, "Kitchen", 80),
      createDimmer(2, "Living Room", 40),
      createDimmer(3, "Bedroom"),
      { number: 4, name: "Garage", kind: "switch", state: 1 },
      createDimmer(5, "Porch", 60),
      createDimmer(6, "Dining Room"),
      createDimmer(7, "Hallway"),
      createDimmer(8, "Office"),
      { number: 9, name: "Laundry", kind: "switch" },
      { number: 10, name: "Path Lights", kind: "switch", state: 1 },
      { number: 17, name: "Theater", kind: "room" },
      createDimmer(18, "Theater Cans"),
      createDimmer(19, "Theater Wall"),
      { number: 33, name: "Water Heater", kind: "load" },
      { number: POOL_PUMP_NUMBER, name: "Pool Pump", kind: "load" },
      { number: 35, name: "Towel Warmer", kind: "load" },
      { number: 393, name: "Guest Mode", kind: "flag" },
    ],
    scene: assignNumbers<{ name: string; levelsByUnitNumber: Record<number, number> }>([
      { name: "Welcome Home", levelsByUnitNumber: { 1: 100, 2: 70, 5: 100, 7: 60 } },
      { name: "Dinner", levelsByUnitNumber: { 1: 30, 2: 20, 6: 65 } },
      { name: "Movie Night", levelsByUnitNumber: { 1: 0, 2: 10, 18: 0, 19: 15 } },
      { name: "Good Night", levelsByUnitNumber: { 1: 0, 2: 0, 3: 10, 4: 0, 5: 30, 6: 0, 7: 5, 8: 0 } },
    ]),
    thermostat: [
      createThermostat(
        1,
        "Downstairs",
        { current: 68, heat: 70, cool: 76 },
        {
          humidity: 42,
          humidifySetpoint: 35,
          dehumidifySetpoint: 60,
          outdoorTemp: convertFromFahrenheit(41),
        },
      ),
      createThermostat(2, "Upstairs", { current: 72, heat: 68, cool: 74 }, { hasUndefinedStatusBit: true }),
      createThermostat(3, "Guest House", { current: 60, heat: 62, cool: 82 }, { isResponding: false }),
    ],
    accessPoint: assignNumbers(
      ["Front Door", "Side Gate", "Garage Entry", "Back Door"].map((name) => ({ name })),
    ),
    audioZone: [
      { number: 1, name: "Kitchen", on: true, source: 1, volume: 45 },
      { number: 2, name: "Patio", on: true, source: 2, volume: 30, mute: true },
      { number: 3, name: "Bedroom", source: 2, volume: 20 },
      { number: 4, name: "Office", source: 1, volume: 25 },
    ],
    audioSource: [
      { number: 1, name: "Tuner", metadata: ["FM 89.7"] },
      { number: 2, name: "Streamer", metadata: ["Blue in Green", "Miles Davis"] },
      { number: 3, name: "Television" },
    ],
    user: [...USERS, { number: GARDENER, name: "Gardener", code: "2468" }],
  },
};
