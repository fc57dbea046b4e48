import {
  addSavedForest,
  applyWeatherCells,
  listSavedCellKeys,
  MAX_SAVED_FORESTS,
  MAX_SAVED_OUTLINE_BYTES,
  MAX_WATCHED_SPECIES,
  removeWatchedSpecies,
} from '@/domain/saved/savedForests';
import { createSavedForest } from '@/test/support/savedForestFactory';
import { createCellWeather, createColumn } from '@/test/support/weatherFactory';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

function listIds(count, prefix = 'id') {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}

describe('addSavedForest', () => {
  test('adds the species to a forest that is already saved', () => {
    const result = addSavedForest(
      [createSavedForest({ speciesIds: ['cep'] })],
      createSavedForest({ speciesIds: ['cep', 'morel'] }),
    );
    expect(result.map(({ speciesIds }) => speciesIds)).toEqual([['cep', 'morel']]);
  });

  test("does not store a search result's score or distance", () => {
    const [saved] = addSavedForest([], createSavedForest({ score: { total: 80 }, distanceKm: 4 }));
    expect(saved).toEqual(createSavedForest());
  });

  test('refuses a forest beyond MAX_SAVED_FORESTS', () => {
    const savedForests = listIds(MAX_SAVED_FORESTS).map((id) => createSavedForest({ id }));
    expect(() => addSavedForest(savedForests, createSavedForest())).toThrow(
      'forests exceed limit=200',
    );
  });

  test('refuses a species beyond MAX_WATCHED_SPECIES', () => {
    const saved = createSavedForest({ speciesIds: listIds(MAX_WATCHED_SPECIES) });
    expect(() => addSavedForest([saved], createSavedForest())).toThrow('species exceed limit=20');
  });

  test('refuses an outline beyond MAX_SAVED_OUTLINE_BYTES', () => {
    const addition = createSavedForest({ outline: ['a'.repeat(MAX_SAVED_OUTLINE_BYTES)] });
    expect(() => addSavedForest([], addition)).toThrow('outlineBytes exceed');
  });

  test('a list at every limit fits an Android storage row', () => {
    const column = createColumn(-12.3);
    const savedForests = listIds(MAX_SAVED_FORESTS).map((id) =>
      createSavedForest({
        id,
        name: 'ö'.repeat(200),
        outline: ['a'.repeat(MAX_SAVED_OUTLINE_BYTES / MAX_SAVED_FORESTS)],
        speciesIds: listIds(MAX_WATCHED_SPECIES, 'craterellus-cornucopioides'),
        weather: {
          precipMm: column,
          tempC: column,
          tempMaxC: column,
          tempMinC: column,
          humidityPct: column,
        },
      }),
    );
    expect(Buffer.byteLength(JSON.stringify(savedForests))).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });
});

describe('removeWatchedSpecies', () => {
  test('changes only the given forest', () => {
    const savedForests = ['a', 'b'].map((id) =>
      createSavedForest({ id, speciesIds: ['cep', 'morel'] }),
    );
    const result = removeWatchedSpecies(savedForests, 'a', 'cep');
    expect(result.map(({ speciesIds }) => speciesIds)).toEqual([['morel'], ['cep', 'morel']]);
  });

  test('keeps the last species', () => {
    const savedForests = [createSavedForest({ id: 'a', speciesIds: ['cep'] })];
    expect(removeWatchedSpecies(savedForests, 'a', 'cep')).toEqual(savedForests);
  });
});

test('listSavedCellKeys names a shared cell once', () => {
  expect(
    listSavedCellKeys([createSavedForest({ id: 'a' }), createSavedForest({ id: 'b' })]),
  ).toEqual(['540_240']);
});

describe('applyWeatherCells', () => {
  const saved = createSavedForest();

  test('stores newer weather', () => {
    const newerWeather = createCellWeather({ fetchedAt: '2026-10-08T10:00:00.000Z' });
    expect(applyWeatherCells([saved], { '540_240': newerWeather })[0].weather).toBe(newerWeather);
  });

  test('ignores older weather', () => {
    const olderWeather = createCellWeather({ fetchedAt: '2026-10-06T10:00:00.000Z' });
    expect(applyWeatherCells([saved], { '540_240': olderWeather })).toEqual([saved]);
  });

  test('keeps the stored weather when the reply lacks the cell', () => {
    expect(applyWeatherCells([saved], { '1_1': createCellWeather() })).toEqual([saved]);
  });
});
