// firestore.rules repeats these limits, and test/rules checks that both agree.
export const MAX_ENTRY_PHOTOS = 6;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_QUANTITY = 999;
export const MAX_SPECIES_TEXT_LENGTH = 200;
export const MAX_FOREST_NAME_LENGTH = 500;
export const MAX_ID_LENGTH = 200;
export const MAX_UTC_OFFSET_MINUTES = 18 * 60;
