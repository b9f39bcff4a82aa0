import { timestampSchema, withdrawalReasonSchema } from '@leafmark/domain/api';
import * as z from 'zod';

// Not z.coerce, which reads an empty parameter as revision 0.
const revisionParameterSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'must be a non-negative integer')
  .transform(Number);

export const findParamsSchema = z.object({ id: z.guid() });

export const listFindsQuerySchema = z.object({
  since: revisionParameterSchema.optional(),
  cursor: z.guid().optional(),
});

export const savePhotoQuerySchema = z.object({ baseRevision: revisionParameterSchema.optional() });

export const withdrawFindQuerySchema = z
  .object({
    baseRevision: revisionParameterSchema.optional(),
    reason: z.optional(withdrawalReasonSchema),
    updatedAt: z.optional(timestampSchema),
  })
  .refine(
    ({ baseRevision, reason }) => (baseRevision === undefined) === (reason === undefined),
    'baseRevision and reason must be sent together',
  );
