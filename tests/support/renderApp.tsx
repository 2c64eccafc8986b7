import { act, render, userEvent } from "@testing-library/react-native";
import { App } from "@/app/App";
import { createFakeCameraServices } from "@/dev/cameras/fakeCameraServices";
import { createFakeDeviceServices } from "@/dev/fakes/createFakeDeviceServices";
import { seedStorage, type ProfileSeed, type StorageSeed } from "@/dev/fakes/seedStorage";
import {
  createFakeLinkFactory,
  DEFAULT_KEY_HEX,
  type Installation,
  type InstallationsByAddress,
} from "@/dev/simulator";
import type { Services } from "@/services/Services";

export const TEST_PROFILE: ProfileSeed = {
  id: "maple-street",
  name: "Maple Street",
  host: "127.0.0.1",
  port: 4369,
  keyHex: DEFAULT_KEY_HEX,
};

interface RenderAppOptions extends StorageSeed {
  /** Answers at the address of TEST_PROFILE, which then is the default of `profiles`. */
  installation?: Installation;
  installations?: InstallationsByAddress;
  /** Replaces stand-ins. The `services` of an earlier render restart the app on its stored data. */
  services?: Partial<Services>;
}

/** Renders the whole app on in-memory services and resolves once the stored data is loaded. */
export async function renderApp({
  installation,
  installations,
  services: overrides,
  ...seed
}: RenderAppOptions = {}) {
  const services = {
    ...createFakeDeviceServices(),
    ...createFakeCameraServices(),
    createControllerLink: createFakeLinkFactory({
      [`${TEST_PROFILE.host}:${TEST_PROFILE.port}`]: installation,
      ...installations,
    }),
    ...overrides,
  };
  await seedStorage(services, { profiles: installation && [TEST_PROFILE], ...seed });

  const { unmount } = render(<App services={services} />);
  await act(async () => {});
  return { services, user: userEvent.setup(), unmount };
}

/** Advances Jest's fake timers and runs the promise callbacks between them. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
