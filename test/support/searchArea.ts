import { getCellKey } from '@/domain/weather/cell';
import { writeCellRecords } from '@/functions/weather/cellStore';

import { getSharedServices } from './emulatorServices';
import { importForestFixtures } from './forestFixtures';
import { createCellWeather } from './weatherFactory';

/**
 * Imports `forests` at `origin` on the shared backend and caches `weather` for its cell.
 * `origin` must be a cell center that no other test uses.
 */
export async function seedSearchArea(origin, { forests = undefined, weather = {} } = {}) {
  const services = getSharedServices();
  const cellKey = getCellKey(origin);
  const fetchedAt = new Date(services.clock.getTime()).toISOString();
  await importForestFixtures(services.firestore, origin, forests);
  await writeCellRecords(services, [
    { cellKey, weather: createCellWeather({ cellKey, fetchedAt, ...weather }) },
  ]);
}
