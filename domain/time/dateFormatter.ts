import moment, { type MomentInput } from 'moment';

/** moment format strings, supplied by each language's translations. */
interface DatePatterns {
  time: string;
  shortDate: string;
  weekdayAndDate: string;
  fullDate: string;
  monthAndYear: string;
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/**
 * A `value` is a YYYY-MM-DD date, a timestamp (shown in the device's time zone) or a moment with
 * its own UTC offset (shown in that offset).
 */
export function createDateFormatter(patterns: DatePatterns, language: string) {
  const applyPattern = (value: MomentInput, pattern: string) =>
    moment(value).locale(language).format(pattern);

  return {
    formatTime: (value: MomentInput) => applyPattern(value, patterns.time),
    formatShortDate: (value: MomentInput) => applyPattern(value, patterns.shortDate),
    formatFullDate: (value: MomentInput) => applyPattern(value, patterns.fullDate),
    formatWeekday: (value: MomentInput) => applyPattern(value, 'dddd'),
    formatShortWeekday: (value: MomentInput) => applyPattern(value, 'ddd'),
    formatWeekdayAndDate: (value: MomentInput) => applyPattern(value, patterns.weekdayAndDate),
    formatMonthAndYear: (value: MomentInput) => applyPattern(value, patterns.monthAndYear),
    /** `month` is 1-12. */
    formatMonth: (month: number) => applyPattern({ month: month - 1 }, 'MMMM'),
    formatShortMonth: (month: number) => applyPattern({ month: month - 1 }, 'MMM'),
    /** The time alone on the day of `currentTimeMs`, otherwise the date and the time. */
    formatTimestamp: (value: MomentInput, currentTimeMs: number) =>
      applyPattern(
        value,
        moment(value).isSame(currentTimeMs, 'day')
          ? patterns.time
          : `${patterns.shortDate}, ${patterns.time}`,
      ),
  };
}
