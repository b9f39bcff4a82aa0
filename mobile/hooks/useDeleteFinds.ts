import { useCallback } from 'react';
import { deleteFinds, describeError, StoreError, undoDeletion, type AppDispatch } from '../store';
import { showToast, showUndoToast } from './showToast';
import { useAppDispatch } from './useStore';

function offerUndo(dispatch: AppDispatch, findId: string, subject: string): void {
  showUndoToast(`Deleted ${subject}`, () => {
    dispatch(undoDeletion(findId)).catch((error: unknown) => {
      // The store reopens the undo window after a failed write.
      if (error instanceof StoreError && error.code === 'storageFailed') offerUndo(dispatch, findId, subject);
      showToast('error', 'That wasn’t restored', describeError(error));
    });
  });
}

/**
 * The returned function deletes Finds, offers to undo that, and resolves to whether they were deleted. `subject`
 * names them in the offer.
 */
export function useDeleteFinds(): (findIds: readonly string[], subject: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (findIds, subject) => {
      try {
        await dispatch(deleteFinds(findIds));
      } catch (error) {
        const title = findIds.length > 1 ? 'Some finds weren’t deleted' : 'That wasn’t deleted';
        showToast('error', title, describeError(error));
        return false;
      }
      if (findIds[0] !== undefined) offerUndo(dispatch, findIds[0], subject);
      return true;
    },
    [dispatch],
  );
}
