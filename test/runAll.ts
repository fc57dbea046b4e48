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

  // Each of these uses about one core.
  await Promise.all(
    ['lint', 'typecheck', 'test:release'].map((script) => runProcess('npm', ['run', script])),
  );
  await runJest('unit', 'ios', 'android');
  await runWithTestStack(async () => {
    await runJest('emulator');
    await runProcess('playwright', ['test']);
  });
}

runCommand(new Command('test').action(runAllTests));
