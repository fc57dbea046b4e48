import type { Command } from 'commander';

/** Runs `command` and reports a failure as its message and exit code 1, without a stack trace. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
