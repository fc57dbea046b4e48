import { fireEvent, render, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import '@/context/i18n';
import { compressPhoto } from '@/device/photoCompression';
import {
  captureCameraPhoto,
  isCameraDenied,
  recoverPendingPhotos,
  requestCameraAccess,
} from '@/device/photoPicker';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { clearPickerOwner, savePickerOwner } from '@/stores/pickerOwner';

import { PhotoSourceButtons } from '../PhotoSourceButtons';

jest.mock('@/device/photoPicker');
jest.mock('@/device/photoCompression', () => ({ compressPhoto: jest.fn() }));

const SELECTED_PHOTO = { uri: 'file:///photo.heic', exifDateText: null };
const COMPRESSED_PHOTO = { bytes: Uint8Array.of(1), exifDateText: null };
const onPhotos = jest.fn();

function PickerForm() {
  const picker = usePhotoPicker({ ownerKey: 'anna:identify', onPhotos });
  return <PhotoSourceButtons picker={picker} maxCount={3} />;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await clearPickerOwner();
  isCameraDenied.mockResolvedValue(false);
  requestCameraAccess.mockResolvedValue(true);
  captureCameraPhoto.mockResolvedValue([SELECTED_PHOTO]);
  recoverPendingPhotos.mockResolvedValue([SELECTED_PHOTO]);
  compressPhoto.mockResolvedValue(COMPRESSED_PHOTO.bytes);
});

test('a denied camera leaves the gallery and a link to the system settings', async () => {
  requestCameraAccess.mockResolvedValue(false);
  render(<PickerForm />);
  fireEvent.press(await screen.findByText('Camera'));
  fireEvent.press(await screen.findByText('Open system settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByText('Camera')).toBeNull();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
});

test('offers the camera after a one-time permission has expired', async () => {
  isCameraDenied.mockResolvedValue(true);
  await renderAsync(<PickerForm />);
  expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled();
});

test('shows an error when the photo cannot be decoded', async () => {
  compressPhoto.mockRejectedValue(new Error('Invalid image'));
  render(<PickerForm />);
  fireEvent.press(await screen.findByText('Camera'));
  expect(await screen.findByText(/couldn't be added/)).toBeVisible();
});

test('the form that opened the camera recovers the photo after a restart', async () => {
  await savePickerOwner('anna:identify');
  render(<PickerForm />);
  await waitFor(() => expect(onPhotos).toHaveBeenCalledWith([COMPRESSED_PHOTO]));
});

test("does not recover another account's pending photo", async () => {
  await savePickerOwner('ben:identify');
  render(<PickerForm />);
  await screen.findByText('Camera');
  expect(recoverPendingPhotos).not.toHaveBeenCalled();
});
