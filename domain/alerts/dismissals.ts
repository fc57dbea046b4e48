import type { AppAlert, Dismissals } from './types';

/** Per kind of dismissal. Beyond it the oldest are dropped, which keeps the row under 1 MB. */
export const MAX_DISMISSALS = 5000;

export const NO_DISMISSALS: Dismissals = { endDates: {}, eventIds: [] };

export function createDismissals(alerts: AppAlert[]): Dismissals {
  const forestAlerts = alerts.filter((alert) => alert.kind === 'forest');
  return {
    endDates: Object.fromEntries(forestAlerts.map(({ id, endDate }) => [id, endDate])),
    eventIds: alerts.filter((alert) => alert.kind !== 'forest').map(({ id }) => id),
  };
}

export function mergeDismissals(older: Dismissals, newer: Dismissals): Dismissals {
  const endDates = [...Object.entries(older.endDates), ...Object.entries(newer.endDates)];
  const eventIds = [...new Set([...older.eventIds, ...newer.eventIds])];
  return {
    endDates: Object.fromEntries(endDates.slice(-MAX_DISMISSALS)),
    eventIds: eventIds.slice(-MAX_DISMISSALS),
  };
}
