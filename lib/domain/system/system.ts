export interface Firmware {
  major: number;
  minor: number;
  /** For display, with the revision: "3.11a". */
  version: string;
}

export interface SystemInformation {
  /** "OmniPro II", or "Model 99" for an unknown model. */
  modelName: string;
  family: "omni" | "lumina";
  firmware: Firmware;
}

export type Trouble = "freeze" | "batteryLow" | "acPower" | "phoneLine" | "communicator" | "fuse" | "unknown";

/** Wall-clock time at the property. A controller has no time zone, so this is never converted. */
export interface ControllerTime {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/** A reading of the controller's clock. */
export interface ClockTime extends ControllerTime {
  second: number;
}
