// Preloaded by npm scripts only, so that tests never see a developer's live settings.
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();
