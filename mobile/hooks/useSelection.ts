import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** `selectedIds` is undefined outside selection mode, which Android's Back button also ends. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;
  const endSelection = useCallback(() => setSelectedIds(undefined), []);
  const toggleItem = useCallback(
    ({ id }: { id: string }) =>
      setSelectedIds((current) => {
        const next = new Set(current);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, endSelection]),
  );

  return { selectedIds, setSelectedIds, toggleItem, endSelection };
}
