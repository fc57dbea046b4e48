import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs forests:`name` in its own process against `firestore`'s project; resolves to its stdout. */
export async function runForestCommand(firestore, name, ...commandArguments) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    ...['--import', 'tsx', `scripts/forests/${name}Command.ts`],
    ...['--project', firestore.projectId],
    ...commandArguments,
  ]);
  return stdout;
}
