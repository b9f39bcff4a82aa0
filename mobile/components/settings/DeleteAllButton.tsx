import { useEffect, useState } from 'react';
import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  deleteAllData,
  describeError,
  selectAccount,
  selectAccountDeletionStatus,
  selectExposure,
  selectHiddenFindCount,
} from '../../store';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';
import { formatFindCount } from '../find/labels';

function describeDeletion(email: string | undefined, hiddenFindCount: number, removalCount: number): string {
  const hiddenFinds = `${formatFindCount(hiddenFindCount)} of another account`;
  if (email === undefined) {
    return [
      `On this device: every find, photo, score and sharing setting is deleted${hiddenFindCount > 0 ? `, including ${hiddenFinds}` : ''}. It can’t be undone.`,
      'On the server: nothing is deleted, because you’re signed out. If you have an account, sign in first to delete it and what you’ve shared.',
      removalCount > 0 &&
        `You took back ${formatFindCount(removalCount)}, or changed the pin, and the server hasn’t heard. That sharing ends when you next sign in.`,
    ]
      .filter(Boolean)
      .join('\n\n');
  }
  return [
    `On this device: your finds, photos, scores and sharing settings are deleted, and you’re signed out.${hiddenFindCount > 0 ? ` That leaves ${hiddenFinds}.` : ''}`,
    `On the server: your account (${email}) is deleted with everything you’ve shared, as soon as there’s a connection. Your other devices keep their own copies.`,
    'It can’t be undone.',
  ].join('\n\n');
}

function showDeletionError(error: unknown): void {
  showToast('error', 'Not everything was deleted', describeError(error));
}

export function DeleteAllButton() {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const { runAction, isRunning } = useExclusiveAction(showDeletionError);
  const [isConfirming, setIsConfirming] = useState(false);
  const hiddenFindCount = useAppSelector(selectHiddenFindCount);
  const { withdrawalCount, outdatedPositionCount } = useAppSelector(selectExposure);
  const deletionStatus = useAppSelector(selectAccountDeletionStatus);
  const [deletedUserId, setDeletedUserId] = useState<string>();

  useEffect(() => {
    if (deletedUserId !== undefined && deletionStatus === 'confirmed')
      showToast('success', 'Your account and data are deleted');
  }, [deletionStatus, deletedUserId]);

  async function deleteData(): Promise<void> {
    // The sheet would cover the toast that reports a failure.
    await dispatch(deleteAllData()).finally(() => setIsConfirming(false));
    showToast('success', 'Deleted from this device');
    setDeletedUserId(account?.userId);
  }

  return (
    <>
      <Button
        label="Delete all my data"
        icon="trash-can-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all your data?"
          message={
            isRunning
              ? 'Deleting…'
              : describeDeletion(
                  account?.displayLabel,
                  hiddenFindCount,
                  withdrawalCount + outdatedPositionCount,
                )
          }
          confirmLabel="Delete everything"
          cancelLabel="Keep my data"
          loading={isRunning}
          onConfirm={() => runAction(deleteData)}
          // A deletion in progress cannot be cancelled.
          onCancel={() => setIsConfirming(isRunning)}
        />
      )}
    </>
  );
}
