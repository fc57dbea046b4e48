import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command attached to the terminal. Rejects when it exits with a non-zero code. */
export async function runProcess(command, commandArguments, environment = {}) {
  const commandLine = [command, ...commandArguments].join(' ');
  const startTimeMs = performance.now();
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`"${commandLine}" exited with code ${exitCode}`);
  console.log(
    `Finished "${commandLine}" in ${Math.round((performance.now() - startTimeMs) / 1000)} s`,
  );
}
