import { toTimestamp } from '@leafmark/domain/finds';
import { hasServerCopy } from '@leafmark/domain/sync';
import { createSelector } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { listFindIds, type RecordPredicate } from '../finds/findsSlice';
import type { FindsState } from '../finds/types';
import { defineDocument, updateDocument } from '../storage/document';
import type { StorageThunk } from '../storage/storageLock';

/** After a backup or a dismissal, the reminder returns when this many Finds have been added or edited. */
const REMINDER_FIND_COUNT = 10;

const backupReminderSchema = z.object({ dismissedAt: z.optional(z.string()) });
type BackupReminder = z.infer<typeof backupReminderSchema>;

export const backupReminderDocument = defineDocument<BackupReminder>({
  key: 'backupReminder',
  schema: backupReminderSchema,
  migrations: [],
  defaultValue: {},
});

export function dismissBackupReminder(): StorageThunk<unknown> {
  return (dispatch, _getState, { clock }) =>
    dispatch(updateDocument(backupReminderDocument, () => ({ dismissedAt: toTimestamp(clock.getTimeMs()) })));
}

const selectDismissedAt = (state: { backupReminder: BackupReminder }) =>
  state.backupReminder.dismissedAt ?? '';

/** One predicate for each `dismissedAt`, so that `listFindIds` rescans only what a save has changed. */
const selectBackupPredicate = createSelector(
  [selectDismissedAt],
  (dismissedAt): RecordPredicate =>
    (record) =>
      record.find && record.find.updatedAt > dismissedAt && !hasServerCopy(record),
);

/** Whether enough Finds exist only on this device to mention it. */
export const selectIsBackupDue = createSelector(
  [(state: FindsState) => state.finds, selectBackupPredicate, selectDismissedAt],
  (finds, needsBackup, dismissedAt) =>
    listFindIds(finds, needsBackup).length >= (dismissedAt ? REMINDER_FIND_COUNT : 1),
);
