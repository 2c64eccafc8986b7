import type { RequestHandler } from "@/dev/cameras/SimulatedCamera";
import { createCamera, DIGEST_LOGIN, watchCamera } from "@/tests/support/cameraFeeds";

const QUERY_LOGIN = { loginParameterNames: { username: "usr", password: "pwd" } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Redirects /start to `location`. Every other path is `target`. */
function createRedirect(location: string, target = createCamera({ login: DIGEST_LOGIN })) {
  const handleRequest: RequestHandler = async (request) =>
    request.url.pathname === "/start"
      ? { status: 302, headers: { Location: location }, chunks: [] }
      : target.handleRequest(request);
  return { handleRequest };
}

test.each(["/moved?a=1", "https://127.0.0.1/moved"])(
  "answers a challenge after a redirect to %s",
  async (location) => {
    const { frames } = watchCamera(createRedirect(location), { streamUrl: "http://127.0.0.1/start" });
    await jest.advanceTimersByTimeAsync(0);
    expect(frames).toHaveLength(1);
  },
);

describe.each([
  ["another host", "http://127.0.0.1/start", "http://127.0.0.2/moved"],
  ["another port", "http://127.0.0.1/start", "http://127.0.0.1:81/moved"],
  ["HTTP from HTTPS", "https://127.0.0.1/start", "http://127.0.0.1/moved"],
])("a redirect to %s", (_, streamUrl, location) => {
  test("receives no Authorization header", async () => {
    const { fetchCamera, getErrorCode } = watchCamera(createRedirect(location), { streamUrl });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(fetchCamera.mock.calls.map(([url, init]) => [url, init.headers.Authorization])).toEqual([
      [streamUrl, undefined],
      [location, undefined],
    ]);
    expect(getErrorCode()).toBe("redirectRefused");
  });

  test("is not followed with a query login", async () => {
    const { fetchCamera } = watchCamera(createRedirect(`${location}?pwd=porch2468`), {
      streamUrl,
      ...QUERY_LOGIN,
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(fetchCamera).toHaveBeenCalledTimes(1);
  });
});

test("shows a frame from another host that needs no login", async () => {
  const redirect = createRedirect("http://127.0.0.2/moved", createCamera());
  const { frames } = watchCamera(redirect, { streamUrl: "http://127.0.0.1/start" });
  await jest.advanceTimersByTimeAsync(0);
  expect(frames).toHaveLength(1);
});

test.each(["/start", "file:///moved", "http://"])("refuses the redirect target %s", async (location) => {
  const { getErrorCode } = watchCamera(createRedirect(location), { streamUrl: "http://127.0.0.1/start" });
  await jest.advanceTimersByTimeAsync(0);
  expect(getErrorCode()).toBe("redirectRefused");
});

test.each([
  new Error("fetch failed: The certificate for this server is invalid."),
  new Error(
    "fetch failed: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
  ),
  new TypeError("fetch failed", { cause: new Error("self-signed certificate") }),
])("C9: reports a rejected certificate for %s", async (error) => {
  const redirect = createRedirect("https://127.0.0.1/moved");
  const handleRequest: RequestHandler = (request) =>
    request.url.protocol === "https:" ? Promise.reject(error) : redirect.handleRequest(request);
  const { getErrorCode } = watchCamera({ handleRequest }, { streamUrl: "http://127.0.0.1/start" });
  await jest.advanceTimersByTimeAsync(0);
  expect(getErrorCode()).toBe("certificateRejected");
});

test("C7: an error omits the platform's message, which can quote the URL", async () => {
  const handleRequest: RequestHandler = ({ url }) => Promise.reject(new Error(`Cannot load ${url.href}`));
  const { feed } = watchCamera({ handleRequest }, QUERY_LOGIN);
  await jest.advanceTimersByTimeAsync(0);
  const { error } = feed.store.getState();
  expect([error.message, error.cause]).toEqual(["connection failed or timed out", undefined]);
});
