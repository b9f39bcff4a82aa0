import { getMonthlyTrees } from '@leafmark/domain/guide';
import { useFocusEffect } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useState } from 'react';
import { useFoundSpeciesIds } from './useFoundSpeciesIds';

export function useMonthlyTrees() {
  const [monthIndex, setMonthIndex] = useState(() => dayjs().month());
  // Guide stays mounted for as long as the app runs.
  useFocusEffect(useCallback(() => setMonthIndex(dayjs().month()), []));
  return {
    monthName: dayjs().month(monthIndex).format('MMMM'),
    trees: getMonthlyTrees(monthIndex + 1, useFoundSpeciesIds()),
  };
}
