import { useEffect, useState } from 'react';
import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAllData, describeError, selectAccount, selectOutstandingDeletions } from '../../store';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';

function describeDeletion(email: string | undefined): string {
  const local = 'This deletes every find, photo, score and setting on this device';
  return email === undefined
    ? `${local}. It can’t be undone.\n\nIf you have an account, sign in first to delete that too.`
    : `${local}, and your account (${email}) with everything you’ve shared. It can’t be undone.`;
}

function showDeletionError(error: unknown): void {
  showToast('error', 'Not everything was deleted', describeError(error));
}

export function DeleteAllButton() {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const { runAction, isRunning } = useExclusiveAction(showDeletionError);
  const [isConfirming, setIsConfirming] = useState(false);
  const [deletedUserId, setDeletedUserId] = useState<string>();
  const isAccountDeleted = useAppSelector(
    (state) =>
      deletedUserId !== undefined &&
      selectOutstandingDeletions(state).every((deletion) => deletion.account.userId !== deletedUserId),
  );

  useEffect(() => {
    if (isAccountDeleted) showToast('success', 'Your account and data are deleted');
  }, [isAccountDeleted, deletedUserId]);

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
          message={describeDeletion(account?.displayLabel)}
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
