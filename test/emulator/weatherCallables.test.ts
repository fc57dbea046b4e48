import { createGuestClient } from '@/test/support/emulatorClient';
import { listCellKeys } from '@/test/support/weatherBackend';

const guest = createGuestClient();

test('getWeather gives a guest 30 past days and 7 forecast days', async () => {
  const snapshot = await guest.call('getWeather', { lat: -37.81, lon: 144.96 });

  expect(snapshot).toMatchObject({
    cellKey: '-378_1450',
    stale: false,
    current: { tempC: expect.any(Number) },
  });
  expect(snapshot.daily).toHaveLength(37);
});

test('getWeatherCells gives a guest every requested cell', async () => {
  const cellKeys = ['-168_-1800', '700_250'];

  const { cells } = await guest.call('getWeatherCells', { cellKeys });

  expect(Object.keys(cells).sort()).toEqual(cellKeys);
});

test.each([
  ['getWeather', 'a latitude of 91', { lat: 91, lon: 0 }, 'lat'],
  ['getWeather', 'a string longitude', { lat: 0, lon: '8.7' }, 'lon'],
  ['getWeatherCells', 'missing keys', {}, 'cellKeys'],
  ['getWeatherCells', 'a path as a key', { cellKeys: ['../users/1'] }, 'cellKeys'],
  ['getWeatherCells', '201 keys', { cellKeys: listCellKeys(201) }, 'cellKeys'],
])('%s rejects %s', async (functionName, _, data, field) => {
  await expect(guest.call(functionName, data)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: { field },
  });
});
