import { CameraError } from "./CameraError";

export const MAX_FRAME_BYTE_COUNT = 16 * 1024 * 1024;
const INITIAL_BUFFER_BYTE_COUNT = 64 * 1024;

// ITU-T T.81, table B.1. A marker is MARKER_PREFIX followed by one of these codes.
const MARKER_PREFIX = 0xff;
const STUFFED_ZERO = 0x00;
const FIRST_SEGMENT_CODE = 0xc0;
const FIRST_RESTART_CODE = 0xd0;
const LAST_RESTART_CODE = 0xd7;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const EXIF_SEGMENT_CODE = 0xe1;

/** The two bytes after a segment's marker hold its length, which includes them. */
function getSegmentEndIndex(bytes: Uint8Array, markerIndex: number): number {
  return markerIndex + 2 + (bytes[markerIndex + 2] ?? 0) * 256 + (bytes[markerIndex + 3] ?? 0);
}

function isRestartCode(code: number): boolean {
  return code >= FIRST_RESTART_CODE && code <= LAST_RESTART_CODE;
}

/**
 * Splits a byte stream into JPEG frames by their own structure and ignores all bytes between frames.
 * Multipart boundaries and part headers are not used: cameras get them wrong, and iOS removes them.
 * Segments are skipped by length, so the markers of an embedded thumbnail do not end a frame.
 */
export class JpegFrameExtractor {
  private buffer = new Uint8Array(INITIAL_BUFFER_BYTE_COUNT);
  private byteCount = 0;
  private section: "betweenFrames" | "segments" | "scan" = "betweenFrames";

  // Indexes into `buffer`. `readIndex` exceeds `byteCount` while a skipped segment is incomplete.
  private readIndex = 0;
  private frameIndex = 0;
  private segmentIndex = 0;
  /** The declared end of the last truncated EXIF segment. An image that ends before it is a thumbnail. */
  private truncatedSegmentEndIndex = 0;

  /** The number of bytes received of an incomplete frame. */
  get pendingByteCount(): number {
    return this.section === "betweenFrames" ? 0 : this.byteCount - this.frameIndex;
  }

  /** Returns the frames that `chunk` completes. Throws "frameTooLarge" above MAX_FRAME_BYTE_COUNT. */
  extractFrames(chunk: Uint8Array): Uint8Array[] {
    this.appendChunk(chunk);
    const bytes = this.buffer.subarray(0, this.byteCount);
    const frames: Uint8Array[] = [];
    let canContinue = true;
    while (canContinue) {
      if (this.section === "betweenFrames") canContinue = this.findFrameStart(bytes);
      else if (this.section === "scan") canContinue = this.findScanEnd(bytes, frames);
      else canContinue = this.readMarker(bytes);
    }
    assertFrameSize(this.pendingByteCount);
    return frames;
  }

  private appendChunk(chunk: Uint8Array): void {
    if (this.byteCount + chunk.length > this.buffer.length) this.compactBuffer(chunk.length);
    this.buffer.set(chunk, this.byteCount);
    this.byteCount += chunk.length;
  }

  /** Drops consumed bytes. Free space at least equal to the retained bytes keeps the total cost linear. */
  private compactBuffer(chunkByteCount: number): void {
    const droppedCount = this.section === "betweenFrames" ? this.readIndex : this.frameIndex;
    const retained = this.buffer.subarray(droppedCount, this.byteCount);
    const requiredCount = 2 * retained.length + chunkByteCount;
    if (requiredCount > this.buffer.length) this.buffer = new Uint8Array(requiredCount);
    this.buffer.set(retained);
    this.byteCount -= droppedCount;
    this.readIndex -= droppedCount;
    this.frameIndex -= droppedCount;
    this.segmentIndex -= droppedCount;
    this.truncatedSegmentEndIndex -= droppedCount;
  }

  // Each step below returns false when it needs more bytes.

  private findFrameStart(bytes: Uint8Array): boolean {
    const code = this.findMarkerCode(bytes);
    if (code === undefined) return false;
    if (code === START_OF_IMAGE) this.startFrame();
    else this.readIndex += 1;
    return true;
  }

