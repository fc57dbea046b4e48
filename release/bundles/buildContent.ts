import { writeGeneratedContent } from '@/scripts/content/writeGeneratedContent';

/** Throws on an invalid species, which the bundled catalog would otherwise omit. */
export function buildContent(): void {
  const problems = writeGeneratedContent();
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
