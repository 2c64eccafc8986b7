import {
  createFrame,
  createLoggedInLink,
  END_OF_DATA,
  exchangeRequest,
  flushPromises,
} from "@/tests/support/scriptedController";
import { MessageType } from "./message";

function createFieldFrame(position, sourceNumber = 2) {
  return createFrame(MessageType.audioMetadata, 0, sourceNumber, 7, position, 1, 0x46, 0x4d, 0, 0xff);
}

async function answerRepeatedPosition(secondFrame) {
  const { link, controller } = await createLoggedInLink();
  const field = link.requestAudioMetadata(2, 1);
  controller.reply(createFieldFrame(1));
  await flushPromises();
  controller.reply(secondFrame);
  return { field: await field, secondRequest: controller.getLastRequest() };
}

test("decodes the field after the position", async () => {
  const { request, result } = await exchangeRequest(
    (link) => link.requestAudioMetadata(2, 0),
    createFieldFrame(1),
  );

  expect(request).toEqual([MessageType.requestAudioMetadata, 0, 2, 0]);
  expect(result).toEqual({ revision: 7, position: 1, text: "FM" });
});

test("end of data is null", async () => {
  expect((await exchangeRequest((link) => link.requestAudioMetadata(2, 0), END_OF_DATA)).result).toBeNull();
});

test("requests the next position when the same one comes back", async () => {
  expect(await answerRepeatedPosition(createFieldFrame(2))).toMatchObject({
    field: { position: 2 },
    secondRequest: [MessageType.requestAudioMetadata, 0, 2, 2],
  });
});

test("ends the list when the position never advances", async () => {
  expect((await answerRepeatedPosition(createFieldFrame(1))).field).toBeNull();
});

test("ends the list after position 6 without a request", async () => {
  const { link } = await createLoggedInLink();

  expect(await link.requestAudioMetadata(2, 6)).toBeNull();
});

test("a field of another source is a violation", async () => {
  const exchange = exchangeRequest((link) => link.requestAudioMetadata(2, 0), createFieldFrame(1, 3));

  await expect(exchange).rejects.toMatchObject({ code: "protocolViolation" });
});
