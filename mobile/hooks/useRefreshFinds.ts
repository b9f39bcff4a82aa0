import { describeError, refreshFinds, selectAccount } from '../store';
import { showToast } from './showToast';
import { useExclusiveAction } from './useExclusiveAction';
import { useAppDispatch, useAppSelector } from './useStore';

function showRefreshError(error: unknown): void {
  showToast('error', 'Couldn’t check for changes', describeError(error));
}

/** The props of a list that pulls other devices' changes. `onRefresh` is absent while signed out. */
export function useRefreshFinds() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector((state) => selectAccount(state) !== undefined);
  const { runAction, isRunning } = useExclusiveAction(showRefreshError);
  return {
    refreshing: isRunning,
    onRefresh: isSignedIn ? () => runAction(() => dispatch(refreshFinds())) : undefined,
  };
}
