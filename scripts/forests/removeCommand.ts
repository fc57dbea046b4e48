import { Command } from 'commander';

import { connectFirestore } from '@/scripts/shared/connectFirestore';
import { createProjectOption } from '@/scripts/shared/projectOption';
import { runCommand } from '@/scripts/shared/runCommand';

import { removeRegion } from './storage/regionCatalog';

async function runRemoval(regionName: string, { project }: { project: string }): Promise<void> {
  await removeRegion(await connectFirestore(project), regionName);
  console.log(`Removed region "${regionName}"`);
}

runCommand(
  new Command('forests:remove')
    .description('Removes one region and leaves the others unchanged.')
    .argument('<region>', 'name or id, as printed by forests:list')
    .addOption(createProjectOption())
    .action(runRemoval),
);
