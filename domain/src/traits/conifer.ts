import { z } from 'zod';
import { hexColorSchema, rangeSchema } from './primitives.ts';

const lengthSchema = z.number().positive();

const foliageSchema = z.strictObject({
  /** `pairs`, `threes` and `fives` are the sheathed bundles of pines. */
  arrangement: z.enum(['single', 'whorlsOfThree', 'pairs', 'threes', 'fives', 'rosettes', 'scales']),
  /** `slender` is the wiry needle of a pine or cedar; `awl` tapers from a broad base and curves inwards. */
  form: z.enum(['flat', 'fourSided', 'slender', 'awl', 'triangular', 'scale']),
  /** How the leaves stand round the shoot. */
  posture: z.enum(['twoRanked', 'partedBelow', 'upswept', 'radial', 'drooping', 'flatSprays', 'cords']),
  /** Needles and side shoots are in opposite pairs. */
  opposite: z.boolean().optional(),
  /** The last branchlets are broad to their tips, and grow mostly on the forward side of their shoot. */
  pectinate: z.boolean().optional(),
  lengthMm: rangeSchema,
  /** Long and short needles are mixed on one shoot. */
  mixedLengths: z.boolean().optional(),
  widthMm: lengthSchema,
  tip: z.enum(['notched', 'blunt', 'pointed', 'spiny']),
  attachment: z.enum(['peg', 'sucker', 'stalk', 'decurrent', 'jointed', 'sheath', 'spur']),
  underside: z.enum(['whiteBands', 'paleBands', 'whiteMarks', 'whiteLines', 'plain']),
  /** The upper surface also has whitish stomatal bands. */
  bandedAbove: z.boolean().optional(),
  texture: z.enum(['soft', 'firm', 'stiff']),
  colorName: z.enum(['darkGreen', 'brightGreen', 'blueGreen', 'greyGreen']),
  color: hexColorSchema,
  /** Of the crushed foliage. */
  scent: z.enum(['faint', 'resin', 'citrus', 'fruity', 'pineapple', 'parsley', 'aniseed', 'gin']),
  deciduous: z.boolean(),
  /** Angle between a leaf and its shoot; for scale leaves, between a branchlet and its parent. */
  divergenceDeg: z.number().min(0).max(90),
  /** Leaves, bundles, whorls or spurs on each centimetre of shoot. */
  nodesPerCm: lengthSchema,
  twisted: z.boolean().optional(),
});

const shootSchema = z.strictObject({
  color: hexColorSchema,
  diameterMm: lengthSchema,
  bud: z.strictObject({ color: hexColorSchema, lengthMm: lengthSchema, pointed: z.boolean() }).optional(),
});

const coneSchema = z.strictObject({
  /**
   * Scales are thin and overlapping (`imbricate`), thickened at the end (`umbonate`), shield-shaped (`peltate`)
   * or hinged at the base (`valvate`).
   */
  form: z.enum(['imbricate', 'umbonate', 'peltate', 'valvate', 'spiny', 'berry', 'aril']),
  shape: z.enum(['cylindrical', 'fusiform', 'barrel', 'ovoid', 'conical', 'globose']),
  carriage: z.enum(['erect', 'pendent', 'spreading']),
  lengthMm: rangeSchema,
  /** Of a closed cone of middling length. */
  widthMm: lengthSchema,
  stalkMm: z.number().nonnegative(),
  color: hexColorSchema,
  unripeColor: hexColorSchema,
  scaleCount: z.number().int().nonnegative(),
  scaleMargin: z.enum(['rounded', 'straight', 'rhombic', 'crinkled', 'reflexed']).optional(),
  /** The boss on the exposed face of each scale. */
  umbo: z.enum(['sunken', 'flat', 'raised', 'prickle', 'toothed', 'terminal']).optional(),
  /** Absent where the scales hide the bracts. */
  bract: z
    .strictObject({
      form: z.enum(['reflexed', 'threePronged', 'straight']),
      lengthMm: lengthSchema,
      color: hexColorSchema,
    })
    .optional(),
  hollowTop: z.boolean().optional(),
  oblique: z.boolean().optional(),
  curved: z.boolean().optional(),
  /** Breaks up on the tree and leaves its axis standing. */
  disintegrates: z.boolean().optional(),
});

const pollenConeSchema = z.strictObject({
  position: z.enum(['shootBase', 'axillary', 'terminal', 'spur', 'catkin']),
  lengthMm: lengthSchema,
  widthMm: lengthSchema,
  color: hexColorSchema,
});

const seedSchema = z.strictObject({
  shape: z.enum(['ovoid', 'wedge', 'flattened', 'angular']),
  lengthMm: lengthSchema,
  widthMm: lengthSchema,
  color: hexColorSchema,
  mottled: z.boolean().optional(),
  /** Measured overall, including the seed. */
  wing: z
    .strictObject({
      form: z.enum(['oblong', 'obovate', 'triangular', 'lateral']),
      lengthMm: lengthSchema,
      widthMm: lengthSchema,
      color: hexColorSchema,
    })
    .optional(),
});

export const coniferTraitsSchema = z.strictObject({
  foliage: foliageSchema,
  shoot: shootSchema,
  cone: coneSchema,
  pollenCone: pollenConeSchema,
  /** The seed cone at pollination. */
  youngCone: z.strictObject({ lengthMm: lengthSchema, widthMm: lengthSchema, color: hexColorSchema }),
  seed: seedSchema,
});

export type ConiferTraits = z.infer<typeof coniferTraitsSchema>;
