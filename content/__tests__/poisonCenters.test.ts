import { buildPhoneUrl, findHelplineCountry, HELPLINES } from '../poisonCenters';

const ALL_HELPLINES = Object.values(HELPLINES).flatMap(({ emergency, poisonCenters }) => [
  emergency,
  ...poisonCenters,
]);

test('every number records its source', () => {
  expect(ALL_HELPLINES.filter(({ source }) => !URL.canParse(source))).toEqual([]);
});

test('every number consists of digits and separators only', () => {
  expect(ALL_HELPLINES.filter(({ number }) => !/^\+?[\d -]{3,}$/.test(number))).toEqual([]);
});

test('a phone URL keeps the plus sign and drops separators', () => {
  expect(buildPhoneUrl('+49 30 19240')).toBe('tel:+493019240');
});

test.each([
  ['PL', 'PL'],
  ['NL', 'other'],
  [null, 'other'],
])('region %s uses the numbers of %s', (regionCode, expectedCountry) => {
  expect(findHelplineCountry(regionCode)).toBe(expectedCountry);
});
