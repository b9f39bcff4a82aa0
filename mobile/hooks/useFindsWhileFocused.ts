import type { FindFilter } from '@leafmark/domain/collection';
import type { Find } from '@leafmark/domain/finds';
import { useIsFocused } from '@react-navigation/native';
import { selectFilteredFinds, selectFinds } from '../store';
import { useAppSelector } from './useStore';

const ignoreChange = () => true;

function hasSameItems(first: readonly Find[], second: readonly Find[]): boolean {
  return (
    first === second ||
    (first.length === second.length && first.every((find, index) => find === second[index]))
  );
}

/** The Finds that match `filter`, newest first. A hidden screen keeps its last value, so that no save renders it. */
export function useFindsWhileFocused(filter?: FindFilter): readonly Find[] {
  return useAppSelector(
    (state) => (filter ? selectFilteredFinds(state, filter) : selectFinds(state)),
    useIsFocused() ? hasSameItems : ignoreChange,
  );
}
