import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import '@/context/i18n';
import { ServicesContext } from '@/context/ServicesContext';
import { isCameraDenied, selectGalleryPhotos } from '@/device/photoPicker';
import { createFormSetup } from '@/domain/journalForm/formSetup';
import { createMemoryPhotoFiles } from '@/test/support/memoryPhotoFiles';

import { EntryForm } from '../EntryForm';

// A browser's picker returns no Exif data, so these cases cannot be browser tests.
jest.mock('@/device/photoPicker');
jest.mock('@/device/photoCompression', () => ({ compressPhoto: async () => Uint8Array.of(1) }));
jest.mock('expo-router', () => ({ router: {} }));
jest.mock('../LocationCard', () => ({ LocationCard: () => null }));

const CURRENT_WALL_TIME = '2026-10-07T11:00';
const currentTimeMs = Date.parse(CURRENT_WALL_TIME);
// A finite gcTime starts a timer that would keep Jest running.
const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });

function FakeDateTimeField({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

async function attachGalleryPhoto(exifDateText) {
  isCameraDenied.mockResolvedValue(false);
  selectGalleryPhotos.mockResolvedValue([{ uri: 'file:///photo.jpg', exifDateText }]);
  const services = {
    clock: { getTime: () => currentTimeMs },
    photoFiles: createMemoryPhotoFiles(),
    DateTimeField: FakeDateTimeField,
  };
  const setup = createFormSetup(
    'new',
    {},
    { userId: 'anna', entries: [], drafts: [], currentTimeMs, createUuid: () => 'entry' },
  );
  render(
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={services}>
        <EntryForm setup={setup} onClose={jest.fn()} />
      </ServicesContext>
    </QueryClientProvider>,
  );
  fireEvent.press(await screen.findByText('Gallery'));
  await screen.findByLabelText('Photo 1', {}, { timeout: 10_000 });
}

test("a gallery photo's date is applied only when the user accepts it", async () => {
  await attachGalleryPhoto('2026:09:20 16:25:10');
  expect(screen.getByLabelText('Date and time')).toHaveDisplayValue(CURRENT_WALL_TIME);

  fireEvent.press(await screen.findByText("Use the photo's date"));

  expect(await screen.findByDisplayValue('2026-09-20T16:25')).toBeVisible();
});

test('a photo dated 0000:00:00 attaches, and the date stays editable', async () => {
  await attachGalleryPhoto('0000:00:00 00:00:00');
  expect(screen.queryByText("Use the photo's date")).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Date and time'), '2026-10-01T08:00');

  expect(await screen.findByDisplayValue('2026-10-01T08:00')).toBeVisible();
});
