import type { DeviceCommand } from "@/lib/controller/ControllerCommand";
import type { Collections } from "@/lib/controller/sessionState";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** What one tab's "All off" does. */
export interface AllOffAction {
  /** Singular and lowercase: "light". */
  noun: string;
  note?: string;
  warning?: { title: string; message: string };
  /** Empty unless every target is known and current. */
  listTargets(collections: Collections): NamedObject[];
  createCommand(number: number): DeviceCommand;
}

/** The number of objects that `action` would switch off now. */
export function useAllOffCount(action: AllOffAction): number {
  return useSessionState((state) => action.listTargets(state.collections).length);
}
