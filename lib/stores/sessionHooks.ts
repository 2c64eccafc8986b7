import { noop } from "es-toolkit/function/noop";
import { createContext, use, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { getControlKey } from "@/lib/controller/commands/commandEffects";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import type { ControllerSession } from "@/lib/controller/ControllerSession";
import {
  listEnumeratedNumbers,
  type Collections,
  type SessionState,
  selectIsConnected,
} from "@/lib/controller/sessionState";
import type { EntityByType, EntityType } from "@/lib/domain/system/controllerObjects";
import { IsVisibleContext } from "./IsVisibleContext";

export const SessionContext = createContext<ControllerSession | null>(null);

const subscribeToNothing = (): (() => void) => noop;

export function useSession(): ControllerSession {
  const session = use(SessionContext);
  if (session === null)
    throw new Error("SessionContext is null; expected a PropertyProvider above this component");
  return session;
}

/** `selector` must return a stored object or a primitive; wrap any other selector in `useShallow`. */
export function useSessionState<Selection>(selector: (state: SessionState) => Selection): Selection {
  const { store } = useSession();
  const subscribe = use(IsVisibleContext) ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useIsConnected(): boolean {
  return useSessionState(selectIsConnected);
}

/** Renders the caller on every change to any object of the type. Rows use `useEntity`. */
export function useCollection<Type extends EntityType>(objectType: Type): Collections[Type] {
  return useSessionState((state) => state.collections[objectType]);
}

export function useEntity<Type extends EntityType>(
  objectType: Type,
  number: number,
): EntityByType[Type] | undefined {
  return useSessionState((state) => state.collections[objectType].byNumber[number]);
}

export function useLoadState(objectType: EntityType): Collections[EntityType]["loadState"] {
  return useSessionState((state) => state.collections[objectType].loadState);
}

export function useEnumeratedNumbers(objectType: EntityType): number[] {
  return useSessionState(useShallow((state) => listEnumeratedNumbers(state.collections[objectType])));
}

/** False while offline, and after a reconnect until the type is read again: grey out and disable its controls. */
export function useIsCurrent(objectType: EntityType): boolean {
  return useSessionState((state) => state.collections[objectType].isCurrent);
}

/** The command of that type that awaits confirmation. Its `value` is the control's pending position. */
export function usePendingCommand<Type extends ControllerCommand["type"]>(
  commandType: Type,
  number: number,
): Extract<ControllerCommand, { type: Type }> | undefined {
  return useSessionState((state) => {
    const command = state.pendingCommands[getControlKey(commandType, number)];
    // TypeScript does not narrow a union by a generic discriminant.
    return command?.type === commandType
      ? (command as Extract<ControllerCommand, { type: Type }>)
      : undefined;
  });
}
