import type { Installation } from "@/dev/simulator";

// Four notifications in each interval make 200 a second.
const INTERVAL_MS = 20;

/**
 * Changes one unit, zone, thermostat and audio zone of MAXIMUM_FIXTURE in each interval, cycling through
 * their numbers. Unit 1 is left for commands. Returns the function that stops it.
 */
export function startNotificationStorm(installation: Installation): () => void {
  let stepIndex = 0;
  const timer = setInterval(() => {
    const unit = installation.getObject("unit", 2 + (stepIndex % 510));
    const zone = installation.getObject("zone", 1 + (stepIndex % 176));
    const thermostat = installation.getObject("thermostat", 1 + (stepIndex % 64));
    const audioZone = installation.getObject("audioZone", 1 + (stepIndex % 8));
    installation.updateObject("unit", unit.number, { state: unit.state === 0 ? 1 : 0 });
    installation.updateObject("zone", zone.number, {
      condition: zone.condition === "secure" ? "notReady" : "secure",
    });
    installation.updateObject("thermostat", thermostat.number, {
      currentTemp: thermostat.currentTemp === 15 ? 25 : 15,
    });
    installation.updateObject("audioZone", audioZone.number, { volume: (audioZone.volume + 1) % 100 });
    stepIndex += 1;
  }, INTERVAL_MS);
  return () => clearInterval(timer);
}
