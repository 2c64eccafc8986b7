import {
  createFakeLinkFactory,
  DEFAULT_KEY_HEX,
  Installation,
  SMALL_FIXTURE,
  type InstallationFixture,
  type InstallationOptions,
} from "@/dev/simulator";
import { ControllerSession } from "@/lib/controller/ControllerSession";
import { isFullyLoaded } from "@/lib/controller/loadProgress";
import { listEntities } from "@/lib/controller/sessionState";
import type { EntityType } from "@/lib/domain/system/controllerObjects";

export const ROUND_TRIP_MS = 10;

const ADDRESS = { host: "127.0.0.1", port: 4369 };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances the fake clock one millisecond at a time, and returns the time that passed. */
export async function advanceUntil(isDone: () => boolean, timeoutMs = 60_000) {
  for (let elapsedMs = 0; elapsedMs <= timeoutMs; elapsedMs += 1) {
    if (isDone()) return elapsedMs;
    await advanceTime(1);
  }
  throw new Error(`The condition was still false after timeoutMs=${timeoutMs}`);
}

export async function advanceUntilSettled<Result>(promise: Promise<Result>) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await advanceUntil(() => isSettled);
  return promise;
}

type SessionOptions = Partial<InstallationOptions> & { fixture?: InstallationFixture };

/** A session and its simulated controller, under fake timers and not yet connected. */
export function createSession({ fixture = SMALL_FIXTURE, ...options }: SessionOptions = {}) {
  const installation = new Installation(fixture, { latencyMs: ROUND_TRIP_MS, ...options });
  const session = new ControllerSession({
    createLink: createFakeLinkFactory({ [`${ADDRESS.host}:${ADDRESS.port}`]: installation }),
    target: { address: ADDRESS, homeAddress: null, keyHex: DEFAULT_KEY_HEX },
    reportError: (error) => {
      throw error;
    },
  });
  const getState = () => session.store.getState();
  return {
    installation,
    session,
    getState,
    getEntity: <Type extends EntityType>(objectType: Type, number: number) =>
      getState().collections[objectType].byNumber[number],
    listNames: (objectType: EntityType) =>
      listEntities<{ name: string }>(getState().collections[objectType]).map(({ name }) => name),
  };
}

export async function createLoadedSession(options: SessionOptions = {}) {
  const context = createSession(options);
  context.session.connect();
  await advanceUntil(() => isFullyLoaded(context.getState().collections));
  return context;
}
