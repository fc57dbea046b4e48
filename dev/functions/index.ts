import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '@/functions';

import { createDevServerServices } from './devServices';

export = createFunctions(createDevServerServices(initializeApp()));
