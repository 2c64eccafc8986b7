import type { Firmware } from "./system";

export type FirmwareSupport = "unsupported" | "upgradeRecommended" | "supported";

// Major and minor are separate integers: 3.11 is later than 3.4.
function isAtLeast(firmware: Firmware, major: number, minor: number): boolean {
  return firmware.major > major || (firmware.major === major && firmware.minor >= minor);
}

export function getFirmwareSupport(firmware: Firmware): FirmwareSupport {
  if (isAtLeast(firmware, 3, 4)) return "supported";
  return isAtLeast(firmware, 3, 2) ? "upgradeRecommended" : "unsupported";
}
