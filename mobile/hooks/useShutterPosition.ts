import type { Find } from '@leafmark/domain/finds';
import { isApproximateFix, type Position } from '@leafmark/domain/location';
import { useNavigation } from '@react-navigation/native';
import { showActionToast, showSaveError } from './showToast';
import { useCoreLoader } from './useCore';
import { useCaptureServices } from './useServices';

/**
 * The returned function requests a fix at the shutter. Its result attaches that to a Find whenever it arrives,
 * which under trees can take many seconds.
 */
export function useShutterPosition(): () => (findId: string) => void {
  const { location } = useCaptureServices();
  const { waitForCore } = useCoreLoader();
  const navigation = useNavigation();

  /** Results reports a missing or approximate position itself, while it is on display. */
  function reportPoorFix(find: Find): void {
    const findId = find.id;
    const route = navigation.getParent()?.getState().routes.at(-1);
    const isOnResults =
      route?.name === 'Results' && route.params && 'findId' in route.params && route.params.findId === findId;
    if (find.positionSource || isOnResults) return;
    showActionToast({
      title: find.lat === undefined ? 'Couldn’t find your position' : 'Your position is approximate',
      message: 'Place the tree on the map yourself.',
      actionLabel: 'Add a pin',
      onAction: () => navigation.navigate('FindDetail', { findId, isPlacingPin: true }, { pop: true }),
    });
  }

  async function attachFix(findId: string, pendingPosition: Promise<Position | undefined>): Promise<void> {
    const { store, capture } = await waitForCore();
    const { attachPosition, positionRequestChanged, selectFindById } = capture;
    store.dispatch(positionRequestChanged({ findId, status: 'locating' }));
    const access = await location.getAccess();
    if (access !== 'precise') store.dispatch(positionRequestChanged({ findId, status: access }));
    const position = await pendingPosition;
    if (position) await store.dispatch(attachPosition(findId, position)).catch(showSaveError);
    if (access === 'denied' || (access === 'approximate' && position)) return;
    store.dispatch(positionRequestChanged({ findId, status: 'ended' }));
    const find = selectFindById(store.getState(), findId);
    if (find && (!position || isApproximateFix(position))) reportPoorFix(find);
  }

  return () => {
    const pendingPosition = location.getCurrentPosition();
    return (findId) => void attachFix(findId, pendingPosition);
  };
}
