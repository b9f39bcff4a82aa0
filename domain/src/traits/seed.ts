import { z } from 'zod';
import { hexColorSchema } from './primitives.ts';

const sizeSchema = z.number().positive();

/** What a walker would call the seed: a true seed, a stone, a nut or a one-seeded dry fruit. */
export const seedTraitsSchema = z.strictObject({
  kind: z.enum(['seed', 'stone', 'nut', 'nutlet']),
  /** Sizes exclude any wing or plume. */
  lengthMm: sizeSchema,
  widthMm: sizeSchema,
  thicknessMm: sizeSchema,
  outline: z.enum([
    'elliptic',
    'oblong',
    'ovate',
    'obovate',
    'teardrop',
    'fusiform',
    'reniform',
    'cordate',
    'clavate',
  ]),
  section: z.enum(['elliptic', 'keeled', 'planoConvex', 'trigonous']),
  sculpture: z.enum([
    'smooth',
    'granular',
    'striate',
    'marbled',
    'rugose',
    'pitted',
    'ribbed',
    'ridged',
    'obliquelyRidged',
    'mottled',
    'grooved',
    'crossWrinkled',
    'furrowed',
    'veined',
  ]),
  /** Number of ribs or grooves around the whole body. */
  ribCount: z.int().positive().optional(),
  finish: z.enum(['matt', 'satin', 'glossy', 'downy']),
  color: hexColorSchema,
  beakMm: sizeSchema.optional(),
  /** The attachment scar. `widthRatio` is its diameter as a fraction of the body's width. */
  hilum: z.strictObject({ widthRatio: z.number().positive().max(1), color: hexColorSchema }).optional(),
  /** Thickness of the wall around the kernel, where that is worth opening. */
  shellMm: sizeSchema.optional(),
  /** The seed's own wing. Sizes include the body. */
  wing: z
    .strictObject({
      form: z.enum(['paired', 'marginal', 'terminal', 'fringed', 'frilled']),
      lengthMm: sizeSchema,
      widthMm: sizeSchema,
      color: hexColorSchema,
    })
    .optional(),
  /** Colour of the dry samara or bract, where the seed falls with one. */
  dryFruitColor: hexColorSchema.optional(),
  plume: z
    .strictObject({
      form: z.enum(['cottony', 'bristly', 'apical']),
      lengthMm: sizeSchema,
      color: hexColorSchema,
    })
    .optional(),
  arilColor: hexColorSchema.optional(),
});

export type SeedTraits = z.infer<typeof seedTraitsSchema>;
