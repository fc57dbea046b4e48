const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive: the frame types that phones encode and display. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** APP1 (Exif, XMP) and APP13 (IPTC): the segments in which a location is recorded. */
const METADATA_MARKERS = [0xe1, 0xed];

interface Segment {
  marker: number;
  start: number;
  end: number;
}

/** The segments after the start-of-image marker, up to the first scan or malformed byte. */
function listHeaderSegments(bytes: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  let start = 2;
  while (start + 4 <= bytes.length && bytes[start] === MARKER_PREFIX) {
    const marker = bytes[start + 1];
    // Any number of 0xFF fill bytes can precede a marker.
    if (marker === MARKER_PREFIX) {
      start += 1;
      continue;
    }
    const end = start + 2 + bytes[start + 2] * 256 + bytes[start + 3];
    segments.push({ marker, start, end });
    if (marker === START_OF_SCAN) break;
    start = end;
  }
  return segments;
}

function hasEndMarker(scanData: Uint8Array): boolean {
  return scanData.some(
    (byte, index) => byte === MARKER_PREFIX && scanData[index + 1] === END_OF_IMAGE,
  );
}

/** Requires the signature, a frame header, a scan and the end marker. Does not decode the scan. */
export function isCompleteJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return false;
  const segments = listHeaderSegments(bytes);
  const hasFrame = segments.some(({ marker }) => START_OF_FRAME_MARKERS.includes(marker));
  const scan = segments.find(({ marker }) => marker === START_OF_SCAN);
  return hasFrame && scan !== undefined && hasEndMarker(bytes.subarray(scan.end));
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

  let offset = 0;
  for (const { marker, start, end } of listHeaderSegments(bytes)) {
    if (!METADATA_MARKERS.includes(marker)) continue;
    copyRange(offset, start);
    offset = end;
  }
  copyRange(offset, bytes.length);
  return output.subarray(0, outputLength);
}
