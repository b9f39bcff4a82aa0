import type { Find } from '@leafmark/domain/finds';
import { useIsFocused } from '@react-navigation/native';
import { selectFinds } from '../store';
import { useAppSelector } from './useStore';

const ignoreChange = () => true;

/** All Finds, newest first. A hidden screen keeps its last value, so that it does no work on each save. */
export function useFindsWhileFocused(): readonly Find[] {
  return useAppSelector(selectFinds, useIsFocused() ? Object.is : ignoreChange);
}
