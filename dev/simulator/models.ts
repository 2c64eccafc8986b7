import type { ObjectType } from "@/lib/domain/system/controllerObjects";
import type { SystemInformation } from "@/lib/domain/system/system";

export type ModelName = "OmniPro II" | "Omni IIe" | "Lumina" | "Lumina Pro" | "Model 99";

export interface Model {
  modelNumber: number;
  family: SystemInformation["family"];
  capacities: Record<ObjectType, number>;
}

// The audio capacities are unpublished; 8 is an assumption.
const LARGE_CAPACITIES: Model["capacities"] = {
  area: 8,
  zone: 176,
  unit: 511,
  thermostat: 64,
  sensor: 176,
  accessPoint: 16,
  audioZone: 8,
  audioSource: 8,
  scene: 128,
  user: 99,
  message: 128,
};

const SMALL_CAPACITIES: Model["capacities"] = {
  area: 2,
  zone: 48,
  unit: 128,
  thermostat: 4,
  sensor: 48,
  accessPoint: 4,
  audioZone: 8,
  audioSource: 8,
  scene: 64,
  user: 16,
  message: 64,
};

/** "Model 99" is a model that no client knows, so a client has to request its capacities. */
export const MODEL_BY_NAME: Record<ModelName, Model> = {
  "OmniPro II": { modelNumber: 16, family: "omni", capacities: LARGE_CAPACITIES },
  "Omni IIe": { modelNumber: 30, family: "omni", capacities: SMALL_CAPACITIES },
  Lumina: { modelNumber: 36, family: "lumina", capacities: { ...SMALL_CAPACITIES, area: 1 } },
  "Lumina Pro": { modelNumber: 37, family: "lumina", capacities: { ...LARGE_CAPACITIES, area: 1 } },
  "Model 99": { modelNumber: 99, family: "omni", capacities: { ...SMALL_CAPACITIES, zone: 64, unit: 256 } },
};
