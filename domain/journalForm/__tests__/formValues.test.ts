import fc from 'fast-check';

import { createEntryFields } from '@/test/support/entryFactory';

import { convertToEntryInput, convertToFormValues } from '../formValues';

function openEntry(overrides) {
  return convertToFormValues({ ...createEntryFields(overrides), photoPaths: [] });
}

test('saving an unedited form changes no field', () => {
  const overridesArbitrary = fc.record({
    foundAt: fc.integer({ min: 0, max: 2e12 }).map((timeMs) => new Date(timeMs).toISOString()),
    utcOffsetMinutes: fc.constantFrom(-720, -300, -210, 0, 60, 120, 345, 840),
    quantity: fc.integer({ min: 0, max: 999 }),
    notes: fc.string({ unit: 'grapheme' }),
  });
  fc.assert(
    fc.property(overridesArbitrary, (overrides) => {
      expect(convertToEntryInput('id', openEntry(overrides))).toMatchObject(
        createEntryFields(overrides),
      );
    }),
    { seed: 5 },
  );
});

test('a time edited in another zone keeps the UTC offset of the find', () => {
  const values = openEntry({ utcOffsetMinutes: -570 });
  const time = { ...values.time, wallTime: '2026-10-01T10:00' };
  expect(convertToEntryInput('id', { ...values, time })).toMatchObject({
    foundAt: '2026-10-01T19:30:00.000Z',
    utcOffsetMinutes: -570,
  });
});

test('a find without a location has null coordinates', () => {
  const values = { ...openEntry({}), location: null };
  expect(convertToEntryInput('id', values)).toMatchObject({ lat: null, lon: null });
});

test("a time edited in the device's zone follows its daylight saving rules", () => {
  const summerDate = new Date('2026-07-01T10:00');
  const values = openEntry({
    foundAt: summerDate.toISOString(),
    utcOffsetMinutes: -summerDate.getTimezoneOffset(),
  });
  const time = { ...values.time, wallTime: '2026-01-15T10:00' };
  expect(convertToEntryInput('id', { ...values, time }).foundAt).toBe(
    new Date(time.wallTime).toISOString(),
  );
});
