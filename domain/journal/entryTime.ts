import moment, { type Moment } from 'moment';

import { MINUTE_MS } from '@/domain/time/clock';

import type { EntryFields } from './types';

type EntryTime = Pick<EntryFields, 'foundAt' | 'utcOffsetMinutes'>;

/** The time of the find, in the UTC offset where it was made. */
export function getEntryTime({ foundAt, utcOffsetMinutes }: EntryTime): Moment {
  return moment(foundAt).utcOffset(utcOffsetMinutes);
}

/** `month` is 1-12. Avoids moment, because filters call it for every entry. */
export function getEntryMonth({ foundAt, utcOffsetMinutes }: EntryTime): {
  year: number;
  month: number;
} {
  const wallTime = new Date(Date.parse(foundAt) + utcOffsetMinutes * MINUTE_MS);
  return { year: wallTime.getUTCFullYear(), month: wallTime.getUTCMonth() + 1 };
}
