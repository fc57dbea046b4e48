import helplinesByCountry from './poisonCenters.json';

export interface Helpline {
  number: string;
  /** The page in which `number` was checked. */
  source: string;
}

export interface CountryHelplines {
  emergency: Helpline;
  poisonCenters: (Helpline & { name: string; hours?: string })[];
}

/** An ISO 3166-1 code, or EU for the member states that have no entry of their own. */
export type HelplineCountry = keyof typeof helplinesByCountry;

export const HELPLINES: Record<HelplineCountry, CountryHelplines> = helplinesByCountry;
export const HELPLINE_COUNTRIES = Object.keys(HELPLINES) as HelplineCountry[];

const OTHER_EU_COUNTRIES = 'BG CY CZ DK EE GR HR HU LT LV MT NL PL RO SI SK'.split(' ');

/** Returns null for a region without checked numbers; another country's number could fail there. */
export function findHelplineCountry(regionCode: string | null): HelplineCountry | null {
  if (regionCode !== null && OTHER_EU_COUNTRIES.includes(regionCode)) return 'EU';
  return HELPLINE_COUNTRIES.find((country) => country === regionCode) ?? null;
}

export function buildPhoneUrl(number: string): string {
  return `tel:${number.replace(/[^+\d]/g, '')}`;
}
