import { z } from 'zod';

export const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** [min, max] of a positive measurement. */
export const rangeSchema = z
  .tuple([z.number().nonnegative(), z.number().nonnegative()])
  .refine(([min, max]) => min <= max, 'min must not exceed max');
