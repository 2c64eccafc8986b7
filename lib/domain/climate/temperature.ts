export type TemperatureUnit = "F" | "C";

/** Converts `celsius` (steps of 0.5) to the displayed value: whole °F with halves rounded up, or °C unchanged. */
export function convertToDisplayTemperature(celsius: number, unit: TemperatureUnit): number {
  // celsius * 18 is an integer, which avoids a floating-point error at exact halves.
  return unit === "C" ? celsius : Math.floor((celsius * 18 + 325) / 10);
}

/** Converts a displayed value to the nearest 0.5 °C. Every whole °F value converts back unchanged. */
export function convertToCelsius(displayTemperature: number, unit: TemperatureUnit): number {
  const celsius = unit === "C" ? displayTemperature : (displayTemperature - 32) / 1.8;
  return Math.round(celsius * 2) / 2;
}

export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return `${convertToDisplayTemperature(celsius, unit)}°`;
}
