import { translations } from './generated/translations';

/** Each language's ISO 639-1 code and its name in that language. */
export const LANGUAGES = Object.entries(translations).map(([code, namespaces]) => ({
  code,
  name: namespaces.common.languageName,
}));
