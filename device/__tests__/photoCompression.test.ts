import { fromByteArray } from 'base64-js';
import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from '../photoCompression';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const START_OF_IMAGE = [0xff, 0xd8];
const SCAN = [0xff, 0xda, 0, 2, 7, 7];

function createJpeg(byteCount) {
  const bytes = new Uint8Array(byteCount);
  bytes.set([...START_OF_IMAGE, ...SCAN]);
  return bytes;
}

function mockImage({ width = 800, height = 600, encodeJpeg = () => createJpeg(100) }) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ compress }) => ({ base64: fromByteArray(encodeJpeg(compress)) })),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  ['landscape', { width: 4032, height: 3024 }, { width: 1600 }],
  ['portrait', { width: 3024, height: 4032 }, { height: 1600 }],
])('resizes the long edge of a %s photo to 1600 px', async (_orientation, size, expectedSize) => {
  const { context } = mockImage(size);
  await compressPhoto('file:///photo.heic');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const { context } = mockImage({ width: 1200, height: 900 });
  await compressPhoto('file:///photo.jpg');
  expect(context.resize).not.toHaveBeenCalled();
});

test('encodes as JPEG at quality 0.8', async () => {
  const { image } = mockImage({});
  await compressPhoto('file:///photo.png');
  expect(image.saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.8, base64: true }]]);
});

test('lowers the quality when the photo exceeds 1.5 MB', async () => {
  mockImage({ encodeJpeg: (quality) => createJpeg(quality === 0.8 ? 1_500_001 : 900) });
  expect(await compressPhoto('file:///photo.jpg')).toHaveLength(900);
});

test('removes the EXIF segment', async () => {
  const exifSegment = [0xff, 0xe1, 0, 4, 49, 11];
  mockImage({ encodeJpeg: () => Uint8Array.from([...START_OF_IMAGE, ...exifSegment, ...SCAN]) });
  expect([...(await compressPhoto('file:///photo.jpg'))]).toEqual([...START_OF_IMAGE, ...SCAN]);
});

test('releases the bitmap when encoding fails', async () => {
  const { image } = mockImage({});
  image.saveAsync.mockRejectedValue(new Error('Disk full'));
  await expect(compressPhoto('file:///photo.jpg')).rejects.toThrow('Disk full');
  expect(image.release).toHaveBeenCalled();
});
