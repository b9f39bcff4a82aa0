import * as z from 'zod/mini';
import { MAX_NAME_LENGTH } from '../limits/index.ts';
import { LOCATION_PRECISIONS } from '../location/index.ts';
import { errorReplySchema } from './errors.ts';
import { createTextSchema, remoteFindSchema, revisionSchema } from './finds.ts';

export const withdrawalReasonSchema = z.enum(['deleted', 'unshared']);
export type WithdrawalReason = z.infer<typeof withdrawalReasonSchema>;

export const tombstoneSchema = z.object({
  id: z.guid(),
  revision: revisionSchema,
  reason: withdrawalReasonSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

const findChangeSchema = z.union([tombstoneSchema, remoteFindSchema]);
export type FindChange = z.infer<typeof findChangeSchema>;

export function isTombstone(change: FindChange): change is Tombstone {
  return 'reason' in change;
}

/** The body of a `revision_conflict`. `current` is null if the server has no record or tombstone. */
export const conflictReplySchema = z.extend(errorReplySchema, { current: z.nullable(findChangeSchema) });

export const accountSettingsSchema = z.object({
  /** Absent until the user chooses one. */
  locationPrecision: z.optional(z.enum(LOCATION_PRECISIONS)),
  /** The revision of the last choice of `locationPrecision`, or 0. */
  precisionRevision: revisionSchema,
  /** Present only if the user has opted to be named in the research export. */
  recorderName: z.optional(z.string()),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

/** The body of `PATCH /me`. An omitted field is unchanged. */
export const accountSettingsChangeSchema = z.object({
  locationPrecision: z.optional(z.enum(LOCATION_PRECISIONS)),
  /** The last `precisionRevision` that the client saw. `exact` is ignored if it is stale. */
  baseRevision: revisionSchema,
  /** Rounds the stored records even if `locationPrecision` is `exact`: the user chose 1 km in between. */
  roundExisting: z.optional(z.boolean()),
  recorderName: z.optional(z.nullable(createTextSchema(MAX_NAME_LENGTH))),
});
export type AccountSettingsChange = z.infer<typeof accountSettingsChangeSchema>;

/** The reply to `GET /finds?since=`. */
export const changePageSchema = z.object({
  /** In ascending order of revision. */
  changes: z.array(findChangeSchema),
  /** The `since` of the next request. On the last page it is the account's current revision. */
  revision: revisionSchema,
  hasMore: z.boolean(),
  settings: accountSettingsSchema,
});
export type ChangePage = z.infer<typeof changePageSchema>;
