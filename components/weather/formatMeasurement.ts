/** Shows a dash for a missing value, which must not read as zero. */
export function formatMeasurement(
  value: number | null,
  formatValue: (value: number) => string,
): string {
  return value === null ? '–' : formatValue(value);
}
