import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTileset } from '../../hooks/useTileset';
import { toMapPin } from './toMapPin';
import type { FindMapProps, LeafletProps } from './types';

export function useLeafletProps({ finds, onFindsPress, ...props }: FindMapProps): LeafletProps {
  const { readTile } = useServices().mapTiles;
  const tileset = useTileset();
  const pins = useMemo(() => finds?.map(toMapPin) ?? [], [finds]);

  function onPinsPress(ids: string[]): void {
    const pressedIds = new Set(ids);
    onFindsPress?.(finds?.filter(({ id }) => pressedIds.has(id)) ?? []);
  }

  return { ...props, pins, onPinsPress, tileset, readTile };
}
