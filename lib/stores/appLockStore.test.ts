import { createFakeLinkFactory } from "@/dev/simulator";
import { createSeededServices, HOUSE, startStores } from "@/tests/support/startStores";
import { createAppStores } from "./appStores";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const isActive = (stores) => stores.activity.getState().isActive;

async function launchApp({ appLock = true, result = "authenticated", settingsText = null } = {}) {
  const services = await createSeededServices({ settings: { appLock } });
  if (settingsText !== null) services.keyValueStorage.entries.set("settings", settingsText);
  services.authenticator.result = result;
  const stores = await startStores(services);
  await flushPromises();
  services.authenticator.result = "cancelled";
  return { services, stores, ...stores.appLock.getState() };
}

async function runInBackground(stores, action) {
  stores.appLock.getState().setInForeground(false);
  action();
  stores.appLock.getState().setInForeground(true);
  await flushPromises();
}

describe("at launch", () => {
  test("never prompts while the lock is off", async () => {
    const { services, stores } = await launchApp({ appLock: false });

    await runInBackground(stores, () => jest.advanceTimersByTime(60_000));

    expect(isActive(stores)).toBe(true);
    expect(services.authenticator.promptCount).toBe(0);
  });

  test.each([
    ["authenticated", true],
    ["cancelled", false],
    ["failed", false],
  ])("the result %s gives isActive=%s", async (result, expected) => {
    expect(isActive((await launchApp({ result })).stores)).toBe(expected);
  });

  test("stays locked when the prompt throws", async () => {
    const { services, stores, unlockApp } = await launchApp({ result: "cancelled" });
    jest.spyOn(services.authenticator, "authenticate").mockRejectedValue(new Error("MissingActivity"));

    await unlockApp();

    expect(isActive(stores)).toBe(false);
    expect(stores.appLock.getState()).toMatchObject({
      isAuthenticating: false,
      hasAuthenticationFailed: true,
    });
  });

  test("stays locked when the settings are unreadable", async () => {
    const { stores } = await launchApp({ result: "cancelled", settingsText: "{" });

    expect(isActive(stores)).toBe(false);
  });

  test("opens, turns the lock off and says so when the phone has no screen lock", async () => {
    const { services, stores } = await launchApp({ result: "noScreenLock" });

    expect(isActive(stores)).toBe(true);
    expect(stores.toast.getState().toast.message).toBe(
      "App lock is off because this phone has no screen lock.",
    );
    expect((await startStores(services)).settings.getState().settings.appLock).toBe(false);
  });

  test("opens without a screen lock and leaves unreadable settings as they are", async () => {
    const { services, stores } = await launchApp({ result: "noScreenLock", settingsText: "{" });

    expect(isActive(stores)).toBe(true);
    expect(services.keyValueStorage.entries.get("settings")).toBe("{");
  });

  test("in the background, prompts only on entering the foreground", async () => {
    const services = await createSeededServices({ settings: { appLock: true } });
    const stores = createAppStores(services);
    stores.appLock.getState().setInForeground(false);
    await stores.storedData.getState().loadStoredData();
    expect(services.authenticator.promptCount).toBe(0);

    stores.appLock.getState().setInForeground(true);

    expect(services.authenticator.promptCount).toBe(1);
  });
});

