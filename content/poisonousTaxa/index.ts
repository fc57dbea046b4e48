import type { PoisonousTaxa } from '@/domain/identify/types';

import aliases from './aliases.json';
import taxa from './taxa.json';

/** docs/identification.md lists the sources. Absence from this list does not mean harmless. */
export const poisonousTaxa: PoisonousTaxa = { ...taxa, aliases };
