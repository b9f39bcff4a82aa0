import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { selectFindById, type RootState } from '../store';
import { hideActionToast, showActionToast } from './showToast';
import { useDeleteFinds } from './useDeleteFinds';

/**
 * When Back leaves a new capture pending, says so and offers to discard it.
 * Returns a function that suppresses this, for a button that states the outcome itself.
 */
export function useKeptCaptureToast(findId: string, isNewCapture: boolean): () => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const deleteFinds = useDeleteFinds();
  const isSuppressedRef = useRef(false);

  useEffect(() => {
    // An offer about the previous photo would seem to be about this one.
    hideActionToast();
    return navigation.addListener('beforeRemove', () => {
      const find = selectFindById(store.getState(), findId);
      if (!isNewCapture || isSuppressedRef.current || find?.status !== 'pending') return;
      showActionToast({
        title: 'Kept for later',
        message: 'The photo is in your collection as a pending find.',
        actionLabel: 'Discard',
        onAction: () => void deleteFinds([findId], `“${find.label ?? 'Pending'}”`),
      });
    });
  }, [navigation, store, deleteFinds, findId, isNewCapture]);

  return () => void (isSuppressedRef.current = true);
}
