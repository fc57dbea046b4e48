import helplinesByCountry from './poisonCenters.json';

interface Helpline {
  number: string;
  /** The page in which `number` was checked. */
  source: string;
}

interface CountryHelplines {
  emergency: Helpline;
  poisonCenters: (Helpline & { name: string; hours?: string })[];
}

/** An ISO 3166-1 code, or `other` for every country without an entry of its own. */
export type HelplineCountry = keyof typeof helplinesByCountry;

export const HELPLINES: Record<HelplineCountry, CountryHelplines> = helplinesByCountry;
export const HELPLINE_COUNTRIES = Object.keys(HELPLINES) as HelplineCountry[];

export function findHelplineCountry(regionCode: string | null): HelplineCountry {
  return HELPLINE_COUNTRIES.find((country) => country === regionCode) ?? 'other';
}

export function buildPhoneUrl(number: string): string {
  return `tel:${number.replace(/[^+\d]/g, '')}`;
}
