const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
/** APP1 (Exif, XMP) and APP13 (IPTC): the segments in which a location is recorded. */
const METADATA_MARKERS = [0xe1, 0xed];

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE && bytes[2] === MARKER_PREFIX;
}

/** Drops the Exif, XMP and IPTC segments from the header. The image data is copied unchanged. */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;

  function copyRange(start: number, end: number) {
    const range = bytes.subarray(start, end);
    output.set(range, outputLength);
    outputLength += range.length;
  }

  let offset = 2;
  copyRange(0, offset);
  while (offset + 4 <= bytes.length && bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === START_OF_SCAN) break;
    // Any number of 0xFF fill bytes can precede a marker.
    const isFillByte = marker === MARKER_PREFIX;
    const segmentLength = isFillByte ? 1 : 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
    if (!METADATA_MARKERS.includes(marker)) copyRange(offset, offset + segmentLength);
    offset += segmentLength;
  }
  copyRange(offset, bytes.length);
  return output.subarray(0, outputLength);
}
