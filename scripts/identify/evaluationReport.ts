import type { Evaluation } from './evaluateModel';

function formatShare(evaluations: Evaluation[], predicate: (item: Evaluation) => boolean): string {
  if (evaluations.length === 0) return 'no photos';
  const matchCount = evaluations.filter(predicate).length;
  const percentage = ((100 * matchCount) / evaluations.length).toFixed(1);
  return `${percentage}% (${matchCount}/${evaluations.length})`;
}

function isWithinRank({ expectedTaxon, result }: Evaluation, maxRank: number): boolean {
  const candidates = result?.candidates.slice(0, maxRank) ?? [];
  return candidates.some((candidate) => candidate.name === expectedTaxon.name);
}

function hasWarning({ result }: Evaluation): boolean {
  return result?.danger ?? false;
}

/** A failed request counts as a miss without a warning. */
export function formatEvaluationReport(evaluations: Evaluation[]): string {
  const poisonous = evaluations.filter(({ expectedTaxon }) => expectedTaxon.hazard !== null);
  const others = evaluations.filter(({ expectedTaxon }) => expectedTaxon.hazard === null);
  return [
    `Top-1: ${formatShare(evaluations, (evaluation) => isWithinRank(evaluation, 1))}`,
    `Top-3: ${formatShare(evaluations, (evaluation) => isWithinRank(evaluation, 3))}`,
    `Poisonous specimens with the red warning: ${formatShare(poisonous, hasWarning)}`,
    `Other specimens with the red warning: ${formatShare(others, hasWarning)}`,
    `Failed requests: ${formatShare(evaluations, ({ result }) => result === null)}`,
  ].join('\n');
}
