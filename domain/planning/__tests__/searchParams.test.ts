import { encodeSearchParams, isSimilarRequest, parseSearchParams } from '../searchParams';

const REQUEST = {
  speciesId: 'boletus-edulis',
  origin: { lat: 49.409_612, lon: -8.695_188 },
  radiusKm: 25,
};

test('the origin is rounded to three decimals', () => {
  expect(parseSearchParams(encodeSearchParams(REQUEST))).toEqual({
    ...REQUEST,
    origin: { lat: 49.41, lon: -8.695 },
  });
});

test.each([
  { lat: '91' },
  { lon: 'east' },
  { lat: '' },
  { radiusKm: '7' },
  { speciesId: undefined },
])('%j is rejected', (changes) => {
  expect(parseSearchParams({ ...encodeSearchParams(REQUEST), ...changes })).toBeNull();
});

test.each([
  [{ origin: { lat: 49.411, lon: -8.695 } }, true],
  [{ origin: { lat: 49.415, lon: -8.695 } }, false],
  [{ radiusKm: 50 }, false],
  [{ speciesId: 'morchella-esculenta' }, false],
])('isSimilarRequest with %j returns %s', (changes, expected) => {
  expect(isSimilarRequest(REQUEST, { ...REQUEST, ...changes })).toBe(expected);
});
