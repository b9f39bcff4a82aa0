import type { Find } from '@leafmark/domain/finds';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectIsReadyToReview, type RootState } from '../store';

/** Opens Results for a Find whose candidates await review, and Find detail for any other. */
export function useOpenFind(): (find: Find) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  return useCallback(
    (find) => {
      if (selectIsReadyToReview(store.getState(), find.id))
        navigation.navigate('Results', { findId: find.id });
      else navigation.navigate('FindDetail', { findId: find.id }, { pop: true });
    },
    [navigation, store],
  );
}
