import { delay } from "es-toolkit/promise";
import { createTextResponse, type RequestHandler } from "@/dev/cameras/SimulatedCamera";
import { createCamera, DIGEST_LOGIN, TEST_SOURCE, watchCamera } from "@/tests/support/cameraFeeds";
import { describeCameraError } from "./cameraErrorText";

const QUERY_NAMES = { username: "usr", password: "pwd" };
const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each(["basic", "digestMd5", "digestSha256"] as const)("C1: answers a %s challenge", async (scheme) => {
  const { frames } = watchCamera(createCamera({ login: { ...DIGEST_LOGIN, scheme } }));
  await advanceTime(0);
  expect(frames).toHaveLength(1);
});

test.each(["basic", "digestMd5"] as const)("sends a non-ASCII login as UTF-8 under %s", async (scheme) => {
  const login = { username: "jürgen", password: "пароль🔑" };
  const { frames } = watchCamera(createCamera({ login: { scheme, ...login } }), login);
  await advanceTime(0);
  expect(frames).toHaveLength(1);
});

test("sends no login before the camera asks for it", async () => {
  const { fetchCamera } = watchCamera(createCamera());
  await advanceTime(0);
  expect(fetchCamera.mock.calls[0][1].headers).not.toHaveProperty("Authorization");
});

test("picks the first supported Digest challenge of several", async () => {
  const challenges =
    'Basic realm="r", Digest nonce="1", algorithm=SHA-512-256, Digest nonce="2", algorithm=MD5';
  const handleRequest = async () => ({
    status: 401,
    headers: { "WWW-Authenticate": challenges },
    chunks: [],
  });
  const { fetchCamera } = watchCamera({ handleRequest });
  await advanceTime(0);
  expect(fetchCamera.mock.calls[1][1].headers.Authorization).toMatch(/^Digest .*nonce="2"/);
});

test("reuses the nonce, so that each refresh is one request", async () => {
  const camera = createCamera({ login: DIGEST_LOGIN });
  const { frames } = watchCamera(camera);
  await advanceTime(4_000);
  expect([frames.length, camera.requestCount]).toEqual([5, 6]);
});

test.each([false, true])("renews an expired nonce (omitsStaleFlag=%s)", async (omitsStaleFlag) => {
  const { frames } = watchCamera(
    createCamera({ login: { ...DIGEST_LOGIN, maxNonceUseCount: 2, omitsStaleFlag } }),
  );
  await advanceTime(9_000);
  expect(frames).toHaveLength(10);
});

test("gives up on a camera that calls every nonce stale", async () => {
  const camera = createCamera({ login: { ...DIGEST_LOGIN, maxNonceUseCount: 0 } });
  watchCamera(camera);
  await advanceTime(60_000);
  expect(camera.requestCount).toBe(3);
});

test.each(["basic", "digestMd5"] as const)("C2: stops after one rejected %s login", async (scheme) => {
  const camera = createCamera({ login: { ...DIGEST_LOGIN, scheme } });
  const { getErrorCode } = watchCamera(camera, { password: "wrong" });
  await advanceTime(600_000);
  expect([getErrorCode(), camera.failedLoginCount, camera.requestCount]).toEqual(["loginFailed", 1, 2]);
});

test("C2: a new viewer or a return to the foreground does not repeat a rejected login", async () => {
  const camera = createCamera({ login: DIGEST_LOGIN });
  const { feed, registry, removeViewer } = watchCamera(camera, { password: "wrong" });
  await advanceTime(0);
  removeViewer();
  await advanceTime(5_000);
  feed.addViewer();
  registry.setSuspended(true);
  registry.setSuspended(false);
  await advanceTime(5_000);
  expect(camera.requestCount).toBe(2);
});

test("C2: Retry permits exactly one more login", async () => {
  const camera = createCamera({ login: DIGEST_LOGIN });
  const { feed } = watchCamera(camera, { password: "wrong" });
  await advanceTime(0);
  feed.retry();
  feed.retry();
  await advanceTime(60_000);
  expect(camera.failedLoginCount).toBe(2);
});

test.each([
  ["after the app was suspended", 3_000],
  ["after the timeout", 20_000],
])("C2: does not repeat a login whose rejection is due %s", async (_, rejectionDelayMs) => {
  const camera = createCamera({ login: DIGEST_LOGIN });
  const handleRequest: RequestHandler = async (request) => {
    const response = await camera.handleRequest(request);
    if (request.authorization) await delay(rejectionDelayMs, { signal: request.signal });
    return response;
  };
  const { registry } = watchCamera({ handleRequest }, { password: "wrong" });
  await advanceTime(1_000);
  registry.setSuspended(true);
  registry.setSuspended(false);
  await advanceTime(120_000);
  expect(camera.failedLoginCount).toBe(1);
});

