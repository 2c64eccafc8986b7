import { FramePacer } from "./FramePacer";

const createFrame = () => ({ jpeg: new Uint8Array(), receivedAt: Date.now() });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("C14: a display at 5 frames per second shows the newest of 30 for 10 minutes", () => {
  const latenciesMs: number[] = [];
  const pacer = new FramePacer(0, (frame) => {
    latenciesMs.push(Date.now() - frame.receivedAt);
    setTimeout(() => pacer.markDisplayIdle(), 200);
  });

  setInterval(() => pacer.offerFrame(createFrame()), 33);
  jest.advanceTimersByTime(600_000);

  expect(latenciesMs).toHaveLength(3_000);
  expect(Math.max(...latenciesMs)).toBeLessThanOrEqual(33);
});

test("shows a waiting frame only after the minimum interval", () => {
  const showFrame = jest.fn();
  const pacer = new FramePacer(200, showFrame);
  pacer.offerFrame(createFrame());
  pacer.markDisplayIdle();
  pacer.offerFrame(createFrame());

  jest.advanceTimersByTime(199);
  expect(showFrame).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1);
  expect(showFrame).toHaveBeenCalledTimes(2);
});
