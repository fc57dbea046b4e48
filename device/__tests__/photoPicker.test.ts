import * as ImagePicker from 'expo-image-picker';

import {
  captureCameraPhoto,
  isCameraDenied,
  recoverPendingPhotos,
  selectGalleryPhotos,
} from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test.each(['2026:10:03 16:25:00', '0000:00:00 00:00:00'])(
  'passes the EXIF date %s through, without the location',
  async (exifDateText) => {
    const exif = { DateTimeOriginal: exifDateText, GPSLatitude: 49.5 };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///1', exif }] });
    expect(await selectGalleryPhotos(1)).toEqual([{ uri: 'file:///1', exifDateText }]);
  },
);

test('returns at most maxCount gallery photos', async () => {
  const assets = [{ uri: 'file:///1' }, { uri: 'file:///2' }, { uri: 'file:///3' }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  expect(await selectGalleryPhotos(2)).toHaveLength(2);
});

test('returns no photo when the user cancels the camera', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await captureCameraPhoto()).toEqual([]);
});

test.each([
  ['denied', true],
  ['undetermined', false],
  ['granted', false],
])('maps camera permission %s to isCameraDenied=%s', async (status, expected) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status });
  expect(await isCameraDenied()).toBe(expected);
});

test('recovers the photo after Android destroyed the activity', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///1' }] });
  expect(await recoverPendingPhotos()).toEqual([{ uri: 'file:///1', exifDateText: null }]);
});

test('rejects when the pending result is an error', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed' });
  await expect(recoverPendingPhotos()).rejects.toThrow('ERR_READ');
});