test.each([
  ["a wrong password costs one failed login", "wrong", 1, "loginFailed"],
  ["the right password opens all", DIGEST_LOGIN.password, 0, undefined],
])("C2: on the channels of one recorder, %s", async (_, password, failedLoginCount, errorCode) => {
  const recorder = createCamera({ login: DIGEST_LOGIN });
  const { registry } = watchCamera(recorder, { password });
  const feeds = [2, 3, 4, 5, 6].map((channel) =>
    registry.getFeed({ ...TEST_SOURCE, password, streamUrl: `http://127.0.0.1/${channel}.jpg` }),
  );
  feeds.forEach((feed) => feed.addViewer());
  await advanceTime(5_000);

  expect(recorder.failedLoginCount).toBe(failedLoginCount);
  const outcomes = feeds.map(({ store }) => [store.getState().error?.code, store.getState().frame !== null]);
  expect(outcomes).toEqual(Array(5).fill([errorCode, errorCode === undefined]));
});

test("C8: escapes a query login and keeps the other parameters", async () => {
  const camera = createCamera({ login: { scheme: "query", username: "viewer", password: "a#b&c" } });
  const { fetchCamera, frames } = watchCamera(camera, {
    password: "a#b&c",
    loginParameterNames: QUERY_NAMES,
  });
  await advanceTime(0);
  expect(fetchCamera.mock.calls[0][0]).toBe(`${TEST_SOURCE.streamUrl}&usr=viewer&pwd=a%23b%26c`);
  expect(frames).toHaveLength(1);
});

test("C8: suggests letters and digits after an escaped query password fails", () => {
  const source = { ...TEST_SOURCE, password: "a#b&c", loginParameterNames: QUERY_NAMES };
  expect(describeCameraError("notAnImage", source).cause).toContain("only letters and digits");
});

test("C10: stops after a JSON rejection with status 200", async () => {
  const camera = createCamera({ login: { ...DIGEST_LOGIN, scheme: "query" } });
  const { getErrorCode, frames } = watchCamera(camera, {
    password: "wrong",
    loginParameterNames: QUERY_NAMES,
  });
  await advanceTime(60_000);
  expect([getErrorCode(), frames, camera.requestCount]).toEqual(["notAnImage", [], 1]);
});

describe("the channels of a recorder with a query login", () => {
  const login = { ...DIGEST_LOGIN, scheme: "query" } as const;

  function watchChannels(recorder: { handleRequest: RequestHandler }, password = login.password) {
    const source = { ...TEST_SOURCE, password, loginParameterNames: QUERY_NAMES };
    const { registry } = watchCamera(recorder, source);
    const feeds = [2, 3, 4].map((channel) =>
      registry.getFeed({ ...source, streamUrl: `http://127.0.0.1/${channel}.jpg` }),
    );
    feeds.forEach((feed) => feed.addViewer());
    return () => feeds.map(({ store }) => store.getState().error?.code ?? store.getState().mode);
  }

  test("C2: spend one failed login on a wrong password", async () => {
    const recorder = createCamera({ login });
    const getOutcomes = watchChannels(recorder, "wrong");
    await advanceTime(60_000);
    expect([recorder.failedLoginCount, getOutcomes()]).toEqual([1, Array(3).fill("loginFailed")]);
  });

  test("all stream with the right password", async () => {
    const getOutcomes = watchChannels(createCamera({ login, mode: "mjpeg" }));
    await advanceTime(500);
    expect(getOutcomes()).toEqual(Array(3).fill("mjpeg"));
  });

  test("are not halted by a channel that has no camera", async () => {
    const recorder = createCamera({ login });
    const getOutcomes = watchChannels({
      handleRequest: async (request) =>
        request.url.searchParams.get("channel") === "1"
          ? createTextResponse(200, '[{"code":1,"error":{"detail":"get config failed"}}]')
          : recorder.handleRequest(request),
    });
    await advanceTime(500);
    expect(getOutcomes()).toEqual(Array(3).fill("snapshot"));
  });

  test("all report a silent recorder within 10 s", async () => {
    const getOutcomes = watchChannels(createCamera({ login, fault: "noResponse" }));
    await advanceTime(10_000);
    expect(getOutcomes()).toEqual(Array(3).fill("unreachable"));
  });
});
