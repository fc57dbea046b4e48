import { createCellWeather, createColumn } from '@/test/support/weatherFactory';

import { getRainHistory } from '../rainHistory';

test('sums the 14 days before the fetch date', () => {
  const precipMm = createColumn(1, { [-15]: 100, 0: 100 });
  expect(getRainHistory(createCellWeather({ precipMm })).totalMm).toBe(14);
});

test('has no total when a day has no value', () => {
  const precipMm = createColumn(1, { [-3]: null });
  expect(getRainHistory(createCellWeather({ precipMm })).totalMm).toBeNull();
});
