import { boolean, object, string, type InferType } from 'yup';

export const FORMS = [
  'gilled',
  'bolete',
  'chanterelle',
  'trumpet',
  'toothed',
  'oyster',
  'bracket',
  'rosette',
  'cauliflower',
  'coral',
  'beard',
  'morel',
  'brain',
  'stinkhorn',
  'cup',
  'ear',
  'puffball',
  'truffle',
  'canker',
] as const;
export const CAP_SHAPES = [
  'none',
  'hemispherical',
  'convex',
  'flat',
  'umbonate',
  'conical',
  'bell',
  'ovoid',
  'depressed',
  'funnel',
  'fan',
  'lobed',
  'saddle',
] as const;
export const CAP_SURFACES = [
  'smooth',
  'slimy',
  'warty',
  'patchy',
  'scaly',
  'shaggy',
  'fibrous',
  'grooved',
  'zoned',
  'woolly',
  'cracked',
  'pitted',
  'wrinkled',
] as const;
export const STEM_SHAPES = ['none', 'equal', 'tapering', 'club', 'bulbous', 'barrel'] as const;
export const STEM_WIDTHS = ['none', 'thin', 'slender', 'medium', 'stout'] as const;
export const STEM_LENGTHS = ['none', 'short', 'medium', 'long'] as const;
export const STEM_SURFACES = [
  'none',
  'smooth',
  'fibrous',
  'netted',
  'scabrous',
  'dotted',
  'banded',
  'scaly',
  'pitted',
] as const;
export const RINGS = ['none', 'skirt', 'band', 'zone'] as const;
export const VOLVAS = ['none', 'sac', 'rim', 'belts'] as const;
export const SUBSTRATES = ['leaves', 'moss', 'grass', 'soil', 'wood'] as const;

const colorSchema = string().matches(/^#[0-9a-f]{6}$/i, '${path} must have the form #RRGGBB');

export const drawingTraitsSchema = object({
  form: string().oneOf(FORMS).required(),
  capShape: string().oneOf(CAP_SHAPES).required(),
  /** For a form without a cap, the outer surface of the fruit body. */
  capSurface: string().oneOf(CAP_SURFACES).required(),
  /** True when the gills, ridges, pores or teeth run down the stem. */
  decurrent: boolean().required(),
  stemShape: string().oneOf(STEM_SHAPES).required(),
  /** `stemWidth` and `stemLength` are relative to the cap diameter. */
  stemWidth: string().oneOf(STEM_WIDTHS).required(),
  stemLength: string().oneOf(STEM_LENGTHS).required(),
  stemSurface: string().oneOf(STEM_SURFACES).required(),
  ring: string().oneOf(RINGS).required(),
  volva: string().oneOf(VOLVAS).required(),
  clustered: boolean().required(),
  substrate: string().oneOf(SUBSTRATES).required(),
  /** The renderer derives each optional colour from `cap` or `stem` when it is omitted. */
  colors: object({
    cap: colorSchema.required(),
    /** Also the pits of a morel and the branch tips of a coral. */
    capCenter: colorSchema.required(),
    capMarks: colorSchema,
    /** Also the interior of a puffball, truffle or canker, and the exterior of a cup or ear. */
    underside: colorSchema.required(),
    stem: colorSchema.required(),
    stemBase: colorSchema,
    stemMarks: colorSchema,
    volva: colorSchema,
  })
    .exact()
    .required(),
})
  .exact()
  .required();

export type DrawingTraits = InferType<typeof drawingTraitsSchema>;