  private findScanEnd(bytes: Uint8Array, frames: Uint8Array[]): boolean {
    let code = this.findMarkerCode(bytes);
    while (code !== undefined && (code === STUFFED_ZERO || code === MARKER_PREFIX || isRestartCode(code))) {
      this.readIndex += 1;
      code = this.findMarkerCode(bytes);
    }
    if (code === undefined) return false;

    if (code === END_OF_IMAGE) {
      this.readIndex += 2;
      this.section = "betweenFrames";
      assertFrameSize(this.readIndex - this.frameIndex);
      const isThumbnail = this.readIndex <= this.truncatedSegmentEndIndex;
      if (!isThumbnail) frames.push(bytes.slice(this.frameIndex, this.readIndex));
    } else {
      // A progressive image continues with a segment; a truncated one with the next frame.
      this.section = "segments";
      this.segmentIndex = this.readIndex;
    }
    return true;
  }

  private readMarker(bytes: Uint8Array): boolean {
    if (this.readIndex + 4 > bytes.length) return false;
    const prefix = bytes[this.readIndex];
    const code = bytes[this.readIndex + 1] ?? 0;
    const isPadding = prefix === STUFFED_ZERO || (prefix === MARKER_PREFIX && code === MARKER_PREFIX);
    const isSegmentCode = code >= FIRST_SEGMENT_CODE && (code < FIRST_RESTART_CODE || code > END_OF_IMAGE);

    if (isPadding) {
      this.readIndex += 1;
    } else if (prefix !== MARKER_PREFIX || !isSegmentCode || this.isAtMarkerOfNextFrame(bytes)) {
      this.discardFrame();
    } else if (code === START_OF_SCAN) {
      this.section = "scan";
      this.readIndex += 2;
    } else {
      this.segmentIndex = this.readIndex;
      this.readIndex = getSegmentEndIndex(bytes, this.readIndex);
    }
    return true;
  }

  /** Whether skipping a truncated segment led, by chance, exactly to a marker of the following frame. */
  private isAtMarkerOfNextFrame(bytes: Uint8Array): boolean {
    const segment = bytes.subarray(this.segmentIndex, this.readIndex);
    let offset = segment.lastIndexOf(START_OF_IMAGE);
    while (offset > 0 && segment[offset - 1] !== MARKER_PREFIX) {
      offset = segment.lastIndexOf(START_OF_IMAGE, offset - 1);
    }
    if (offset <= 0) return false;

    offset += 1;
    while (segment[offset] === MARKER_PREFIX && segment[offset + 1] !== START_OF_SCAN) {
      offset = getSegmentEndIndex(segment, offset);
    }
    return offset === segment.length;
  }

  /** Advances `readIndex` to the next marker prefix and returns the byte after it. */
  private findMarkerCode(bytes: Uint8Array): number | undefined {
    const prefixIndex = bytes.indexOf(MARKER_PREFIX, this.readIndex);
    this.readIndex = prefixIndex === -1 ? Math.max(this.readIndex, bytes.length) : prefixIndex;
    return bytes[this.readIndex + 1];
  }

  private startFrame(): void {
    this.section = "segments";
    this.frameIndex = this.readIndex;
    this.readIndex += 2;
    this.segmentIndex = this.readIndex;
  }

  /** The next frame can begin inside the declared length of the last segment, so that is searched again. */
  private discardFrame(): void {
    this.section = "betweenFrames";
    if (this.buffer[this.segmentIndex + 1] === EXIF_SEGMENT_CODE)
      this.truncatedSegmentEndIndex = this.readIndex;
    this.readIndex = this.segmentIndex;
  }
}

function assertFrameSize(byteCount: number): void {
  if (byteCount > MAX_FRAME_BYTE_COUNT) {
    throw new CameraError(
      "frameTooLarge",
      `byteCount=${byteCount}; expected at most ${MAX_FRAME_BYTE_COUNT}`,
    );
  }
}
