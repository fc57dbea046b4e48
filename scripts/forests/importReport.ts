const SKIP_LABELS = {
  point: 'points',
  line: 'lines',
  noGeometry: 'without geometry',
  notForest: 'not forest',
  brokenRing: 'broken rings',
  brokenHole: 'broken holes (the forest is kept)',
  outOfRange: 'with coordinates out of range',
  oversized: 'wider than 10°',
  duplicate: 'duplicates',
  tooSmall: 'too small (under --min-area)',
};

export type SkipReason = keyof typeof SKIP_LABELS;

export interface ImportReport {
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

export function createImportReport(): ImportReport {
  return {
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
  const skipLines = Object.entries(SKIP_LABELS).flatMap(([reason, label]) => {
    const count = report.skipCounts[reason as SkipReason];
    return count ? [`Skipped ${formatCount(count)} ${label}`] : [];
  });
  return [
    `Read ${formatCount(report.featureCount)} features`,
    `Kept ${formatCount(report.forestCount)} forests, ${formatCount(report.totalAreaHa)} ha`,
    `Joined ${formatCount(report.joinedParcelCount)} small parcels to a neighbour`,
    `Split ${formatCount(report.splitAreaCount)} large areas along the grid`,
    ...skipLines,
    ...report.credits.map((credit) => `Credit: ${credit}`),
  ].join('\n');
}

export function formatCount(count: number): string {
  return Math.round(count).toLocaleString('en-US');
}
