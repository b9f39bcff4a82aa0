import habit from '../../../data/traits/habit.json' with { type: 'json' };
import type { HabitTraits } from './schema.ts';

export type * from './schema.ts';

/** Separate from `getSpeciesTraits` because only the plates read it, so the app does not bundle its data. */
export function getHabitTraits(speciesId: string): HabitTraits {
  const traits = (habit as Record<string, HabitTraits>)[speciesId];
  if (!traits) throw new RangeError(`speciesId "${speciesId}" has no record in traits/habit.json`);
  return traits;
}
