import { z } from 'zod';
import { hexColorSchema } from './primitives.ts';

const sizeMm = z.number().positive();

const surfaceSchema = z.enum([
  'matt',
  'glossy',
  'sticky',
  'bloomed',
  'scurfy',
  'downy',
  'felted',
  'hairy',
  'furry',
  'velvety',
]);

const budShapeSchema = z.enum([
  'ovoid',
  'conical',
  'spindle',
  'globose',
  'club',
  'mitre',
  'duckbill',
  'beaked',
  'naked',
  'ragged',
  'spear',
]);

/** A one-year-old shoot in winter. */
const shootSchema = z.strictObject({
  diameterMm: sizeMm,
  internodeMm: sizeMm,
  color: hexColorSchema,
  /** Color of the side that faces the sun, where it differs. */
  sunColor: hexColorSchema.optional(),
  surface: surfaceSchema,
  hairColor: hexColorSchema.optional(),
  lenticels: z.enum(['none', 'sparse', 'dense', 'streaked', 'warty']),
  lenticelColor: hexColorSchema.optional(),
  /** Change of direction at each node. */
  zigzagDeg: z.number().min(0).max(45),
  section: z.enum(['round', 'angled', 'square']),
  features: z.array(
    z.enum([
      'corkyWings',
      'corkyLines',
      'spurs',
      'stipuleRings',
      'flattenedNodes',
      'chamberedPith',
      'spongyPith',
    ]),
  ),
  thorns: z
    .strictObject({
      kind: z.enum(['stem', 'spur', 'stipular', 'branched']),
      lengthMm: sizeMm,
      color: hexColorSchema,
    })
    .optional(),
});

/** Sizes are those of a lateral bud. */
const budSchema = z.strictObject({
  shape: budShapeSchema,
  lengthMm: sizeMm,
  widthMm: sizeMm,
  /** Count of visible scales. */
  scaleCount: z.int().min(0),
  color: hexColorSchema,
  marginColor: hexColorSchema,
  surface: surfaceSchema,
  hairColor: hexColorSchema.optional(),
  /** Angle from the shoot; near 0 is appressed. */
  divergenceDeg: z.number().min(0).max(90),
  incurved: z.literal(true).optional(),
  stalkMm: sizeMm.optional(),
  /** Length of the persistent thread-like stipules around the bud. */
  whiskerMm: sizeMm.optional(),
  /** What ends the shoot. "false" is a lateral bud beside the scar of the aborted tip. */
  terminal: z.enum(['single', 'false', 'paired', 'flanked', 'clustered', 'thorn']),
  terminalLengthMm: sizeMm,
  terminalShape: budShapeSchema.optional(),
  /** Globose flower buds, where they differ from the leaf buds. */
  flowerBuds: z.strictObject({ lengthMm: sizeMm, color: hexColorSchema }).optional(),
});

/** The petiole's length and color are leaf traits. */
const petioleSchema = z.strictObject({
  diameterMm: sizeMm,
  section: z.enum(['round', 'grooved', 'flattened']),
  base: z.enum(['plain', 'swollen', 'hollow', 'sheathing']),
  hairy: z.boolean(),
  /** Swollen where it meets the blade. */
  pulvinus: z.literal(true).optional(),

  glands: z.strictObject({ count: z.int().positive(), color: hexColorSchema }).optional(),
  stipules: z
    .strictObject({
      shape: z.enum(['linear', 'lanceolate', 'ovate', 'auricle', 'leafy', 'collar']),
      lengthMm: sizeMm,
      color: hexColorSchema,
    })
    .optional(),
});

export const twigTraitsSchema = z.strictObject({
  arrangement: z.enum(['spiral', 'twoRanked', 'opposite', 'whorled']),
  /** Hair on the shoot and petiole is a field mark. */
  diagnosticHair: z.literal(true).optional(),
  shoot: shootSchema,
  bud: budSchema,
  scar: z.strictObject({
    shape: z.enum(['band', 'crescent', 'shield', 'horseshoe', 'heart', 'round', 'ring']),
    /** Count of vascular bundle traces. */
    traceCount: z.int().min(0),
  }),
  petiole: petioleSchema,
});

export type TwigTraits = z.infer<typeof twigTraitsSchema>;
