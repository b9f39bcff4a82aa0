import { getSpecies } from '@leafmark/domain/catalogue';
import { StackActions, useNavigation } from '@react-navigation/native';
import { confirmSpecies, markUnidentified } from '../store';
import { showToast } from './showToast';
import { useExclusiveAction } from './useExclusiveAction';
import { useAppDispatch } from './useStore';

/** Ends the identification of a Find from any screen that takes part in it, and shows the saved Find. */
export function useResolveFind(findId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAction } = useExclusiveAction();

  function openFindDetail(): void {
    const routes = navigation.getState()?.routes ?? [];
    const firstIndex = routes.findIndex(
      ({ params }) => params && 'findId' in params && params.findId === findId,
    );
    const laterRouteCount = routes.length - 1 - firstIndex;
    if (laterRouteCount > 0) navigation.dispatch(StackActions.pop(laterRouteCount));
    // Replaces the remaining screen unless it is already the Find's detail.
    navigation.dispatch(StackActions.popTo('FindDetail', { findId }));
  }

  return {
    chooseSpecies: (speciesId: string) =>
      runAction(async () => {
        await dispatch(confirmSpecies(findId, speciesId));
        openFindDetail();
        showToast('success', 'Saved to your collection', `Recorded as ${getSpecies(speciesId).commonName}.`);
      }),
    chooseNoMatch: () =>
      runAction(async () => {
        await dispatch(markUnidentified(findId));
        openFindDetail();
        showToast('success', 'Saved to your collection', 'You can choose its species at any time.');
      }),
  };
}
