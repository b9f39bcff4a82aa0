import type { Tileset } from '@leafmark/domain/api';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Describes the server's street map, once it is known to have one. */
export function useTileset(): Tileset | undefined {
  const { mapTiles, store } = useServices();
  const [tileset, setTileset] = useState<Tileset>();

  useEffect(() => {
    if (tileset) return undefined;
    const loadTileset = () => void mapTiles.getTileset().then((loaded) => loaded && setTileset(loaded));
    loadTileset();
    const subscriptions = [
      store.connectivity.onChange(loadTileset),
      store.connectivity.onForeground(loadTileset),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [mapTiles, store, tileset]);

  return tileset;
}
