const SKIP_LABELS = {
  point: 'points',
  line: 'lines',
  noGeometry: 'features without geometry',
  notForest: 'areas that are not forest',
  brokenRing: 'broken rings',
  brokenHole: 'broken holes (the forest is kept)',
  outOfRange: 'areas with coordinates out of range',
  oversized: 'areas wider than 10°',
  duplicate: 'duplicates',
  tooSmall: 'areas that are too small',
};

export type SkipReason = keyof typeof SKIP_LABELS;

export interface ImportReport {
  minAreaHa: number;
  featureCount: number;
  forestCount: number;
  totalAreaHa: number;
  /** Small parcels that became part of a larger one. */
  joinedParcelCount: number;
  /** Areas that were cut along the grid. */
  splitAreaCount: number;
  skipCounts: Partial<Record<SkipReason, number>>;
  credits: string[];
}

export function createImportReport(minAreaHa: number): ImportReport {
  return {
    minAreaHa,
    featureCount: 0,
    forestCount: 0,
    totalAreaHa: 0,
    joinedParcelCount: 0,
    splitAreaCount: 0,
    skipCounts: {},
    credits: [],
  };
}

export function recordSkip(report: ImportReport, reason: SkipReason): void {
  report.skipCounts[reason] = (report.skipCounts[reason] ?? 0) + 1;
}

export function formatImportReport(report: ImportReport): string {
  const counts = [
    { label: 'Small parcels joined to a neighbour', count: report.joinedParcelCount },
    { label: 'Large areas split along the grid', count: report.splitAreaCount },
    ...Object.entries(SKIP_LABELS).map(([reason, label]) => ({
      label: `Skipped ${label}`,
      count: report.skipCounts[reason as SkipReason] ?? 0,
    })),
  ].filter(({ count }) => count > 0);
  return [
    `Features read: ${formatCount(report.featureCount)}`,
    `Forests kept: ${formatCount(report.forestCount)} of ${report.minAreaHa} ha or more (--min-area), ${formatCount(report.totalAreaHa)} ha in total`,
    ...counts.map(({ label, count }) => `${label}: ${formatCount(count)}`),
    ...report.credits.map((credit) => `Credit: ${credit}`),
  ].join('\n');
}

export function formatCount(count: number): string {
  return Math.round(count).toLocaleString('en-US');
}
