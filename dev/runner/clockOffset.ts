import moment from 'moment';

/** `devDate` is an ISO 8601 date-time, or a date, which keeps the current time of day. */
export function computeClockOffsetMs(devDate: string | undefined, currentTimeMs: number): number {
  if (!devDate) return 0;
  const target = moment(devDate, moment.ISO_8601);
  if (!target.isValid()) {
    throw new Error(`DEV_DATE must be an ISO 8601 date such as 2026-10-07, got "${devDate}".`);
  }
  const current = moment(currentTimeMs);
  return target.diff(devDate.includes(':') ? current : current.startOf('day'));
}