describe("after the background", () => {
  test.each([
    [29_999, true],
    [30_000, false],
  ])("%i ms give isActive=%s", async (durationMs, expected) => {
    const { stores } = await launchApp();

    await runInBackground(stores, () => jest.advanceTimersByTime(durationMs));

    expect(isActive(stores)).toBe(expected);
  });

  test("is never active between the return and the lock", async () => {
    const { stores } = await launchApp();
    const activeStates = [];
    stores.activity.subscribe((state) => activeStates.push(state.isActive));

    await runInBackground(stores, () => jest.advanceTimersByTime(30_000));

    expect(new Set(activeStates)).toEqual(new Set([false]));
  });

  test("does not reconnect the open property until it is unlocked", async () => {
    const { services, stores, unlockApp } = await launchApp();
    services.createControllerLink.mockImplementation(createFakeLinkFactory({}));
    const { id } = await stores.profiles.getState().createProfile({ ...HOUSE, homeAddress: null });
    stores.sessions.openProperty(id);
    await runInBackground(stores, () => {
      services.createControllerLink.mockClear();
      jest.advanceTimersByTime(30_000);
    });

    await jest.advanceTimersByTimeAsync(60_000);
    expect(services.createControllerLink).not.toHaveBeenCalled();

    services.authenticator.result = "authenticated";
    await unlockApp();
    await flushPromises();
    expect(services.createControllerLink).toHaveBeenCalled();
  });

  test("locks when only the wall clock advanced, as while the phone sleeps", async () => {
    const { stores } = await launchApp();

    await runInBackground(stores, () => jest.setSystemTime(Date.now() + 30_000));

    expect(isActive(stores)).toBe(false);
  });

  test.each([59_000, 120_000])("locks after 60 s when the clock was set back by %i ms", async (offsetMs) => {
    const { stores } = await launchApp();

    await runInBackground(stores, () => {
      jest.advanceTimersByTime(60_000);
      jest.setSystemTime(Date.now() - offsetMs);
    });

    expect(isActive(stores)).toBe(false);
  });
});

describe("a PIN prompt that backgrounds the app for 60 s", () => {
  async function runPrompt({ services, stores }, action, result, firstEvent) {
    let resolvePrompt;
    const authenticate = jest
      .spyOn(services.authenticator, "authenticate")
      .mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
    void action();
    stores.appLock.getState().setInForeground(false);
    jest.advanceTimersByTime(60_000);
    if (firstEvent === "foreground") stores.appLock.getState().setInForeground(true);
    resolvePrompt(result);
    await flushPromises();
    stores.appLock.getState().setInForeground(true);
    await flushPromises();
    return authenticate.mock.calls.length;
  }

  describe.each(["result", "foreground"])("with the %s event first", (firstEvent) => {
    test("unlocks with one prompt", async () => {
      const app = await launchApp({ result: "cancelled" });

      expect(await runPrompt(app, app.unlockApp, "authenticated", firstEvent)).toBe(1);
      expect(isActive(app.stores)).toBe(true);
    });

    test("does not prompt again when cancelled", async () => {
      const app = await launchApp({ result: "cancelled" });

      expect(await runPrompt(app, app.unlockApp, "cancelled", firstEvent)).toBe(1);
    });

    test("turns the lock on without locking", async () => {
      const app = await launchApp({ appLock: false });

      await runPrompt(app, () => app.setAppLock(true), "authenticated", firstEvent);

      expect(isActive(app.stores)).toBe(true);
    });

    test("does not suspend the timeout when it is abandoned", async () => {
      const app = await launchApp();

      await runPrompt(app, () => app.setAppLock(false), "cancelled", firstEvent);

      expect(isActive(app.stores)).toBe(false);
    });
  });
});

describe.each([true, false])("setting the lock to %s", (isEnabled) => {
  test("also sets the app switcher's privacy", async () => {
    const { services, stores, setAppLock } = await launchApp({ appLock: !isEnabled });
    services.authenticator.result = "authenticated";

    await setAppLock(isEnabled);

    expect(stores.settings.getState().settings.appLock).toBe(isEnabled);
    expect(services.screenPrivacy.isEnabled).toBe(isEnabled);
  });

  test.each(["cancelled", "failed"])("changes nothing when the prompt is %s", async (result) => {
    const { services, stores, setAppLock } = await launchApp({ appLock: !isEnabled });
    services.authenticator.result = result;

    await setAppLock(isEnabled);

    expect(stores.settings.getState().settings.appLock).toBe(!isEnabled);
  });
});
