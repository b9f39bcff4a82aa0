import { positionRequestChanged } from '../store';
import { showToast } from './showToast';
import { useServices } from './useServices';
import { useShutterPosition } from './useShutterPosition';
import { useAppDispatch } from './useStore';

/** The returned function asks for permission if needed, and attaches the next fix to a Find. */
export function useCurrentPositionPin(): (findId: string) => Promise<void> {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const requestPosition = useShutterPosition();
  return async (findId) => {
    dispatch(positionRequestChanged({ findId, status: 'locating' }));
    if ((await location.permission.request()) === 'granted') return requestPosition()(findId);
    dispatch(positionRequestChanged({ findId, status: 'denied' }));
    showToast('error', 'Couldn’t get your position', 'The find is saved. You can place its pin yourself.');
  };
}
