import { Command } from 'commander';

import { readRegions } from '@/functions/forests/forestDocuments';
import { connectFirestore } from '@/scripts/shared/connectFirestore';
import { createProjectOption } from '@/scripts/shared/projectOption';
import { runCommand } from '@/scripts/shared/runCommand';

import { formatCount } from './importReport';
import { listLeasedRegionIds } from './storage/regionLease';

async function printRegions({ project }: { project: string }): Promise<void> {
  const firestore = await connectFirestore(project);
  const regions = await readRegions(firestore);
  regions.sort((first, second) => first.id.localeCompare(second.id));
  if (regions.length === 0) console.log('No regions. Run: npm run forests:import -- FILE');
  for (const { id, name, root, importedAt, credits } of regions) {
    const forestCount = formatCount(root.forestCount);
    console.log(
      `${id}  "${name}"  ${forestCount} forests  ${importedAt.slice(0, 10)}  ${credits.join('; ')}`,
    );
  }
  for (const regionId of await listLeasedRegionIds(firestore)) {
    console.log(
      `${regionId}  has an unfinished import or removal. If it has stopped, run it again.`,
    );
  }
}

runCommand(
  new Command('forests:list')
    .description('Lists the imported regions.')
    .addOption(createProjectOption())
    .action(printRegions),
);
