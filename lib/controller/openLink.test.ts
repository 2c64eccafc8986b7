import { createFakeLinkFactory, DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { advanceTime, advanceUntilSettled } from "@/tests/support/createSession";
import { openLink } from "./openLink";

const OTHER_KEY_HEX = "f".repeat(32);

function openAtBothAddresses(main: Installation | undefined, home: Installation | undefined) {
  return advanceUntilSettled(
    openLink(
      createFakeLinkFactory({ "127.0.0.1:1": main, "127.0.0.1:2": home }),
      {
        address: { host: "127.0.0.1", port: 1 },
        homeAddress: { host: "127.0.0.1", port: 2 },
        keyHex: DEFAULT_KEY_HEX,
      },
      { onStatus: jest.fn(), onTroublesChanged: jest.fn(), onDisconnect: jest.fn() },
      new AbortController().signal,
    ),
  );
}

test("uses the home address without waiting for a silent main address", async () => {
  const startedAt = Date.now();

  await openAtBothAddresses(undefined, new Installation(SMALL_FIXTURE, { latencyMs: 10 }));

  expect(Date.now() - startedAt).toBeLessThan(100);
});

test("keeps one session when both addresses reach the controller", async () => {
  const installation = new Installation(SMALL_FIXTURE, { latencyMs: 10 });

  await openAtBothAddresses(installation, installation);
  await advanceTime(100);

  expect(installation.openSessionCount).toBe(1);
});

test("uses the main address when a stranger's controller at the home address answers first", async () => {
  const own = new Installation(SMALL_FIXTURE, { latencyMs: 80, firmwareVersion: "3.4" });

  const { systemInformation } = await openAtBothAddresses(
    own,
    new Installation(SMALL_FIXTURE, { keyHex: OTHER_KEY_HEX }),
  );

  expect(systemInformation.firmware.version).toBe("3.4");
});

test("a stranger's controller at the home address is not a rejected key", async () => {
  const stranger = new Installation(SMALL_FIXTURE, { keyHex: OTHER_KEY_HEX });

  await expect(openAtBothAddresses(undefined, stranger)).rejects.toMatchObject({ code: "unreachable" });
});
