import type { JournalEntry } from '@/domain/journal/types';
import type { ForestForecast } from '@/domain/saved/forecast';
import { BAND_MINIMUMS } from '@/domain/scoring/score';
import type { DayAssessment } from '@/domain/scoring/week';
import type { Species } from '@/domain/species/types';

export const ALERT_THRESHOLDS = [BAND_MINIMUMS.fair, BAND_MINIMUMS.favourable, 90] as const;
export type AlertThreshold = (typeof ALERT_THRESHOLDS)[number];
export const DEFAULT_ALERT_THRESHOLD: AlertThreshold = BAND_MINIMUMS.favourable;

export interface ForestAlert {
  kind: 'forest';
  /** Identifies the forest and the species. */
  id: string;
  forecast: ForestForecast;
  species: Species;
  /** The best day that reaches the threshold. */
  day: DayAssessment;
  /** The last date of the week that reaches the threshold. */
  endDate: string;
}

/** The `id` of each identifies one event, which can be dismissed once. */
export type JournalAlert =
  | { kind: 'season'; id: string; species: Species; month: number }
  | { kind: 'unidentified'; id: string; entry: JournalEntry }
  /** `entry` is null when the change that fails to sync is a deletion. */
  | { kind: 'syncFailure'; id: string; entry: JournalEntry | null };

export type AppAlert = ForestAlert | JournalAlert;

/** The last date that a dismissal covers, keyed by ForestAlert id. */
export type DismissedEndDates = Record<string, string | undefined>;

export interface Dismissals {
  endDates: DismissedEndDates;
  /** JournalAlert ids, oldest first. */
  eventIds: string[];
}
