import { parseExifDate } from '../exifDate';

const CURRENT_TIME_MS = Date.UTC(2026, 9, 7);

test('reads the wall-clock time', () => {
  expect(parseExifDate('2026:10:03 16:25:00', CURRENT_TIME_MS).format('YYYY-MM-DD HH:mm')).toBe(
    '2026-10-03 16:25',
  );
});

test.each([null, '', '0000:00:00 00:00:00', '2026:02:30 10:00:00', '2031:01:01 10:00:00'])(
  'returns null for %j',
  (text) => {
    expect(parseExifDate(text, CURRENT_TIME_MS)).toBeNull();
  },
);
