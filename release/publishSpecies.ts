import { runCommand } from '@/scripts/shared/runCommand';
import { createPublishCommand } from '@/scripts/species/publishCommand';

import { createFirestoreBlobStore } from './functions/firestoreBlobStore';

runCommand(createPublishCommand(createFirestoreBlobStore));
