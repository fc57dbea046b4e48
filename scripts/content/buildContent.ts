import { Command } from 'commander';

import { runCommand } from '@/scripts/shared/runCommand';

import { buildContent } from './writeGeneratedContent';

runCommand(
  new Command('content:build')
    .description('Compile the species records and the translations into content/generated.')
    .action(buildContent),
);
