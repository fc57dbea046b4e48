import {
  listSeasonAlerts,
  listSyncFailureAlerts,
  listUnidentifiedAlerts,
} from '@/domain/alerts/journalAlerts';
import { createEntryFields } from '@/test/support/entryFactory';
import { createSpecies } from '@/test/support/speciesFactory';

function createEntry(overrides = {}) {
  return createEntryFields({
    id: 'entry-1',
    photoPaths: ['photo'],
    updatedAt: '2026-10-03T09:00:00.000Z',
    ...overrides,
  });
}

describe('listSeasonAlerts', () => {
  function listAlerts(date, { entries = [createEntry()], seasonMonths = [9, 10] } = {}) {
    const species = createSpecies({ id: 'boletus-edulis', seasonMonths });
    return listSeasonAlerts(entries, new Map([[species.id, species]]), { date, lat: 50 });
  }

  test.each([
    ['2027-08-31', 0],
    ['2027-09-01', 1],
    ['2027-09-30', 1],
    ['2027-10-01', 0],
  ])('on %s a season of September and October gives %i alerts', (date, expectedCount) => {
    expect(listAlerts(date)).toHaveLength(expectedCount);
  });

  test('several finds of one species give one alert', () => {
    expect(listAlerts('2027-09-01', { entries: [createEntry(), createEntry()] })).toHaveLength(1);
  });

  test('a season opens six months later for a southern find', () => {
    expect(listAlerts('2027-03-01', { entries: [createEntry({ lat: -41 })] })).toHaveLength(1);
  });

  test('a winter season does not open again in January', () => {
    expect(listAlerts('2027-01-05', { seasonMonths: [1, 11, 12] })).toEqual([]);
  });

  test('the days of one opening month are one event', () => {
    expect(listAlerts('2027-09-20')[0].id).toBe(listAlerts('2027-09-01')[0].id);
  });

  test("next year's opening is a new event", () => {
    expect(listAlerts('2028-09-01')[0].id).not.toBe(listAlerts('2027-09-01')[0].id);
  });
});

describe('listUnidentifiedAlerts', () => {
  const unidentified = { speciesId: null, speciesText: '' };

  test('lists a find with a photo and no species', () => {
    expect(listUnidentifiedAlerts([createEntry(unidentified)])).toMatchObject([
      { entry: { id: 'entry-1' } },
    ]);
  });

  test.each([
    ['has no photo', { photoPaths: [] }],
    ['has a typed name', { speciesText: 'Brown bolete' }],
    ['was already analysed', { identificationId: 'identification-1' }],
  ])('omits a find that %s', (_description, overrides) => {
    expect(listUnidentifiedAlerts([createEntry({ ...unidentified, ...overrides })])).toEqual([]);
  });
});

describe('listSyncFailureAlerts', () => {
  test('lists a failing deletion, which has no entry', () => {
    expect(listSyncFailureAlerts([], ['entry-1'])).toMatchObject([
      { kind: 'syncFailure', entry: null },
    ]);
  });

  test('a later edit that fails is a new event', () => {
    const [first] = listSyncFailureAlerts([createEntry()], ['entry-1']);
    const [second] = listSyncFailureAlerts(
      [createEntry({ updatedAt: '2026-10-04T09:00:00.000Z' })],
      ['entry-1'],
    );
    expect(second.id).not.toBe(first.id);
  });
});
