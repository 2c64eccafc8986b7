import type { SystemInformation } from "@/lib/domain/system/system";

export type Family = SystemInformation["family"];
export type CapacityObjectType = "area" | "zone" | "unit" | "thermostat";

export interface Model {
  name: string;
  family: Family;
  /** Null when the vendor publishes none. */
  capacities: Record<CapacityObjectType, number> | null;
}

const SMALL_CAPACITIES = { zone: 48, unit: 128, thermostat: 4 };
const LARGE_CAPACITIES = { zone: 176, unit: 511, thermostat: 64 };

const MODEL_BY_NUMBER: Partial<Record<number, Model>> = {
  16: { name: "OmniPro II", family: "omni", capacities: { area: 8, ...LARGE_CAPACITIES } },
  30: { name: "Omni IIe", family: "omni", capacities: { area: 2, ...SMALL_CAPACITIES } },
  33: { name: "Omni IIe B", family: "omni", capacities: null },
  36: { name: "Lumina", family: "lumina", capacities: { area: 1, ...SMALL_CAPACITIES } },
  37: { name: "Lumina Pro", family: "lumina", capacities: { area: 1, ...LARGE_CAPACITIES } },
  38: { name: "Omni LTe", family: "omni", capacities: null },
};

export function getModel(modelNumber: number): Model {
  return MODEL_BY_NUMBER[modelNumber] ?? { name: `Model ${modelNumber}`, family: "omni", capacities: null };
}
