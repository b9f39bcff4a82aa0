import { z } from 'zod';
import { hexColorSchema } from './primitives.ts';

const lengthSchema = z.number().positive();
const fractionSchema = z.number().min(0).max(1);
const countSchema = z.number().int().positive();

/** Widths run round the stem and lengths along it. Counts are for the area of one plate. */
const stemSchema = z.strictObject({
  /** The overall look. The optional layers below give its measurements. */
  pattern: z.enum([
    'smooth',
    'fluted',
    'banded',
    'papery',
    'diamonds',
    'wrinkled',
    'patchwork',
    'interlacing',
    'furrowed',
    'spiral',
    'corky',
    'blocky',
    'plated',
    'scaly',
    'shaggy',
    'fibrous',
  ]),
  /** Of the illustrated stem. */
  stemDiameterMm: lengthSchema,
  color: hexColorSchema,
  mottleColor: hexColorSchema,
  /** Shown in fissures and under shed scales. */
  innerColor: hexColorSchema,
  gloss: fractionSchema.optional(),
  ridges: z
    .strictObject({
      spacingMm: lengthSchema,
      depthMm: lengthSchema,
      /** Distance between the points where a ridge meets its neighbour. */
      meshLengthMm: lengthSchema,
      /** Width of the ridge's top as a fraction of its base: 0 is a sharp crest. */
      flatness: fractionSchema,
      interlacing: fractionSchema,
      crossCrackSpacingMm: lengthSchema,
      /** Depth of the cross cracks as a fraction of `depthMm`. */
      crossCrackDepth: fractionSchema,
      spiralDeg: z.number().optional(),
    })
    .optional(),
  plates: z
    .strictObject({
      widthMm: lengthSchema,
      lengthMm: lengthSchema,
      depthMm: lengthSchema,
      fissureWidthMm: lengthSchema,
    })
    .optional(),
  /** Loose scales or strips that lift at one edge. `shed` is the fraction that show fresh color. */
  scales: z
    .strictObject({
      widthMm: lengthSchema,
      lengthMm: lengthSchema,
      liftMm: lengthSchema,
      cover: fractionSchema,
      shed: fractionSchema,
    })
    .optional(),
  /** Thin sheets that fall to show a patchwork; `colors` runs from the oldest scar to the freshest. */
  patches: z
    .strictObject({ widthMm: lengthSchema, lengthMm: lengthSchema, colors: z.array(hexColorSchema).min(1) })
    .optional(),
  /** Papery strips that roll back round the stem. */
  curls: z
    .strictObject({
      widthMm: lengthSchema,
      lengthMm: lengthSchema,
      count: countSchema,
      color: hexColorSchema,
    })
    .optional(),
  /** Shallow, wavy, vertical lines on smooth bark. */
  streaks: z.strictObject({ spacingMm: lengthSchema, color: hexColorSchema }).optional(),
  /** Rough lozenges where smooth bark has burst. */
  splits: z
    .strictObject({
      widthMm: lengthSchema,
      lengthMm: lengthSchema,
      count: countSchema,
      color: hexColorSchema,
    })
    .optional(),
  lenticels: z
    .strictObject({
      shape: z.enum(['dot', 'dash', 'band', 'diamond']),
      widthMm: lengthSchema,
      count: countSchema,
      color: hexColorSchema,
    })
    .optional(),
  wrinkles: z.strictObject({ spacingMm: lengthSchema, depthMm: lengthSchema }).optional(),
  fluteDepthMm: lengthSchema.optional(),
  /** Resin blisters or warts. */
  blisters: z.strictObject({ widthMm: lengthSchema, count: countSchema }).optional(),
  branchScarCount: countSchema.optional(),
  thornLengthMm: lengthSchema.optional(),
  lichen: fractionSchema,
  algae: fractionSchema,
});

export const barkTraitsSchema = stemSchema.extend({
  /** Bark that looks quite different on a young tree or high on the trunk. It is drawn at the same scale. */
  secondStem: stemSchema
    .omit({ stemDiameterMm: true })
    .extend({ stage: z.enum(['young', 'upper']) })
    .optional(),
});

export type BarkTraits = z.infer<typeof barkTraitsSchema>;
