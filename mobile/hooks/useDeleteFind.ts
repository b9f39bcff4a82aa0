import { useCallback } from 'react';
import { deleteFind, describeError, StoreError, undoDeletion, type AppDispatch } from '../store';
import { showToast, showUndoToast } from './showToast';
import { useAppDispatch } from './useStore';

function offerUndo(dispatch: AppDispatch, findId: string, name: string): void {
  showUndoToast(`Deleted “${name}”`, () => {
    dispatch(undoDeletion(findId)).catch((error: unknown) => {
      // The store reopens the undo window after a failed write.
      if (error instanceof StoreError && error.code === 'storageFailed') offerUndo(dispatch, findId, name);
      showToast('error', 'That wasn’t restored', describeError(error));
    });
  });
}

/** The returned function deletes a Find, offers to undo that, and resolves to whether it was deleted. */
export function useDeleteFind(): (findId: string, name: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (findId, name) => {
      try {
        await dispatch(deleteFind(findId));
      } catch (error) {
        showToast('error', 'That wasn’t deleted', describeError(error));
        return false;
      }
      offerUndo(dispatch, findId, name);
      return true;
    },
    [dispatch],
  );
}
