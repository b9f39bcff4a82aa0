import { z } from 'zod';
import { hexColorSchema, rangeSchema } from './primitives.ts';

/** Characters that a walker can observe. Outline to venation describe one leaflet of a compound leaf. */
const characters = {
  arrangement: z.enum(['alternate', 'opposite', 'whorled', 'rosette']),
  division: z.enum(['simple', 'trifoliate', 'pinnate', 'bipinnate', 'palmate']),
  outline: z.enum([
    'linear',
    'lanceolate',
    'oblanceolate',
    'oblong',
    'elliptic',
    'ovate',
    'obovate',
    'orbicular',
    'cordate',
    'deltoid',
    'palmate',
    'fan',
    'saddle',
    'sword',
    'scale',
  ]),
  base: z.enum([
    'attenuate',
    'cuneate',
    'obtuse',
    'rounded',
    'truncate',
    'subcordate',
    'cordate',
    'auriculate',
  ]),
  apex: z.enum(['acuminate', 'cuspidate', 'acute', 'obtuse', 'rounded', 'notched']),
  margin: z.enum(['entire', 'sinuate', 'crenate', 'serrulate', 'serrate', 'biserrate', 'dentate', 'spinose']),
  lobing: z.enum(['none', 'pinnate', 'palmate']),
  /** `straight` secondaries end at the margin, `looped` ones join inside it, `arcuate` ones sweep to the apex. */
  venation: z.enum(['straight', 'looped', 'arcuate', 'palmate', 'parallel', 'fan', 'obscure']),
  underside: z.enum(['green', 'glaucous', 'grey', 'white', 'rusty']),
  undersideHair: z.enum(['none', 'axilTufts', 'veins', 'downy', 'silky', 'felted', 'scaly']),
  gloss: z.enum(['matt', 'satin', 'glossy']),
  texture: z.enum(['smooth', 'leathery', 'rough', 'soft']),
  evergreen: z.boolean(),
  /** Thorns or spines on the twigs, not on the leaf margin. */
  thorns: z.boolean(),
};

export const leafTraitsSchema = z.strictObject({
  ...characters,
  /** Further states of each character that the species commonly shows, beside the typical one. */
  otherForms: z
    .strictObject({
      arrangement: characters.arrangement.array(),
      division: characters.division.array(),
      outline: characters.outline.array(),
      base: characters.base.array(),
      apex: characters.apex.array(),
      margin: characters.margin.array(),
      lobing: characters.lobing.array(),
      venation: characters.venation.array(),
      underside: characters.underside.array(),
      undersideHair: characters.undersideHair.array(),
      gloss: characters.gloss.array(),
      texture: characters.texture.array(),
      evergreen: characters.evergreen.array(),
      thorns: characters.thorns.array(),
    })
    .partial(),
  /** Length without the petiole; for a compound leaf, of the whole leaf. */
  lengthMm: rangeSchema,
  /** Width over midrib length, of the blade or of one leaflet. */
  widthRatio: z.number().positive(),
  /** Position of the greatest width along the midrib, from 0 (base) to 1 (apex). */
  widestAt: z.number().min(0).max(1),
  /** Inequality of the two halves of the base: `strong` in elms. */
  baseAsymmetry: z.enum(['none', 'slight', 'strong']),
  relief: z.enum(['flat', 'quilted', 'pleated', 'wrinkled']),
  /** The margin ripples out of the plane of the blade. */
  undulate: z.boolean(),
  /** The hairs beneath are rust-coloured, not white. */
  rustyHair: z.boolean(),
  /** The margin is fringed with hairs. */
  ciliate: z.literal(true).optional(),
  teeth: z
    .strictObject({
      countPerSide: z.int().positive(),
      depthMm: z.number().positive(),
      bristleTipped: z.literal(true).optional(),
      /** Fraction of the margin, from the base, that has no teeth, where that is a field mark. */
      entireFraction: z.number().min(0).max(1).optional(),
    })
    .optional(),
  lobes: z
    .strictObject({
      count: rangeSchema,
      tip: z.enum(['rounded', 'pointed', 'bristle']),
      depth: z.enum(['shallow', 'medium', 'deep']),
    })
    .optional(),
  leaflets: z
    .strictObject({
      count: rangeSchema,
      lengthMm: rangeSchema,
      stalkMm: z.number().nonnegative(),
      angleDegrees: z.number().positive(),
      /** Size of the terminal leaflet beside the lateral ones. */
      terminal: z.enum(['absent', 'equal', 'larger']),
    })
    .optional(),
  veins: z.strictObject({
    pairCount: z.int().nonnegative(),
    angleDegrees: z.number().nonnegative(),
    /** Pairs of strong veins that leave the very base of the midrib. */
    basalPairCount: z.int().nonnegative(),
  }),
  petiole: z.strictObject({
    lengthMm: rangeSchema,
    color: hexColorSchema,
    flattened: z.boolean(),
    glands: z.boolean(),
    /** Leafy stipules that persist through summer. */
    stipules: z.boolean(),
    milkySap: z.boolean(),
  }),
  /** Smell of a crushed leaf. */
  scent: z.enum(['none', 'aromatic', 'almond', 'unpleasant']),
  colors: z.strictObject({
    upper: hexColorSchema,
    underside: hexColorSchema,
    autumn: hexColorSchema.optional(),
  }),
});

export type LeafTraits = z.infer<typeof leafTraitsSchema>;
