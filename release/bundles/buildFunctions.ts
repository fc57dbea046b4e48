import { build } from 'esbuild';

import type { Settings } from '@/functions/services';

import { getFunctionsBuildOptions } from './functionsBuildOptions';

export const FUNCTIONS_DIRECTORY = 'release/functions';
export const FUNCTIONS_ENTRY = `${FUNCTIONS_DIRECTORY}/index.ts`;

/** Writes the release bundle to `packageDirectory`/lib. */
export async function buildFunctions(packageDirectory: string, settings: Settings): Promise<void> {
  await build({
    ...getFunctionsBuildOptions(FUNCTIONS_ENTRY, packageDirectory),
    // The Firebase CLI reads each function's region and secrets before it loads the dotenv files.
    define: {
      'process.env.FUNCTIONS_REGION': JSON.stringify(settings.FUNCTIONS_REGION ?? ''),
      'process.env.SECRET_SETTINGS': JSON.stringify(settings.SECRET_SETTINGS ?? ''),
    },
  });
}
