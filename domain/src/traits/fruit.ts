import { z } from 'zod';
import { hexColorSchema } from './primitives.ts';

const countSchema = z.int().positive();
const sizeSchema = z.number().positive();
const stalkLengthSchema = z.number().nonnegative();
const fractionSchema = z.number().min(0).max(1);

const clusterSchema = z.strictObject({
  /** A solitary fruit is a fascicle of one; a spike or catkin is a raceme with short pedicels. */
  form: z.enum(['fascicle', 'raceme', 'corymb', 'panicle']),
  fruitCount: countSchema,
  peduncleMm: stalkLengthSchema,
  rachisMm: stalkLengthSchema,
  /** In a corymb or panicle, the length of the longest branch. */
  pedicelMm: stalkLengthSchema,
  carriage: z.enum(['pendent', 'spreading', 'erect']),
  position: z.enum(['terminal', 'lateral']),
  countPerShoot: countSchema,
  stalkColor: hexColorSchema,
  stalkDiameterMm: sizeSchema,
});

/** Sizes and colours are those of one typical ripe fruit; for a maple, of one half of the pair. */
const commonSchema = z.strictObject({
  lengthMm: sizeSchema,
  widthMm: sizeSchema,
  color: hexColorSchema,
  /** The second colour of the same fruit: a sunny cheek, a wing's tint, or weathering. */
  flushColor: hexColorSchema,
  isDowny: z.boolean().optional(),
  cluster: clusterSchema,
});

const fleshySchema = commonSchema.extend({
  kind: z.enum(['berry', 'drupe', 'pome', 'fig', 'walnut', 'fleshySeed']),
  shape: z.enum(['ellipsoid', 'ovoid', 'obovoid', 'oblong', 'pyriform', 'turbinate']),
  skin: z.enum(['glossy', 'waxy', 'matt', 'pruinose', 'russet', 'striped', 'pimpled', 'warty', 'bristly']),
  apex: z.enum([
    'styleScar',
    'point',
    'calyxScar',
    'closedCalyx',
    'erectCalyx',
    'reflexedCalyx',
    'openCalyx',
  ]),
  /** A persistent calyx or swollen receptacle under the fruit. */
  hasBasalCup: z.boolean().optional(),
  hasSuture: z.boolean().optional(),
  /** Depth of the hollow around the stalk, as a fraction of the length. */
  cavityDepth: fractionSchema.optional(),
  ribCount: countSchema.optional(),
  lenticelColor: hexColorSchema.optional(),
  /** Present where one cluster holds fruit at several stages. */
  unripeColor: hexColorSchema.optional(),
  fleshColor: hexColorSchema,
  seedCount: countSchema,
});

export const fruitTraitsSchema = z.discriminatedUnion('kind', [
  fleshySchema,
  commonSchema.extend({
    kind: z.literal('pairedSamara'),
    /** Between the thickened backs of the two wings. */
    wingAngleDegrees: z.number().min(0).max(220),
    /** Positive when the tips curve toward each other. */
    wingCurveDegrees: z.number(),
    nutletColor: hexColorSchema,
  }),
  commonSchema.extend({
    kind: z.literal('samara'),
    wing: z.enum(['terminal', 'encircling', 'twisted']),
    /** Distance of the seed's centre from the base, as a fraction of the length. */
    seedPosition: fractionSchema,
    apex: z.enum(['acute', 'rounded', 'notched']),
  }),
  commonSchema.extend({
    kind: z.literal('acorn'),
    cupScales: z.enum(['appressed', 'knobbly', 'mossy']),
    /** Fraction of the nut's length inside the cup. */
    cupCoverage: fractionSchema,
    cupColor: hexColorSchema,
  }),
  commonSchema.extend({
    kind: z.enum(['conker', 'burr', 'mast']),
    spineCount: z.int().nonnegative(),
    spineLengthMm: sizeSchema,
    liningColor: hexColorSchema,
  }),
  commonSchema.extend({ kind: z.literal('hazelnut'), involucre: z.enum(['lobed', 'laciniate']) }),
  commonSchema.extend({
    kind: z.literal('birchCatkin'),
    scaleLobes: z.enum(['recurved', 'spreading', 'ascending', 'erect']),
  }),
  commonSchema.extend({
    kind: z.literal('downCapsule'),
    shape: z.enum(['ovoid', 'conical', 'beaked']),
    valveCount: countSchema,
    /** Absent where the catkin's scales fall before the fruit ripens. */
    scaleColor: hexColorSchema.optional(),
    hasBasalCup: z.boolean().optional(),
  }),
  commonSchema.extend({
    kind: z.literal('limeNut'),

    bractLengthMm: sizeSchema,
    bractWidthMm: sizeSchema,
    bractColor: hexColorSchema,
  }),
  commonSchema.extend({
    kind: z.literal('pod'),
    form: z.enum(['flat', 'constricted', 'twisted', 'cylindrical', 'curved']),
    seedCount: countSchema,
    liningColor: hexColorSchema,
  }),
  commonSchema.extend({
    kind: z.enum([
      'alderCone',
      'beakedCapsule',
      'bladderCapsule',
      'bractedNutlet',
      'follicleCone',
      'gumnut',
      'hornedCapsule',
      'lobedCapsule',
      'mulberry',
      'acheneBall',
      'capsuleBall',
      'samaraCone',
      'wingedNut',
    ]),
  }),
]);

export type FruitTraits = z.infer<typeof fruitTraitsSchema>;
