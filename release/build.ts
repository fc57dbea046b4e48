import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';

import { buildContent } from '@/scripts/content/writeGeneratedContent';
import { runCommand } from '@/scripts/shared/runCommand';

import { buildFunctions, FUNCTIONS_DIRECTORY } from './bundles/buildFunctions';
import { assertNoDevelopmentModules } from './bundles/bundleSources';
import { exportApp } from './bundles/exportApp';

const OUTPUT_DIRECTORY = 'dist';

interface Bundle {
  name: string;
  codePath: string;
  assetPaths: string[];
}

/** The part of Expo's metadata.json that lists each platform's files. */
interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

async function buildRelease(expoArguments: string[]): Promise<void> {
  buildContent();
  await buildFunctions(FUNCTIONS_DIRECTORY, {});
  exportApp(OUTPUT_DIRECTORY, expoArguments);

  const functionsBundle = {
    name: 'functions',
    codePath: join(FUNCTIONS_DIRECTORY, 'lib/index.js'),
    assetPaths: [],
  };
  for (const bundle of [...listAppBundles(), functionsBundle]) {
    assertNoDevelopmentModules(`${bundle.codePath}.map`);
    printBundleSize(bundle);
  }
}

function listAppBundles(): Bundle[] {
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle, assets }]) => ({
    name: platform,
    codePath: join(OUTPUT_DIRECTORY, bundle),
    assetPaths: assets.map(({ path }) => join(OUTPUT_DIRECTORY, path)),
  }));
}

function printBundleSize({ name, codePath, assetPaths }: Bundle): void {
  const sizes = `code ${formatTotalSize([codePath])}, assets ${formatTotalSize(assetPaths)}`;
  console.log(`${name.padEnd(10)} ${sizes}  ${codePath}`);
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

runCommand(
  new Command('build')
    .description('Build the release bundles for iOS, Android and Cloud Functions.')
    .argument('[expoArguments...]', 'options for `expo export`, such as --max-workers 2')
    .allowUnknownOption()
    .action(buildRelease),
);
