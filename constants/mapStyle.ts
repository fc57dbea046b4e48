import { darkTheme } from './theme';

/** Hex alpha appended to a polygon's color. */
export const POLYGON_FILL_ALPHA = 'B3';
export const POLYGON_STROKE_WIDTH = 1.5;
export const SELECTED_POLYGON_STROKE_WIDTH = 3;

const { mapGround, inset, textSecondary, tone } = darkTheme.colors;

export const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: mapGround }] },
  { elementType: 'labels.text.fill', stylers: [{ color: textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapGround }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: inset }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: tone.info.background }] },
];
