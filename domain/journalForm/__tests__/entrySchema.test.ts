import moment from 'moment';

import { createEntrySchema } from '../entrySchema';
import { createEmptyValues } from '../formValues';

const CURRENT_TIME = moment.parseZone('2026-10-07T11:00:30-09:30');
const schema = createEntrySchema({ getTime: () => CURRENT_TIME.valueOf() });
const EMPTY_VALUES = createEmptyValues(CURRENT_TIME);
const SPECIES = { id: null, text: 'Bay bolete', isUnidentified: false };

function listErrors(overrides) {
  try {
    schema.validateSync({ ...EMPTY_VALUES, species: SPECIES, ...overrides }, { abortEarly: false });
    return [];
  } catch (error) {
    return error.errors;
  }
}

test('a species and a date are enough', () => {
  expect(listErrors({ quantity: '' })).toEqual([]);
});

test('a blank species is rejected', () => {
  expect(listErrors({ species: { ...SPECIES, text: '  ' } })).toEqual(['speciesRequired']);
});

test('a find marked as unidentified needs no species', () => {
  expect(listErrors({ species: { id: null, text: '', isUnidentified: true } })).toEqual([]);
});

test.each([
  ['2026-10-07T11:00', []],
  ['2026-10-07T11:01', ['dateInFuture']],
  ['', ['dateInvalid']],
  ['2026-02-30T10:00', ['dateInvalid']],
  ['0026-10-01T10:00', ['dateInvalid']],
])('the time %j gives %j', (wallTime, expectedErrors) => {
  expect(listErrors({ time: { ...EMPTY_VALUES.time, wallTime } })).toEqual(expectedErrors);
});

test.each(['0', '999', ' 12 ', '007', '１２'])('accepts the quantity %j', (quantity) => {
  expect(listErrors({ quantity })).toEqual([]);
});

test.each(['-1', '1000', '1.5', '1,5', '1e2', '0x10', 'a few'])(
  'rejects the quantity %j',
  (quantity) => {
    expect(listErrors({ quantity })).toEqual(['quantityInvalid']);
  },
);

test.each([
  [2000, []],
  [2001, ['textTooLong']],
  [20_000, ['textTooLong']],
])('notes of %i characters give %j', (length, expectedErrors) => {
  expect(listErrors({ notes: 'x'.repeat(length) })).toEqual(expectedErrors);
});

test('a seventh photo is rejected', () => {
  expect(listErrors({ photos: Array(7).fill({ kind: 'file', key: 'photo.jpg' }) })).toEqual([
    'tooManyPhotos',
  ]);
});
