/** Shared by the Logo component and scripts/assets, which renders the app icons from them. */
export const LOGO_VIEW_BOX_SIZE = 64;
export const LOGO_STROKE_WIDTH = 2.8;

const CAP =
  'M9.5 39.5C10 29 19.5 22 32 22S54 29 54.5 39.5C54.6 42.5 45 44 32 44S9.4 42.5 9.5 39.5Z';
const STEM =
  'M26.5 44C26.5 49 24 52 24 56C24 59.5 27.5 61 32 61S40 59.5 40 56C40 52 37.5 49 37.5 44';
const GRASS = 'M18 60.5C18 58 17 56 15 54.5M46 60.5C46 58 47 56 49 54.5';
const CAP_HIGHLIGHT = 'M16.5 36.5C18 32.5 21 29.8 25.5 28.5M31 27.6H31.5';

function buildRaindrop(x: number, y: number): string {
  return `M${x} ${y}c1.6 2.6 3.8 4.8 3.8 7.4a3.8 3.8 0 0 1 -7.6 0c0 -2.6 2.2 -4.8 3.8 -7.4Z`;
}

export const LOGO_INK_PATH = [CAP, STEM, GRASS].join('');
export const LOGO_AMBER_PATH = [
  buildRaindrop(14, 9),
  buildRaindrop(32, 3),
  buildRaindrop(50, 9),
  CAP_HIGHLIGHT,
].join('');
