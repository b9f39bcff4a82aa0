import { isSpeciesId } from '@leafmark/domain/catalogue';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectFindCountsBySpecies } from '../store';
import { useAppSelector } from './useStore';

/** The guide's species that the user has found. The set is replaced only when its members change. */
export function useFoundSpeciesIds(): ReadonlySet<string> {
  const speciesIds = useAppSelector(
    (state) => [...selectFindCountsBySpecies(state).keys()].filter(isSpeciesId).sort(),
    shallowEqual,
  );
  return useMemo(() => new Set(speciesIds), [speciesIds]);
}
