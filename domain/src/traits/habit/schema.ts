import { z } from 'zod';
import { hexColorSchema } from '../primitives.ts';

const lengthSchema = z.number().positive();
const fractionSchema = z.number().min(0).max(1);
/** Upward component added to a unit direction: 1 turns a level branch up by 45°, and negative values droop. */
const tropismSchema = z.number().min(-10).max(10);

const treeFormSchema = z.strictObject({
  /** `forking` limbs divide towards foliage masses; `whorled` branches radiate from one stem, as in a spruce. */
  architecture: z.enum(['forking', 'whorled']),
  /** Of the illustrated tree, which is mature and grown in the open. */
  heightM: lengthSchema,
  spreadM: lengthSchema,
  trunk: z.strictObject({
    /** For several stems, the diameter of one stem with their total cross-section. */
    diameterM: lengthSchema,
    stemCount: z.int().positive(),
    /** Height of the lowest branch, as a fraction of `heightM`. */
    branchesFrom: fractionSchema,
    /** Height at which the stem is lost in the branches, as a fraction of `heightM`. */
    endsAt: fractionSchema,
    leanDeg: z.number().optional(),
    /** Replaces the color in the bark record. */
    color: hexColorSchema.optional(),
    /** Of the upper stem and the limbs, where they differ from the base. */
    upperColor: hexColorSchema.optional(),
    /** Epicormic shoots round the base. */
    sprouts: z.literal(true).optional(),
  }),
  crown: z.strictObject({
    /** Height of the lowest foliage, as a fraction of `heightM`. */
    startsAt: fractionSchema,
    /** Fraction of the crown's depth, from its base. */
    widestAt: fractionSchema,
    /** Superellipse exponent of the outline above `widestAt`: 1 is a cone, 2 a dome and 4 a flat top. */
    apexExponent: z.number().min(0.7).max(6),
    irregularity: fractionSchema,
  }),
  branches: z.strictObject({
    /** Between a branch and its parent. */
    angleDeg: z.number().min(5).max(130),
    baseTropism: tropismSchema,
    tipTropism: tropismSchema,
    tortuosity: fractionSchema,
    /** Count of the levels to which branches are confined. */
    tierCount: z.int().positive().optional(),
  }),
  twigs: z.strictObject({
    lengthM: lengthSchema,
    tropism: tropismSchema,
    /** 0 is few and stout, as in ash; 1 is many and fine, as in beech. */
    density: fractionSchema,
    /** Replaces the color in the twig record. */
    color: hexColorSchema.optional(),
  }),
  foliage: z.strictObject({
    /** How the leaves lie: at any angle, in level layers, along their twigs, or in a rosette on each limb. */
    posture: z.enum(['scattered', 'level', 'aligned', 'rosette']),
    /** Width of one foliage mass, or of the spray on a whorled branch, as a fraction of `spreadM`. */
    massWidth: fractionSchema,
    /** Height of a mass over its width. */
    massAspect: lengthSchema,
    density: fractionSchema,
    /** Replaces the color in the leaf record, for a crown in which the undersides show. */
    color: hexColorSchema.optional(),
  }),
  /** Flowers or fruit that show from a distance. */
  display: z
    .strictObject({
      organ: z.enum(['flower', 'fruit']),
      shape: z.enum(['round', 'flat', 'erect', 'pendent']),
      color: hexColorSchema,
      cover: fractionSchema,
    })
    .optional(),
});

export const habitTraitsSchema = treeFormSchema.extend({
  /** A common cultivated form, drawn beside the wild tree. */
  cultivar: treeFormSchema.extend({ name: z.string() }).optional(),
});

export type TreeForm = z.infer<typeof treeFormSchema>;
export type HabitTraits = z.infer<typeof habitTraitsSchema>;
