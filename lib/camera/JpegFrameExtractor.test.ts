import * as fc from "fast-check";
import sharp from "sharp";
import { createSyntheticJpeg } from "@/dev/cameras/syntheticJpeg";
import { getPropertyOptions } from "@/tests/support/propertyOptions";
import { JpegFrameExtractor, MAX_FRAME_BYTE_COUNT } from "./JpegFrameExtractor";

const FRAMES = [1, 2, 3].map((seed) => createSyntheticJpeg({ seed }));
const THUMBNAIL = createSyntheticJpeg({ seed: 9, scanByteCount: 40 });

function concatenateParts(...parts: (Uint8Array | string)[]) {
  return new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part))));
}

function createStream(frames: Uint8Array[], partHeader: string) {
  return concatenateParts(...frames.flatMap((frame) => [partHeader, frame]));
}

function extractAll(stream: Uint8Array, chunkSizes = [stream.length]) {
  const extractor = new JpegFrameExtractor();
  const frames: Uint8Array[] = [];
  for (let offset = 0, index = 0; offset < stream.length; index += 1) {
    const chunkSize = chunkSizes[index % chunkSizes.length];
    frames.push(...extractor.extractFrames(stream.subarray(offset, offset + chunkSize)));
    offset += chunkSize;
  }
  return frames;
}

async function encodeJpeg(width: number, height: number, isProgressive = false) {
  const pixels = Buffer.from(createSyntheticJpeg({ seed: width, scanByteCount: width * height }));
  const image = sharp(pixels, { raw: { width, height, channels: 1 } });
  return new Uint8Array(await image.jpeg({ progressive: isProgressive }).toBuffer());
}

const toHex = (frames: Uint8Array[]) => frames.map((frame) => Buffer.from(frame).toString("hex"));

test.each([
  ["C3: a delimiter equal to the declared boundary", "\r\n--frame\r\nContent-Length: 280\r\n\r\n"],
  ["C3: a conforming delimiter", "\r\n----frame\r\nContent-Length: 280\r\n\r\n"],
  ["C4: parts without Content-Length", "\r\n--frame\r\nContent-Type: image/jpeg\r\n\r\n"],
  ["a wrong Content-Length and bare line feeds", "\n--frame\ncontent-length:7\n\n"],
  ["zero padding", "\0".repeat(300)],
  ["no boundaries", ""],
])("%s yields every frame", (_, partHeader) => {
  expect(extractAll(createStream(FRAMES, partHeader))).toEqual(FRAMES);
});

test("C5: an EXIF thumbnail does not end its frame", async () => {
  const [image, thumbnail] = [await encodeJpeg(640, 480), await encodeJpeg(160, 120)];
  const length = thumbnail.length + 8;
  const exifHeader = Uint8Array.of(0xff, 0xe1, length >> 8, length & 0xff);
  const frame = concatenateParts(image.subarray(0, 2), exifHeader, "Exif\0\0", thumbnail, image.subarray(2));

  const frames = extractAll(frame, [1_460]);

  expect(toHex(frames)).toEqual(toHex([frame]));
  expect(await sharp(frames[0]).metadata()).toMatchObject({ width: 640, height: 480 });
});

test.each([1, 2, 3, 10_000])("C6: chunks of %i bytes yield the same frames", (chunkSize) => {
  expect(extractAll(createStream(FRAMES, "\r\n--frame\r\n\r\n"), [chunkSize])).toEqual(FRAMES);
});

test("any chunking yields the same frames, with and without boundaries", () => {
  const frameOptions = fc.record({
    seed: fc.nat(),
    scanByteCount: fc.nat(40_000),
    thumbnail: fc.constantFrom(undefined, THUMBNAIL),
  });
  fc.assert(
    fc.property(
      fc.array(frameOptions, { minLength: 1, maxLength: 6 }),
      fc.constantFrom("", "\r\n--frame\r\nContent-Type: image/jpeg\r\n\r\n"),
      fc.array(fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 90_000 })), {
        minLength: 1,
      }),
      (options, partHeader, chunkSizes) => {
        const frames = options.map(createSyntheticJpeg);
        expect(toHex(extractAll(createStream(frames, partHeader), chunkSizes))).toEqual(toHex(frames));
      },
    ),
    getPropertyOptions(100),
  );
});

test("extracts a progressive frame whole", async () => {
  const frame = await encodeJpeg(64, 48, true);
  expect(extractAll(concatenateParts(frame, frame), [7])).toEqual([frame, frame]);
});

test("accepts fill bytes before a marker", () => {
  const frame = concatenateParts(FRAMES[0].subarray(0, 2), Uint8Array.of(0xff, 0xff), FRAMES[0].subarray(2));
  expect(extractAll(frame)).toEqual([frame]);
});

test.each(["", "\r\n--frame\r\n\r\n"])(
  "drops only the truncated frame, wherever it is cut (part header %j)",
  async (partHeader) => {
    const frame = await encodeJpeg(16, 8);
    // A cut inside a length field can declare a 64 kB segment, so that much must follow.
    const nextFrames = Array(Math.ceil(66_000 / frame.length)).fill(frame);
    const failingLengths = [];
    for (let length = 1; length < frame.length; length += 1) {
      const frames = extractAll(createStream([frame.subarray(0, length), ...nextFrames], partHeader));
      if (
        frames.length !== nextFrames.length ||
        frames.some((extracted) => Buffer.compare(extracted, frame) !== 0)
      )
        failingLengths.push(length);
    }
    expect(failingLengths).toEqual([]);
  },
);

test("does not yield the thumbnail of a frame that is truncated inside its EXIF segment", () => {
  const frame = createSyntheticJpeg({ seed: 1, thumbnail: concatenateParts(THUMBNAIL, "x".repeat(50)) });
  const truncated = frame.subarray(0, 12 + THUMBNAIL.length + 10);
  expect(extractAll(concatenateParts(truncated, frame))).toEqual([frame]);
});

test("refuses a frame above 16 MB before it ends", () => {
  const extractor = new JpegFrameExtractor();
  extractor.extractFrames(FRAMES[0].subarray(0, -2));
  expect(() => extractor.extractFrames(new Uint8Array(MAX_FRAME_BYTE_COUNT))).toThrow(
    expect.objectContaining({ code: "frameTooLarge" }),
  );
});

test("does not count bytes between frames toward the size limit", () => {
  const stream = concatenateParts(new Uint8Array(MAX_FRAME_BYTE_COUNT + 1), FRAMES[0]);
  expect(extractAll(stream, [65_536])).toEqual([FRAMES[0]]);
});
