import type { ControllableUnitKind } from "@/lib/domain/lights/unit";

export interface ControllerAddress {
  host: string;
  port: number;
}

export type Favorite =
  | { objectType: "unit" | "scene" | "accessPoint" | "audioZone"; number: number }
  | { objectType: "camera"; cameraId: string };

export interface ControllerProfile extends ControllerAddress {
  id: string;
  name: string;
  /** 32 lowercase hexadecimal characters. Null when the secure store has no key, as after a restore. */
  keyHex: string | null;
  /** The controller's address on the property's own Wi-Fi. */
  homeAddress: ControllerAddress | null;
  firmwareVersion: string | null;
  /** ISO 8601. */
  lastConnectedAt: string | null;
  lastState: "never" | "ok" | "failed";
  /** In Dashboard order. */
  favorites: Favorite[];
  hiddenUnitNumbers: number[];
  unitKindOverrides: Partial<Record<number, ControllableUnitKind>>;
}
