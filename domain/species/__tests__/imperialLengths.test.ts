import { createUnitFormatter } from '@/domain/units/unitFormatter';

import { convertLengthsToInches } from '../imperialLengths';

test.each([
  ['Cap 5–12 cm across', 'en', 'Cap 2–4.75″ across'],
  ['Spines 3 mm long', 'en', 'Spines 0.1″ long'],
  ['8–15 × 1.5–2.5 cm', 'en', '3.25–6 × 0.6–1″'],
  ['From 10 to 50cm.', 'en', 'From 4 to 20″.'],
  ['Hut 0,5–3 cm breit', 'de', 'Hut 0,2–1,25″ breit'],
  ['After 6–24 hours, above 800 m', 'en', 'After 6–24 hours, above 800 m'],
])('converts "%s" (%s) to "%s"', (text, language, expected) => {
  expect(convertLengthsToInches(text, createUnitFormatter('imperial', language))).toBe(expected);
});
