export const MAX_IDENTIFY_PHOTOS = 3;
export const MAX_CANDIDATES = 3;
export const MIN_CONFIDENCE = 0.3;

/** Untrusted model output. `latinName` can hold any text. */
interface ModelCandidate {
  latinName: string;
  confidence: number;
  poisonous: boolean;
}

export interface ModelAnswer {
  isFungus: boolean;
  candidates: ModelCandidate[];
  /** Everything the model wrote, including extra fields and prose. Never displayed. */
  text: string;
}

/** Most severe first. `suspected` means a genus with poisonous members, or the model's own flag. */
export const HAZARDS = ['deadly', 'toxic', 'suspected'] as const;
export type Hazard = (typeof HAZARDS)[number];

export interface Taxon {
  /** Null when the encyclopedia has no record. */
  speciesId: string | null;
  /** Scientific name of a species or a genus. */
  name: string;
  /** Null means that no hazard is recorded, not that the taxon is harmless. */
  hazard: Hazard | null;
}

export interface IdentificationCandidate extends Taxon {
  confidence: number;
  /** English text from our records, never from the model. */
  notes: string;
}

export interface IdentificationResult {
  isFungus: boolean;
  candidates: IdentificationCandidate[];
  /** True when the app must show the red warning. */
  danger: boolean;
  /** The causes of `danger` that have a displayable name, including hidden candidates. */
  dangerousTaxa: Taxon[];
  /** True when a candidate was dropped because its name matches nothing and is not scientific. */
  hasDroppedName: boolean;
}

export interface IdentifyRequest {
  photoKeys: string[];
}

export interface IdentifyResponse extends IdentificationResult {
  identificationId: string;
}

export type IdentificationStatus = 'draft' | 'uploading' | 'analysing' | 'done' | 'failed';

/** Specific epithets, keyed by genus. */
export type EpithetsByGenus = Record<string, string[]>;

/** Poisonous names in addition to those of the encyclopedia. */
export interface PoisonousTaxa {
  /** Any species of these genera raises the warning unless the encyclopedia has a record of it. */
  genera: string[];
  deadly: EpithetsByGenus;
  toxic: EpithetsByGenus;
  /** Former scientific names and common names, keyed by a species or genus listed above. */
  aliases: Record<string, string[]>;
}
