import fc from 'fast-check';
import sharp from 'sharp';

import { isCompleteJpeg, stripJpegMetadata } from '@/domain/media/jpeg';
import { createGeotaggedJpeg, createJpeg } from '@/test/support/jpegFactory';

const stripToBuffer = (bytes) => Buffer.from(stripJpegMetadata(bytes));

test('a geotagged JPEG becomes the same image without metadata', async () => {
  const geotagged = await createGeotaggedJpeg();
  expect(geotagged.includes('GPSLatitude')).toBe(true);

  expect(stripToBuffer(geotagged)).toEqual(await createJpeg());
});

test('a JPEG without metadata is unchanged', async () => {
  const jpeg = await createJpeg();
  expect(stripToBuffer(jpeg)).toEqual(jpeg);
});

test('metadata behind fill bytes is removed', async () => {
  const geotagged = await createGeotaggedJpeg();
  const padded = Buffer.concat([
    geotagged.subarray(0, 2),
    Buffer.from([0xff, 0xff]),
    geotagged.subarray(2),
  ]);

  expect(stripToBuffer(padded).includes('Exif')).toBe(false);
});

test('a malformed header never throws or grows', () => {
  const headerByte = fc.constantFrom(0xff, 0xe0, 0xe1, 0xda, 0, 1, 4);
  const property = fc.property(fc.array(headerByte, { maxLength: 40 }), (header) => {
    const bytes = Uint8Array.from([0xff, 0xd8, 0xff, ...header]);
    expect(stripJpegMetadata(bytes).length).toBeLessThanOrEqual(bytes.length);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe('isCompleteJpeg', () => {
  test.each([false, true])('accepts a JPEG with progressive=%s', async (progressive) => {
    const jpeg = await sharp(await createJpeg())
      .jpeg({ progressive })
      .toBuffer();
    expect(isCompleteJpeg(jpeg)).toBe(true);
  });

  test('refuses a JPEG that is truncated at any length', async () => {
    const jpeg = await createGeotaggedJpeg();
    const acceptedLengths = [...jpeg.keys()].filter((length) =>
      isCompleteJpeg(jpeg.subarray(0, length)),
    );
    expect(acceptedLengths).toEqual([]);
  });

  test('refuses other content between the start and end markers', () => {
    expect(isCompleteJpeg(Buffer.from('\xff\xd8\xff<html></html>\xff\xd9', 'latin1'))).toBe(false);
  });
});
