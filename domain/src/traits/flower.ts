import { z } from 'zod';
import { hexColorSchema } from './primitives.ts';

const sizeMm = z.number().positive();
const count = z.int().positive();
/** Measured from the floret's axis: 0 is closed, 90 is flat and more is reflexed. */
const angleDeg = z.number().min(0).max(180);

const floretSchema = z.strictObject({
  form: z.enum(['radial', 'bilateral', 'pea', 'budlike', 'syconium']),
  /** The calyx tube, hypanthium or involucre, with its lobes. */
  calyx: z.strictObject({
    shape: z.enum(['cup', 'bell', 'ovoid']),
    lengthMm: sizeMm,
    widthMm: sizeMm,
    color: hexColorSchema,
    lobes: z.strictObject({ count, lengthMm: sizeMm, angleDeg }).optional(),
    surface: z.enum(['downy', 'bristly']).optional(),
  }),
  corollaTube: z
    .strictObject({
      shape: z.enum(['cylinder', 'urn', 'funnel']),
      lengthMm: sizeMm,
      widthMm: sizeMm,
      color: hexColorSchema,
      /** Nectar guides in the throat. */
      guides: z.strictObject({ stripeColor: hexColorSchema, spotColor: hexColorSchema }).optional(),
    })
    .optional(),
  /** Petals, tepals or corolla lobes. */
  petals: z
    .strictObject({
      count,
      whorlCount: count.optional(),
      shape: z.enum(['round', 'obovate', 'notched', 'elliptic', 'strap', 'pointed', 'frilled']),
      lengthMm: sizeMm,
      widthMm: sizeMm,
      angleDeg,
      /** Turn from base to tip; positive is incurved. */
      curveDeg: z.number(),
      color: hexColorSchema,
      baseColor: hexColorSchema.optional(),
      reverseColor: hexColorSchema.optional(),
      /** Color of the basal blotch, in order of the floret's age. */
      blotchColors: z.array(hexColorSchema).min(1).optional(),
    })
    .optional(),
  discColor: hexColorSchema.optional(),
  stamens: z
    .strictObject({
      count,
      lengthMm: sizeMm,
      spreadDeg: angleDeg,
      filamentColor: hexColorSchema,
      antherColor: hexColorSchema,
      antherMm: sizeMm,
    })
    .optional(),
  pistil: z
    .strictObject({
      styleCount: count,
      lengthMm: sizeMm,
      color: hexColorSchema,
      stigma: z.enum(['capitate', 'thread', 'feathery', 'cone', 'ovule']),
      /** Diameter of an exposed ovary. */
      ovaryMm: sizeMm.optional(),
    })
    .optional(),
});

const inflorescenceFields = {
  sex: z.enum(['bisexual', 'male', 'female']),
  position: z.enum(['terminal', 'lateral']),
  /** Count of nodes that bear this inflorescence on a typical short spray. */
  nodeCount: count,
  posture: z.enum(['erect', 'spreading', 'arching', 'pendent']),
  peduncleMm: z.number().min(0),
  lengthMm: sizeMm,
  widthMm: sizeMm,
  stalkColor: hexColorSchema,
};

const catkinSchema = z.strictObject({
  type: z.literal('catkin'),
  ...inflorescenceFields,
  countPerNode: count,
  /**
   * scaly: overlapping bracts hide the florets. beaded: florets are spaced on a thread. brush: long
   * stamens. fringed: laciniate bracts over short stamens. pistillate: bare ovaries. leafy: recurved bracts.
   */
  structure: z.enum(['scaly', 'beaded', 'brush', 'fringed', 'pistillate', 'leafy']),
  /** Color of the bracts, or of the ovaries of a pistillate catkin. */
  color: hexColorSchema,
  bractTipColor: hexColorSchema,
  /** Color of the anthers or stigmas. */
  organColor: hexColorSchema,
  hairColor: hexColorSchema.optional(),
  stamensPerFloret: count.optional(),
});

const clusterSchema = z.strictObject({
  type: z.enum(['solitary', 'umbel', 'fascicle', 'head', 'raceme', 'corymb', 'cyme', 'panicle']),
  ...inflorescenceFields,
  pedicelMm: z.number().min(0),
  floretCount: count,
  /** Color of unopened florets, where some are usually present. */
  budColor: hexColorSchema.optional(),
  floret: floretSchema,
  /** Enlarged sterile florets around the rim. */
  marginalFloret: floretSchema.optional(),
  bracts: z
    .strictObject({ kind: z.enum(['scales', 'wing', 'petaloid']), lengthMm: sizeMm, color: hexColorSchema })
    .optional(),
});

export const flowerTraitsSchema = z.strictObject({
  sexuality: z.enum(['hermaphrodite', 'monoecious', 'dioecious', 'polygamous']),
  /** State of the leaves at flowering. */
  foliage: z.enum(['absent', 'unfolding', 'young', 'mature']),
  youngLeafColor: hexColorSchema.optional(),
  /** The most conspicuous comes first. */
  inflorescences: z
    .array(z.discriminatedUnion('type', [catkinSchema, clusterSchema]))
    .min(1)
    .max(2),
});

export type FlowerTraits = z.infer<typeof flowerTraitsSchema>;
export type CatkinTraits = z.infer<typeof catkinSchema>;
export type FlowerClusterTraits = z.infer<typeof clusterSchema>;
export type FloretTraits = z.infer<typeof floretSchema>;
