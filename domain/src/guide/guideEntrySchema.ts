import { z } from 'zod';
import type { SpeciesPart } from '../catalogue/index.ts';

const proseSchema = z.string().regex(/^[A-Z].*\.$/);
const monthsSchema = z.array(z.int().min(1).max(12)).min(1);
const partSchema = z.enum([
  'leaf',
  'flower',
  'fruit',
  'needle',
  'cone',
  'petiole',
  'seed',
  'bark',
  'tree',
] satisfies SpeciesPart[]);

export const guideEntrySchema = z.strictObject({
  description: proseSchema,
  /** "How to be sure". The first mark is always visible on a leaf or needle spray. */
  fieldMarks: z.array(proseSchema).min(2).max(3),
  /** One note for each part in getSpeciesParts(species). `petiole` covers leaf stalk, bud and twig. */
  partNotes: z.partialRecord(partSchema, proseSchema),
  /** Height of a large mature tree in the UK, not the record. */
  maxHeightM: z.number().positive(),
  /** Ascending, 1 = January. For conifers, the months when pollen is shed. */
  floweringMonths: monthsSchema,
  /** Ascending, 1 = January. The months when ripe fruit or cones are most evident. */
  fruitingMonths: monthsSchema,
  /** Ascending. The other months in which old, empty or unripe fruit is still conspicuous on the tree. */
  persistentFruitMonths: monthsSchema.optional(),
  /** What makes the tree easy to spot in particular months, and the plate that shows it. */
  seasonalFeatures: z
    .array(z.strictObject({ months: monthsSchema, part: partSchema, feature: proseSchema }))
    .optional(),
  /** How often a walker in the UK meets it, wild or planted. */
  abundance: z.enum(['common', 'frequent', 'occasional', 'rare']),
  /** Where the species grows in the UK. */
  habitat: proseSchema,
  origin: proseSchema,
  wildlife: proseSchema,
  /** Each `difference` names both trees, so it reads correctly from either species. */
  lookAlikes: z.array(z.strictObject({ speciesId: z.string(), difference: proseSchema })).min(1),
  warning: proseSchema.optional(),
});

export type GuideEntry = z.infer<typeof guideEntrySchema>;
