import { useEffect, useState } from 'react';
import { MapFrame } from './MapFrame';
import { SHARED_HELPERS } from './sharedHelpers';
import type { FindMapProps } from './types';
import { useLeafletProps } from './useLeafletProps';

let downloadedChunk: typeof import('./leaflet/LeafletView') | undefined;

/** Resolves to undefined if the download fails. */
async function loadChunk() {
  return (downloadedChunk ??= (await import('./leaflet/LeafletView').catch(console.error)) ?? undefined);
}

/** Downloads the map while there is still a connection. */
export function preloadMap(): void {
  void loadChunk();
}

export function FindMap(props: FindMapProps) {
  const leafletProps = useLeafletProps(props);
  const [chunk, setChunk] = useState(downloadedChunk);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    if (hasLoadFailed) return;
    void loadChunk().then((loadedChunk) => {
      setChunk(loadedChunk);
      setHasLoadFailed(!loadedChunk);
    });
  }, [hasLoadFailed]);

  return (
    <MapFrame
      errorText={hasLoadFailed ? 'The map hasn’t downloaded yet' : undefined}
      onRetry={props.isStatic ? undefined : () => setHasLoadFailed(false)}
    >
      {chunk && <chunk.LeafletView {...leafletProps} helpers={SHARED_HELPERS} />}
    </MapFrame>
  );
}
