const MAX_REGION_NAME_LENGTH = 100;

/** Names that differ only in case, spacing or punctuation identify the same region. */
export function getRegionId(regionName: string): string {
  const words = regionName
    .normalize('NFC')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  if (!words || regionName.length > MAX_REGION_NAME_LENGTH) {
    throw new Error(
      `A region name needs a letter or digit and at most ${MAX_REGION_NAME_LENGTH} characters. Pass --region NAME.`,
    );
  }
  return words.join('-');
}
