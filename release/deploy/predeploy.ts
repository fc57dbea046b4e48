import { Command, Option } from 'commander';

import { buildFunctions, FUNCTIONS_DIRECTORY } from '@/release/bundles/buildFunctions';
import { buildContent } from '@/scripts/content/writeGeneratedContent';
import { runCommand } from '@/scripts/shared/runCommand';

import { loadDeploySettings } from './deploySettings';

runCommand(
  new Command('predeploy')
    .description('Check the settings and build the functions. `firebase deploy` runs this.')
    .addOption(new Option('--project <id>').env('GCLOUD_PROJECT').makeOptionMandatory())
    .action(async ({ project }: { project: string }) => {
      const settings = loadDeploySettings(FUNCTIONS_DIRECTORY, project);
      buildContent();
      await buildFunctions(FUNCTIONS_DIRECTORY, settings);
    }),
);
