import type { BuildOptions } from 'esbuild';
import { join } from 'node:path';

/** Inlines everything except the two packages that `packageDirectory`'s package.json lists. */
export function getFunctionsBuildOptions(
  entryFile: string,
  packageDirectory: string,
): BuildOptions {
  return {
    entryPoints: [entryFile],
    outfile: join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    sourcemap: true,
  };
}
