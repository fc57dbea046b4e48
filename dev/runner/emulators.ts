import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { DEV_PORTS, DEV_PROJECT_ID } from '@/dev/endpoints';
import releaseConfig from '@/firebase.json';

// A Firebase config cannot refer to files above its own directory, so this one is in the root.
const CONFIG_FILE = 'firebase.dev.json';
const DATA_DIRECTORY = 'dev/emulator-data';
export const EMULATOR_LOG_FILE = 'emulators.log';

/** The emulator starts one Node process per concurrent request; further requests queue. */
const MAX_FUNCTION_WORKERS = 8;

interface EmulatorOptions {
  bindHost: string;
  functionsDirectory: string;
  /** Imports the previous run's data and exports it on exit. */
  persistData: boolean;
  /** Environment variables for the functions. */
  settings: Record<string, string>;
}

/** Resolves, once the emulators accept requests, to a function that stops them. */
export async function startEmulators(options: EmulatorOptions): Promise<() => Promise<void>> {
  writeEmulatorConfig(options);
  const cliArguments = ['emulators:start', '--config', CONFIG_FILE, '--project', DEV_PROJECT_ID];
  cliArguments.push('--only', 'auth,firestore,functions');
  if (options.persistData) {
    cliArguments.push('--export-on-exit', DATA_DIRECTORY);
    if (existsSync(DATA_DIRECTORY)) cliArguments.push('--import', DATA_DIRECTORY);
  }

  const child = spawn('firebase', cliArguments, {
    // The CLI aborts its export on a second SIGINT, so it must not also get the terminal's.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...options.settings,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_FUNCTION_WORKERS),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
  const exited = once(child, 'exit');
  const interruptChild = () => child.killed || child.kill('SIGINT');
  process.once('exit', interruptChild);
  const stopEmulators = async () => {
    interruptChild();
    await exited;
  };

  const logFile = createWriteStream(EMULATOR_LOG_FILE);
  child.stdout.pipe(logFile, { end: false });
  child.stderr.pipe(logFile, { end: false });

  const isReady = await new Promise<boolean>((resolve) => {
    child.once('exit', () => resolve(false));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition')) resolve(false);
      if (line.includes('All emulators ready')) resolve(true);
    });
  });
  if (!isReady) {
    await stopEmulators();
    throw new Error(`The Firebase emulators did not start. See ${EMULATOR_LOG_FILE}.`);
  }
  return stopEmulators;
}

function writeEmulatorConfig({ bindHost: host, functionsDirectory }: EmulatorOptions): void {
  const config = {
    firestore: releaseConfig.firestore,
    functions: { source: functionsDirectory, runtime: releaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: DEV_PORTS.auth },
      firestore: { host, port: DEV_PORTS.firestore },
      functions: { host, port: DEV_PORTS.functions },
      ui: { enabled: false },
      // Tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  writeFileSync(CONFIG_FILE, JSON.stringify(config, null, 2));
}
