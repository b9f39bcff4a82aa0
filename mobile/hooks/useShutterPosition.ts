import { isApproximateFix, type Position } from '@leafmark/domain/location';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { attachPosition, positionRequestChanged, selectFindById, type RootState } from '../store';
import { showActionToast, showSaveError } from './showToast';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/**
 * The returned function requests a fix at the shutter. Its result attaches that to a Find whenever it arrives,
 * which under trees can take many seconds.
 */
export function useShutterPosition(): () => (findId: string) => void {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();

  /** Results reports a missing or approximate position itself, while it is on display. */
  function reportPoorFix(findId: string): void {
    const find = selectFindById(store.getState(), findId);
    const route = navigation.getParent()?.getState().routes.at(-1);
    const isOnResults =
      route?.name === 'Results' && route.params && 'findId' in route.params && route.params.findId === findId;
    if (!find || find.positionSource || isOnResults) return;
    showActionToast({
      title: find.lat === undefined ? 'Couldn’t find your position' : 'Your position is approximate',
      message: 'Place the tree on the map yourself.',
      actionLabel: 'Add a pin',
      onAction: () => navigation.navigate('FindDetail', { findId, isPlacingPin: true }, { pop: true }),
    });
  }

  async function attachFix(findId: string, pendingPosition: Promise<Position | undefined>): Promise<void> {
    dispatch(positionRequestChanged({ findId, status: 'locating' }));
    const access = await location.getAccess();
    if (access !== 'precise') dispatch(positionRequestChanged({ findId, status: access }));
    const position = await pendingPosition;
    if (position) await dispatch(attachPosition(findId, position)).catch(showSaveError);
    if (access === 'denied' || (access === 'approximate' && position)) return;
    dispatch(positionRequestChanged({ findId, status: 'ended' }));
    if (!position || isApproximateFix(position)) reportPoorFix(findId);
  }

  return () => {
    const pendingPosition = location.getCurrentPosition();
    return (findId) => void attachFix(findId, pendingPosition);
  };
}
