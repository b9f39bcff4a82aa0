// Version 1 of device storage and of the backup kept a Find, its recognition and its sharing in one object.
import * as z from 'zod/mini';
import {
  findSchema,
  hasPosition,
  inferHistory,
  recognitionSchema,
  UNKNOWN_CHECKSUM,
  type Field,
  type Find,
} from '../finds/index.ts';
import { LOCATION_PRECISIONS } from '../location/index.ts';
import type { FindRecord } from './record.ts';

const version1FieldsSchema = z.object({
  candidates: recognitionSchema.shape.candidates,
  recognitionRetryCount: z.optional(z.int()),
  shared: z.boolean(),
  syncState: z.enum(['local', 'queued', 'synced', 'failed']),
  ownerId: z.optional(z.string()),
  photoRemoteKey: z.optional(z.string()),
  remotePrecision: z.optional(z.enum(LOCATION_PRECISIONS)),
});

const EDITABLE_FIELDS: Field[] = ['identification', 'position', 'label', 'notes'];

/** Version 1 did not record which fields were edited. A GPS fix never was. */
function listPossibleEdits(
  find: Find,
  { syncState, remotePrecision }: Pick<z.infer<typeof version1FieldsSchema>, 'syncState' | 'remotePrecision'>,
): Field[] {
  if (syncState === 'synced') return [];
  if (syncState === 'local')
    return (['label', 'notes'] as const).filter((field) => find[field] !== undefined);
  return EDITABLE_FIELDS.filter(
    (field) => field !== 'position' || find.positionSource === 'user' || !remotePrecision,
  );
}

/** Throws if `value` is not a version 1 Find. */
export function migrateVersion1Find(value: unknown, hasQueuedDeletion = false) {
  const find = inferHistory(findSchema.parse(value));
  const { candidates, recognitionRetryCount: retryCount, ...sharing } = version1FieldsSchema.parse(value);
  const { shared, ownerId, photoRemoteKey, remotePrecision } = sharing;

  // A withdrawn Find became `local` at once, with its unsent edits.
  const editedFields = listPossibleEdits(find, hasQueuedDeletion ? { syncState: 'queued' } : sharing);
  return {
    find,
    recognition: candidates.length > 0 || retryCount !== undefined ? { candidates, retryCount } : undefined,
    sync: {
      ownerId,
      shared,
      heldDoubts: shared && find.status !== 'identified' ? [] : undefined,
      confirmed: remotePrecision && {
        photoRemoteKey,
        locationPrecision: hasPosition(find) ? remotePrecision : undefined,
      },
      edits:
        editedFields.length > 0
          ? Object.fromEntries(editedFields.map((field) => [field, [UNKNOWN_CHECKSUM]]))
          : undefined,
    },
  } satisfies FindRecord;
}
