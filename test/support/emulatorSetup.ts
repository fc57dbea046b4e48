import { EMULATOR_ENVIRONMENT } from '@/dev/endpoints';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
