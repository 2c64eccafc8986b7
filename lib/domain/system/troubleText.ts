import type { Trouble } from "./system";

export const TROUBLE_TEXT: Record<Trouble, { title: string; explanation: string }> = {
  acPower: { title: "Power is out", explanation: "The controller is on battery" },
  batteryLow: { title: "Backup battery is low", explanation: "It may not last through a power cut" },
  freeze: { title: "Risk of freezing", explanation: "A thermostat or sensor is very cold" },
  phoneLine: { title: "Phone line is down", explanation: "The controller cannot call out" },
  communicator: { title: "Monitoring call failed", explanation: "The alarm company could not be reached" },
  fuse: { title: "A fuse has tripped", explanation: "Sensors or keypads may have no power" },
  unknown: { title: "System trouble", explanation: "Check the keypad for details" },
};
