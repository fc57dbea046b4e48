import { MM_PER_INCH } from '@/domain/units/conversionFactors';
import type { UnitFormatter } from '@/domain/units/unitFormatter';

const MM_PER_UNIT: Record<string, number> = { mm: 1, cm: 10 };

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SEPARATOR = String.raw`\s?(?:[–×-]|to|bis)\s?`;
const METRIC_LENGTH_PATTERN = new RegExp(
  String.raw`(${NUMBER}(?:${SEPARATOR}${NUMBER})*)\s?(cm|mm)\b`,
  'g',
);

/** Rewrites lengths such as "5–12 cm" or "3 mm" in `text` as rounded inches. */
export function convertLengthsToInches(text: string, { formatNumber }: UnitFormatter): string {
  return text.replace(METRIC_LENGTH_PATTERN, (_match, values: string, unit: string) => {
    const inchValues = values.replace(new RegExp(NUMBER, 'g'), (value) => {
      const inches = (Number(value.replace(',', '.')) * MM_PER_UNIT[unit]) / MM_PER_INCH;
      return formatNumber(roundInches(inches), 2);
    });
    return `${inchValues}″`;
  });
}

/** Field-guide sizes are approximate, so the converted value must not look more precise. */
function roundInches(inches: number): number {
  if (inches < 1) return Number(inches.toPrecision(1));
  const step = inches < 6 ? 0.25 : 1;
  return Math.round(inches / step) * step;
}
