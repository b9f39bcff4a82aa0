import { getSpecies } from '@leafmark/domain/catalogue';
import type { Find } from '@leafmark/domain/finds';
import { StackActions, useNavigation } from '@react-navigation/native';
import { confirmSpecies, markUnidentified } from '../store';
import { showToast } from './showToast';
import { useExclusiveAction } from './useExclusiveAction';
import { useAppDispatch } from './useStore';

const KEY_ROUTE_NAME: keyof ReactNavigation.RootParamList = 'TreeKey';

/** Ends the identification of a Find from any screen that takes part in it, and shows the saved Find. */
export function useResolveFind(findId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAction } = useExclusiveAction();

  const getRoutes = () => navigation.getState()?.routes ?? [];
  const isForFind = ({ params }: { params?: object }) =>
    params && 'findId' in params && params.findId === findId;

  /** The key's species can also be confirmed from the guide or Compare, which it opens. */
  function inferMethod(): Find['identificationMethod'] {
    return getRoutes().some((route) => route.name === KEY_ROUTE_NAME && isForFind(route)) ? 'key' : undefined;
  }

  function openFindDetail(): void {
    const routes = getRoutes();
    const firstIndex = routes.findIndex(isForFind);
    const laterRouteCount = routes.length - 1 - firstIndex;
    if (laterRouteCount > 0) navigation.dispatch(StackActions.pop(laterRouteCount));
    // Replaces the remaining screen unless it is already the Find's detail.
    navigation.dispatch(StackActions.popTo('FindDetail', { findId }));
  }

  return {
    chooseSpecies: (speciesId: string, method = inferMethod()) =>
      runAction(async () => {
        await dispatch(confirmSpecies(findId, speciesId, method));
        openFindDetail();
        showToast('success', 'Saved to your collection', `Recorded as ${getSpecies(speciesId).commonName}.`);
      }),
    chooseOtherName: (otherName: string) =>
      runAction(async () => {
        await dispatch(markUnidentified(findId, otherName));
        openFindDetail();
        showToast('success', 'Saved to your collection', `Recorded as “${otherName.trim()}”.`);
      }),
    chooseNoMatch: () =>
      runAction(async () => {
        await dispatch(markUnidentified(findId));
        openFindDetail();
        showToast('success', 'Saved to your collection', 'You can choose its species at any time.');
      }),
  };
}
