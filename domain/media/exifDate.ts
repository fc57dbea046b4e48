import moment, { type Moment } from 'moment';

/** Reads `text` in the device's time zone. Returns null for a missing, invalid or future date. */
export function parseExifDate(text: string | null, currentTimeMs: number): Moment | null {
  const date = moment(text?.trim() ?? '', 'YYYY:MM:DD HH:mm:ss', true);
  return date.isSameOrBefore(currentTimeMs) ? date : null;
}
