import { screen } from "@testing-library/react-native";
import { dragSlider, getNativeSlider, pressControl } from "@/tests/support/gestures";
import { openTab } from "@/tests/support/navigation";
import { advanceTime } from "@/tests/support/renderApp";
import { renderTab } from "@/tests/support/renderTab";

beforeEach(() => jest.useFakeTimers());

test("switching a zone on reveals its volume", async () => {
  const { user } = await renderTab("Audio");
  await pressControl(user, "switch", "Patio");
  expect(getNativeSlider("Patio volume").props.value).toBe(20);
});

test("the volume slider sends its value on release", async () => {
  const { installation } = await renderTab("Audio");

  dragSlider("Kitchen volume", 60);
  await advanceTime(100);

  expect(installation.commands).toEqual([{ type: "setAudioVolume", number: 1, value: 60 }]);
});

test("an unacknowledged volume reverts with a toast", async () => {
  await renderTab("Audio", { options: { ignoresCommands: true } });

  dragSlider("Kitchen volume", 60);
  await advanceTime(5_000);

  expect(getNativeSlider("Kitchen volume").props.value).toBe(35);
  expect(screen.getByText("Kitchen did not respond.")).toBeOnTheScreen();
});

test("a muted zone says so", async () => {
  const { user } = await renderTab("Audio");
  await pressControl(user, "switch", "Mute Kitchen");
  expect(screen.getByText("Muted")).toBeOnTheScreen();
});

test("the source picker changes the source by name", async () => {
  const { user, installation } = await renderTab("Audio");

  await pressControl(user, "button", "Kitchen source, Streamer");
  await pressControl(user, "radio", "Radio");

  expect(installation.commands).toEqual([{ type: "setAudioSource", number: 1, value: 2 }]);
});

test("the now-playing text follows the source", async () => {
  const { installation } = await renderTab("Audio");

  installation.setNowPlaying(1, ["So What", "Miles Davis"]);
  await advanceTime(6_000);

  expect(screen.getByText("So What · Miles Davis")).toBeOnTheScreen();
});

test("the now-playing text is not read on another tab", async () => {
  const { user, installation } = await renderTab("Audio");
  const countMetadataRequests = () =>
    installation.requests.filter(({ type }) => type === "requestAudioMetadata").length;
  await openTab(user, "Lights");
  const requestCount = countMetadataRequests();

  await advanceTime(20_000);

  expect(requestCount).toBeGreaterThan(0);
  expect(countMetadataRequests()).toBe(requestCount);
});

test.each([
  ["has no", { objects: { audioZone: [] } }],
  ["refuses", { options: { refusedObjectTypes: ["audioZone"] } }],
])("a controller that %s audio zones shows No audio zones", async (_, setup) => {
  await renderTab("Audio", setup);
  expect(screen.getByText("No audio zones")).toBeOnTheScreen();
});
