import { createRandom } from "./scenes/drawing";

function createSegment(code: number, payload: Uint8Array): Buffer {
  const length = payload.length + 2;
  return Buffer.concat([Buffer.from([0xff, code, length >> 8, length & 0xff]), payload]);
}

interface SyntheticJpegOptions {
  seed: number;
  scanByteCount?: number;
  /** Embedded in an EXIF segment. */
  thumbnail?: Uint8Array;
}

/** Bytes with a JPEG's structure and a random scan. They differ by `seed`, and do not decode. */
export function createSyntheticJpeg({
  seed,
  scanByteCount = 200,
  thumbnail,
}: SyntheticJpegOptions): Uint8Array {
  const random = createRandom(seed);
  const scan: number[] = [];
  while (scan.length < scanByteCount) {
    const byte = Math.floor(random() * 256);
    scan.push(...(byte === 0xff ? [0xff, 0x00] : [byte]));
  }
  const exifSegments = thumbnail
    ? [createSegment(0xe1, Buffer.concat([Buffer.from("Exif\0\0"), thumbnail]))]
    : [];
  return new Uint8Array(
    Buffer.concat([
      Buffer.from([0xff, 0xd8]),
      ...exifSegments,
      createSegment(0xdb, Buffer.alloc(65, 16)),
      createSegment(0xda, Buffer.from([1, 1, 0, 0, 63, 0])),
      Buffer.from(scan),
      Buffer.from([0xff, 0xd9]),
    ]),
  );
}

/** A `renderFrame` whose frames have the seeds 1, 2, 3 and so on. */
export function createSyntheticRenderer(): () => Promise<Uint8Array> {
  let seed = 0;
  return async () => {
    seed += 1;
    return createSyntheticJpeg({ seed });
  };
}
