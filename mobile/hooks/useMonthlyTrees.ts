import { getMonthlyTrees } from '@leafmark/domain/guide';
import dayjs from 'dayjs';
import { useFoundSpeciesIds } from './useFoundSpeciesIds';

export function useMonthlyTrees() {
  const today = dayjs();
  return { monthName: today.format('MMMM'), trees: getMonthlyTrees(today.month() + 1, useFoundSpeciesIds()) };
}
