import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { Command } from 'commander';

import { DEV_PORTS, LOOPBACK_HOST } from '@/dev/endpoints';
import { runCommand } from '@/scripts/shared/runCommand';

import { startBackend } from './backend';
import { watchContent } from './contentWatcher';
import { EMULATOR_LOG_FILE } from './emulators';
import { startExpo } from './expo';
import { assertPortsFree } from './prerequisites';

interface DevOptions {
  backendOnly?: boolean;
  fresh?: boolean;
  lan?: boolean;
}

async function runDevStack({ backendOnly, fresh, lan }: DevOptions): Promise<void> {
  const host = lan ? findLanAddress() : LOOPBACK_HOST;
  if (!backendOnly) await assertPortsFree([DEV_PORTS.app]);
  const stopRequested = waitForStopSignal();

  watchContent();
  console.log(`Starting the emulators (log: ${EMULATOR_LOG_FILE})`);
  const backend = await startBackend({ host, persistData: !fresh, watchSources: true });
  console.log('Backend ready');

  if (backendOnly) {
    await stopRequested;
  } else {
    const expo = startExpo(host);
    console.log(`Open Afterrain at http://${host}:${DEV_PORTS.app}`);
    await Promise.race([stopRequested, once(expo, 'exit')]);
    expo.kill();
  }

  console.log(fresh ? 'Stopping' : 'Saving emulator data and stopping');
  await backend.stop();
  process.exit(0);
}

/** The listeners stay attached, so that a repeated Ctrl-C does not interrupt the data export. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

runCommand(
  new Command('dev')
    .option('--backend-only', 'do not start the app')
    .option('--fresh', 'start from the sample data and save nothing')
    .option('--lan', 'serve a phone on the same network')
    .action(runDevStack),
);
