import { ControllerError } from "@/lib/controller/ControllerError";
import type { ControllerLinkFactory } from "@/lib/controller/ControllerLink";
import { ControllerSession } from "@/lib/controller/ControllerSession";
import { isFullyLoaded } from "@/lib/controller/loadProgress";
import type { SessionState } from "@/lib/controller/sessionState";
import type { ControllerAddress } from "@/lib/domain/profile/profile";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";
import { isDashboardLoaded } from "./isDashboardLoaded";
import { createNodeCipher } from "./nodeCipher";
import { connectNodeSocket } from "./nodeSocket";

export const createNodeLink: ControllerLinkFactory = createOmniLinkFactory({
  connectSocket: connectNodeSocket,
  createCipher: createNodeCipher,
});

const LOAD_MILESTONES = {
  securityStateLoaded: ({ collections: { area } }) => area.numbers.length > 0 || area.loadState !== "loading",
  dashboardLoaded: ({ collections }) => isDashboardLoaded(collections),
  allObjectsLoaded: ({ collections }) => isFullyLoaded(collections),
} satisfies Record<string, (state: SessionState) => boolean>;

/** The production session and Omni-Link II client on Node's sockets. */
export function createNodeSession(address: ControllerAddress, keyHex: string): ControllerSession {
  return new ControllerSession({
    createLink: createNodeLink,
    target: { address, homeAddress: null, keyHex },
    reportError: console.error,
  });
}

/** Resolves with `measure`'s result at the moment `isReached` holds. Rejects when the connection fails first. */
export function waitForState<Measurement = void>(
  { store }: ControllerSession,
  isReached: (state: SessionState) => boolean,
  measure?: () => Measurement,
): Promise<Measurement> {
  return new Promise((resolve, reject) => {
    const check = (state: SessionState): void => {
      const { errorCode } = state.connection;
      if (errorCode === null && !isReached(state)) return;
      unsubscribe();
      if (errorCode === null) resolve(measure?.() as Measurement);
      else reject(new ControllerError(errorCode, `The connection failed with errorCode=${errorCode}`));
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}

/** Connects, and resolves with `measure`'s result at each of the `LOAD_MILESTONES`. */
export async function measureLoading<Measurement>(
  session: ControllerSession,
  measure: (elapsedMs: number) => Measurement,
): Promise<Record<keyof typeof LOAD_MILESTONES, Measurement>> {
  const startedAt = performance.now();
  const measureAt = (isReached: (state: SessionState) => boolean): Promise<Measurement> =>
    waitForState(session, isReached, () => measure(performance.now() - startedAt));

  session.connect();
  const [securityStateLoaded, dashboardLoaded, allObjectsLoaded] = await Promise.all([
    measureAt(LOAD_MILESTONES.securityStateLoaded),
    measureAt(LOAD_MILESTONES.dashboardLoaded),
    measureAt(LOAD_MILESTONES.allObjectsLoaded),
  ]);
  return { securityStateLoaded, dashboardLoaded, allObjectsLoaded };
}
