import { Command } from 'commander';

import { DEV_PORTS } from '@/dev/endpoints';
import { assertPortsFree, assertToolsInstalled } from '@/dev/runner/prerequisites';
import { runCommand } from '@/scripts/shared/runCommand';

import { findChromium } from './browser/support/chromium';
import { runProcess } from './support/runProcess';
import { runWithTestStack } from './support/testStack';

function runJest(...projectNames) {
  return runProcess('jest', ['--maxWorkers=100%', '--selectProjects', ...projectNames]);
}

async function runAllTests() {
  assertToolsInstalled();
  findChromium();
  await assertPortsFree(Object.values(DEV_PORTS));

  await Promise.all([runProcess('npm', ['run', 'lint']), runProcess('npm', ['run', 'typecheck'])]);
  await runJest('unit', 'ios', 'android');
  await runWithTestStack(async () => {
    await runJest('emulator');
    await runProcess('playwright', ['test']);
  });
  await runProcess('npm', ['run', 'test:release']);
}

runCommand(new Command('test').action(runAllTests));
