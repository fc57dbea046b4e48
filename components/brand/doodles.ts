export const DOODLE_TILE_SIZE = 220;

const BOLETE =
  'M-18 0C-18 -20 18 -20 18 0C10 3 -10 3 -18 0ZM-5 2C-6 8 -10 14 -7 18C-4 21 4 21 7 18C10 14 6 8 5 2';
const PARASOL =
  'M-19 -8C-13 -15 -6 -15 -3 -18Q0 -21 3 -18C6 -15 13 -15 19 -8Q0 -4 -19 -8ZM-2 -6V17C-6 23 6 23 2 17V-6M-5 3H5M-9 -11H-7M6 -11H8M-1 -13H1';
const CHANTERELLE =
  'M-17 -12C-10 -19 -4 -14 1 -16S14 -18 17 -12C8 -7 -8 -7 -17 -12C-8 -4 -4 4 -4 17H3C4 4 8 -4 17 -12M-6 -5L-2 3M6 -5L2 3';
const OAK_LEAF =
  'M0 14C-9 13 -12 7 -6 5C-15 2 -14 -6 -6 -5C-11 -11 -8 -15 -4 -13C-4 -22 4 -22 4 -13C8 -15 11 -11 6 -5C14 -6 15 2 6 5C12 7 9 13 0 14ZM0 -10V21';
const BEECH_LEAF = 'M0 14C-14 8 -11 -8 0 -18C11 -8 14 8 0 14ZM0 -9V20M-5 2L0 7L5 2M-4 -5L0 -1L4 -5';
const SPRUCE_TWIG = 'M0 -17V19M-6 -16L0 -10L6 -16M-8 -9L0 -2L8 -9M-9 -1L0 6L9 -1M-9 7L0 13L9 7';
const RAINDROP = 'M0 -6C2 -3 4 -1 4 2A4 4 0 0 1 -4 2C-4 -1 -2 -3 0 -6Z';

/** No doodle crosses the tile boundary, because a pattern clips its content. */
export const DOODLES = [
  { path: BOLETE, transform: 'translate(34 34) rotate(-14)' },
  { path: OAK_LEAF, transform: 'translate(108 48) rotate(38)' },
  { path: CHANTERELLE, transform: 'translate(180 28) rotate(12)' },
  { path: SPRUCE_TWIG, transform: 'translate(24 108) rotate(-40)' },
  { path: PARASOL, transform: 'translate(94 120) rotate(10)' },
  { path: BEECH_LEAF, transform: 'translate(172 100) rotate(-32)' },
  { path: BEECH_LEAF, transform: 'translate(44 182) rotate(55)' },
  { path: SPRUCE_TWIG, transform: 'translate(118 194) rotate(28)' },
  { path: BOLETE, transform: 'translate(186 172) rotate(18)' },
  { path: RAINDROP, transform: 'translate(62 76)' },
  { path: RAINDROP, transform: 'translate(78 12)' },
  { path: RAINDROP, transform: 'translate(208 70)' },
  { path: RAINDROP, transform: 'translate(140 146)' },
  { path: RAINDROP, transform: 'translate(10 150)' },
];
