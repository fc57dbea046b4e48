import type { Species } from '@/domain/species/types';

import { getSeverity, getSpeciesHazard } from './hazard';
import { createNameKey, splitNameWords } from './nameText';
import type { EpithetsByGenus, Hazard, PoisonousTaxa, Taxon } from './types';

/** `poisonousGenus` also marks the genus's unrecorded species as hazardous; `genus` does not. */
type NameKind = 'scientific' | 'abbreviation' | 'common' | 'genus' | 'poisonousGenus';

export interface NameEntry {
  kind: NameKind;
  taxon: Taxon;
}

/** Keyed by `createNameKey`. */
export type NameIndex = Map<string, NameEntry>;

type KeyedEntry = [key: string, entry: NameEntry];

function getKey(name: string): string {
  return createNameKey(splitNameWords(name));
}

export function getGenus(scientificName: string): string {
  return scientificName.split(' ')[0];
}

function listTaxa(epithetsByGenus: EpithetsByGenus, hazard: Hazard): Taxon[] {
  return Object.entries(epithetsByGenus).flatMap(([genus, epithets]) =>
    epithets.map((epithet) => ({ speciesId: null, name: `${genus} ${epithet}`, hazard })),
  );
}

/** Indexes `name` in full and with its genus abbreviated ("A. phalloides"). */
function createScientificEntries(name: string, taxon: Taxon): KeyedEntry[] {
  const abbreviatedName = name.replace(/^(\w)\w+ /, '$1. ');
  return [
    [getKey(name), { kind: 'scientific', taxon }],
    [getKey(abbreviatedName), { kind: 'abbreviation', taxon }],
  ];
}

function createGenusEntries(taxa: Taxon[], poisonousGenera: string[]): KeyedEntry[] {
  const genera = new Set([...taxa.map((taxon) => getGenus(taxon.name)), ...poisonousGenera]);
  return [...genera].map((genus) => {
    const kind = poisonousGenera.includes(genus) ? 'poisonousGenus' : 'genus';
    const hasPoisonousMember = taxa.some((taxon) => taxon.hazard && getGenus(taxon.name) === genus);
    const hazard = kind === 'poisonousGenus' || hasPoisonousMember ? 'suspected' : null;
    return [getKey(genus), { kind, taxon: { speciesId: null, name: genus, hazard } }];
  });
}

/** An ambiguous name resolves to its most hazardous meaning; on a tie the earlier entry stays. */
function addEntries(index: NameIndex, entries: KeyedEntry[]): void {
  for (const [key, entry] of entries) {
    const existing = index.get(key);
    if (!existing || getSeverity(entry.taxon.hazard) > getSeverity(existing.taxon.hazard)) {
      index.set(key, entry);
    }
  }
}

export function createNameIndex(speciesList: Species[], poisonousTaxa: PoisonousTaxa): NameIndex {
  const index: NameIndex = new Map();
  const listedTaxa = [
    ...listTaxa(poisonousTaxa.deadly, 'deadly'),
    ...listTaxa(poisonousTaxa.toxic, 'toxic'),
  ];
  const listedKeys = new Set(listedTaxa.map((taxon) => getKey(taxon.name)));

  /** A listed name stays hazardous even when the encyclopedia records no hazard for it. */
  function createTaxon(species: Species, matchedName = species.latinName): Taxon {
    const isListed = [species.latinName, matchedName].some((name) => listedKeys.has(getKey(name)));
    const hazard = getSpeciesHazard(species) ?? (isListed ? 'suspected' : null);
    return { speciesId: species.id, name: species.latinName, hazard };
  }

  for (const species of speciesList) {
    for (const name of [species.latinName, ...species.synonyms]) {
      addEntries(index, createScientificEntries(name, createTaxon(species, name)));
    }
    for (const name of Object.values(species.commonNames).flat()) {
      addEntries(index, [[getKey(name), { kind: 'common', taxon: createTaxon(species) }]]);
    }
  }

  const unrecordedTaxa = listedTaxa.filter((taxon) => !index.has(getKey(taxon.name)));
  for (const taxon of unrecordedTaxa) addEntries(index, createScientificEntries(taxon.name, taxon));

  const recordedTaxa = speciesList.map((species) => createTaxon(species));
  const genusEntries = createGenusEntries([...recordedTaxa, ...listedTaxa], poisonousTaxa.genera);
  for (const [key, entry] of genusEntries) index.set(key, entry);

  for (const [name, aliases] of Object.entries(poisonousTaxa.aliases)) {
    const taxon = index.get(getKey(name))?.taxon;
    if (!taxon) throw new Error(`poisonousTaxa.aliases has the unlisted key "${name}"`);
    for (const alias of aliases) {
      addEntries(index, [[getKey(alias), { kind: 'scientific', taxon }]]);
    }
  }

  // An accepted name takes precedence over the same name as another species' synonym.
  for (const taxon of recordedTaxa) index.set(getKey(taxon.name), { kind: 'scientific', taxon });
  return index;
}
