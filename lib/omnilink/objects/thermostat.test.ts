import { decodeThermostatStatus } from "./thermostat";

function decodeThermostat({
  status = 0,
  temperature = 124,
  heat = 120,
  mode = 0,
  fan = 0,
  hold = 0,
  activity = 0,
}) {
  return decodeThermostatStatus(
    Uint8Array.of(0, 1, status, temperature, heat, 130, mode, fan, hold, 0, 0, 0, 0, activity),
  );
}

test.each([
  [{ status: 1 }, { isResponding: false, currentTemp: null }],
  [{ temperature: 0 }, { isResponding: false, currentTemp: null }],
  [{ status: 2 }, { isResponding: true, hasFreezeAlarm: true }],
  [{ heat: 0 }, { heatSetpoint: null, coolSetpoint: 25 }],
  [{ mode: 4 }, { mode: "emergencyHeat" }],
  [{ mode: 5 }, { mode: "unknown" }],
  [{ fan: 3 }, { fan: "unknown" }],
  [{ hold: 1 }, { hold: "on" }],
  [{ hold: 2 }, { hold: "vacation" }],
  [{ activity: 0b1111_1110 }, { activities: ["cooling", "humidifying", "dehumidifying"] }],
  [{}, { humidity: null, humidifySetpoint: null, dehumidifySetpoint: null, outdoorTemp: null }],
])("%j decodes as %j", (fields, expectedStatus) => {
  expect(decodeThermostat(fields)).toMatchObject(expectedStatus);
});
