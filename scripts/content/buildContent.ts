import { writeGeneratedContent } from './writeGeneratedContent';

const problems = writeGeneratedContent();
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
