import { sortFinds, type FindFilter, type SortOrder } from '@leafmark/domain/collection';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { selectFilteredFinds, selectFindById, selectFinds, type RootState } from '../store';
import { useFindSearch } from './useFindSearch';
import { useFindsWhileFocused } from './useFindsWhileFocused';

/** Collection's search, filter and order. `onNewFind` must be stable. It runs on returning with a new Find. */
export function useCollectionView(onNewFind: () => void) {
  const store = useStore<RootState>();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<FindFilter>({});
  const [order, setOrder] = useState<SortOrder>('newest');
  const unsortedMatches = useFindSearch(useFindsWhileFocused(filter), query);
  // The list is behind the sheet in which the order is chosen.
  const listOrder = useDeferredValue(order);
  const matches = useMemo(() => sortFinds(unsortedMatches, listOrder), [unsortedMatches, listOrder]);

  // Neither the query nor the filter may hide a Find that was added while another screen was open.
  const stateAtBlur = useRef<RootState>(undefined);
  useFocusEffect(
    useCallback(() => {
      const [previous, state] = [stateAtBlur.current, store.getState()];
      const countNewFinds = (finds: readonly { id: string }[]) =>
        previous ? finds.filter(({ id }) => !selectFindById(previous, id)).length : 0;
      const newCount = countNewFinds(selectFinds(state));
      if (newCount > 0) {
        setQuery('');
        setFilter((current) =>
          countNewFinds(selectFilteredFinds(state, current)) < newCount ? {} : current,
        );
        onNewFind();
      }
      return () => {
        stateAtBlur.current = store.getState();
      };
    }, [store, onNewFind]),
  );

  return { query, setQuery, filter, setFilter, order, setOrder, matches };
}
