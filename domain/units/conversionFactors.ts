export const MM_PER_INCH = 25.4;
export const KM_PER_MILE = 1.609344;
export const FEET_PER_MILE = 5280;
export const ACRES_PER_HECTARE = 2.47105381;
