import { Option } from 'commander';

export const EMULATOR_PROJECT_ID = 'demo-afterrain';

export function createProjectOption(): Option {
  const description = 'Firebase project; a demo- id is the running emulator';
  return new Option('--project <id>', description).default(EMULATOR_PROJECT_ID);
}

/** Firebase reserves the `demo-` prefix for projects that exist only in the emulator. */
export function isEmulatorProject(projectId: string): boolean {
  return projectId.startsWith('demo-');
}
