import { cpSync } from 'node:fs';

import { Command } from 'commander';

import { DEV_PROJECT_ID } from '@/dev/endpoints';
import { SAMPLE_ORIGIN } from '@/dev/forests/sampleArea';
import { startBackend } from '@/dev/runner/backend';
import { FUNCTIONS_DIRECTORY, FUNCTIONS_ENTRY } from '@/release/bundles/buildFunctions';
import { connectFirestore } from '@/scripts/shared/connectFirestore';
import { runCommand } from '@/scripts/shared/runCommand';
import { importForestFixtures } from '@/test/support/forestFixtures';
import { runProcess } from '@/test/support/runProcess';

/** Not release/functions, where the emulator would load the dotenv files of a real project. */
const PACKAGE_DIRECTORY = '.cache/release-functions';
const IGNORED_SETTINGS = [
  'DEV_DATE',
  'WEATHER_URL',
  'VISION_URL',
  'FUNCTIONS_REGION',
  'SECRET_SETTINGS',
];

async function runReleaseTests(jestArguments: string[]): Promise<void> {
  for (const name of IGNORED_SETTINGS) delete process.env[name];
  cpSync(`${FUNCTIONS_DIRECTORY}/package.json`, `${PACKAGE_DIRECTORY}/package.json`);
  // The emulators are stopped by an exit listener, which a signal's default action would skip.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  const backend = await startBackend({
    functionsEntry: FUNCTIONS_ENTRY,
    functionsDirectory: PACKAGE_DIRECTORY,
    seedData: false,
  });
  try {
    await seedForests();
    await runJest(jestArguments);
  } finally {
    await backend.stop();
  }
}

async function seedForests(): Promise<void> {
  const firestore = await connectFirestore(DEV_PROJECT_ID);
  await importForestFixtures(firestore, SAMPLE_ORIGIN);
  await firestore.terminate();
}

function runJest(jestArguments: string[]): Promise<void> {
  return runProcess('jest', [...jestArguments, '--selectProjects', 'release'], {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    // Keeps Node's fetch under jest-expo; expo/fetch needs its native module.
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  });
}

runCommand(
  new Command('test:release')
    .description('Start the emulators on the release functions and run test/release.')
    .argument('[jestArguments...]')
    .allowUnknownOption()
    .action(runReleaseTests),
);
