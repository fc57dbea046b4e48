import moment, { type Moment } from 'moment';

const WALL_TIME_FORMAT = moment.HTML5_FMT.DATETIME_LOCAL;

export interface FormTime {
  /** The value that the user edits: YYYY-MM-DDTHH:mm, without a zone. */
  wallTime: string;
  /** The time that the form started from: ISO 8601, with its UTC offset. */
  originalTime: string;
}

export function createFormTime(time: Moment): FormTime {
  return { wallTime: time.format(WALL_TIME_FORMAT), originalTime: time.toISOString(true) };
}

/**
 * A find made in another time zone keeps its UTC offset. One made in the device's zone follows
 * daylight saving. Returns an invalid moment for an incomplete `wallTime`.
 */
export function resolveFormTime({ wallTime, originalTime }: FormTime): Moment {
  const original = moment.parseZone(originalTime);
  if (wallTime === original.format(WALL_TIME_FORMAT)) return original;

  const isDeviceZone = original.utcOffset() === moment(originalTime).utcOffset();
  if (isDeviceZone) return moment(wallTime, WALL_TIME_FORMAT, true);
  return moment.utc(wallTime, WALL_TIME_FORMAT, true).utcOffset(original.utcOffset(), true);
}
