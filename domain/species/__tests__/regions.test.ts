import { occursAt } from '../regions';
import { REGIONS } from '../types';

test.each([
  ['Nuremberg', 49.45, 11.08, ['centralEurope']],
  ['Oslo', 59.91, 10.75, ['northernEurope']],
  ['Granada', 37.18, -3.6, ['southernEurope']],
  ['Seattle', 47.61, -122.33, ['westernNorthAmerica']],
  ['Boston', 42.36, -71.06, ['easternNorthAmerica']],
  ['Melbourne', -37.81, 144.96, ['southernHemisphere']],
])('assigns %s to its region', (_city, lat, lon, expectedRegions) => {
  const regions = REGIONS.filter((region) => occursAt({ regions: [region] }, { lat, lon }));
  expect(regions).toEqual(expectedRegions);
});
