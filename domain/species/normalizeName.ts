/** Letters that Unicode decomposition does not reduce to ASCII. */
const TRANSLITERATIONS: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe' };

/** Reduces a name to lower-case words without accents or punctuation, separated by one space. */
export function normalizeName(text: string): string {
  return text
    .replace(/['‘’ʼ`´\u00ad\u200b]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßłøæœ]/g, (letter) => TRANSLITERATIONS[letter])
    .replace(/[\s\u2010-\u2015\-_.,;:()"“”„]+/g, ' ')
    .trim();
}
