import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from '@/device/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'journal.csv', mimeType: 'text/csv', contents: 'Röhrling,"a\n\nb"' };

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares a file with the given contents', async () => {
  await shareFile(CSV_FILE);
  expect(await getLastSharedFile().text()).toBe(CSV_FILE.contents);
});

test('passes the file name and the MIME type to the share sheet', async () => {
  await shareFile(CSV_FILE);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/journal\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('removes the previous export', async () => {
  await shareFile(CSV_FILE);
  const previousFile = getLastSharedFile();
  await shareFile({ ...CSV_FILE, fileName: 'journal.gpx' });
  expect(previousFile.exists).toBe(false);
});
