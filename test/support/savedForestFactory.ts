import { offsetCoordinates } from '@/dev/forests/generateWoods';
import { encodeOutline } from '@/domain/forests/outline';
import { getCellKey } from '@/domain/weather/cell';

import { createCellWeather, createColumn, FETCHED_AT } from './weatherFactory';

export const FOREST_CENTER = { lat: 54, lon: 24 };

/** For the cep and for createRequirements(): too dry in the air until Friday, best on Saturday. */
export const SATURDAY_WEATHER = {
  precipMm: createColumn(1, { 2: 50 }),
  humidityPct: createColumn(70, { 2: 100, 3: 60 }),
};

/** A square conifer forest, 1 km across, that is watched for the cep. */
export function createSavedForest({
  speciesIds = ['boletus-edulis'],
  weather = {},
  ...forestOverrides
} = {}) {
  const centroid = forestOverrides.centroid ?? FOREST_CENTER;
  const corners = [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
  ];
  const ring = corners.map(([eastKm, northKm]) => offsetCoordinates(centroid, eastKm, northKm));
  return {
    forest: {
      id: 'spruce-hill',
      name: 'Spruce Hill',
      forestType: 'coniferous',
      centroid,
      areaHa: 100,
      outline: encodeOutline([ring]),
      ...forestOverrides,
    },
    speciesIds,
    origin: offsetCoordinates(centroid, 0, -4),
    searchedAt: FETCHED_AT,
    weather: weather && createCellWeather({ cellKey: getCellKey(centroid), ...weather }),
    credits: ['Test forests'],
  };
}

export function createCarMark() {
  return {
    forestId: 'spruce-hill',
    coordinates: FOREST_CENTER,
    accuracyMeters: 10,
    timeMs: Date.parse(FETCHED_AT),
  };
}
