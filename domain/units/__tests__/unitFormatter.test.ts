import { createUnitFormatter } from '../unitFormatter';

test.each([
  ['imperial', 'en', 'formatRain', 1.6, '0.06 in'],
  ['metric', 'en', 'formatRain', 1.6, '1.6 mm'],
  ['metric', 'de', 'formatRain', 1.6, '1,6 mm'],
  ['imperial', 'en', 'formatTemperature', 10, '50 °F'],
  ['metric', 'en', 'formatTemperature', -0.4, '0 °C'],
  ['metric', 'en', 'formatDistance', 0.012, '12 m'],
  ['metric', 'en', 'formatDistance', 0.434, '430 m'],
  ['metric', 'en', 'formatDistance', 0.999, '1 km'],
  ['metric', 'en', 'formatDistance', 4.26, '4.3 km'],
  ['imperial', 'en', 'formatDistance', 25, '16 mi'],
  ['imperial', 'en', 'formatDistance', 0.1, '330 ft'],
  ['metric', 'de', 'formatArea', 1500, '1.500 ha'],
  ['imperial', 'en', 'formatArea', 100, '247 ac'],
  ['metric', 'de', 'formatPercent', 82, '82 %'],
])('%s, %s: %s(%d) is "%s"', (units, language, method, value, expected) => {
  expect(createUnitFormatter(units, language)[method](value)).toBe(expected.replace(' ', '\u00A0'));
});
