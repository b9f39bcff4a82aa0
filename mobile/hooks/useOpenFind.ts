import { isReadyToReview, type Find } from '@leafmark/domain/finds';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens Results for a Find whose candidates await review, and Find detail for any other. */
export function useOpenFind(): (find: Find) => void {
  const navigation = useNavigation();
  return useCallback(
    (find) => {
      if (isReadyToReview(find)) navigation.navigate('Results', { findId: find.id });
      else navigation.navigate('FindDetail', { findId: find.id }, { pop: true });
    },
    [navigation],
  );
}
