import { parseCenter, parseMinAreaHa, parseRadiusKm } from '../commandOptions';

test.each(['54.15,-4.48', ' 54.15, -4.48 ', '54.15 -4.48', '+54.15;−4.48'])(
  'parseCenter reads %j',
  (text) => {
    expect(parseCenter(text)).toEqual({ lat: 54.15, lon: -4.48 });
  },
);

test.each(['54.15', '54.15,', '54,15,-4,48', '91,0', '0,181', 'Douglas'])(
  'parseCenter rejects %j',
  (text) => {
    expect(() => parseCenter(text)).toThrow('LAT,LON');
  },
);

test('parseRadiusKm accepts a unit', () => {
  expect(parseRadiusKm('12.5 km')).toBe(12.5);
});

test.each(['0', '-5', '101', '', '2,5'])('parseRadiusKm rejects %j', (text) => {
  expect(() => parseRadiusKm(text)).toThrow('up to 100');
});

test.each(['-1', '', 'five'])('parseMinAreaHa rejects %j', (text) => {
  expect(() => parseMinAreaHa(text)).toThrow('hectares');
});
