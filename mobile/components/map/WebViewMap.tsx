import { fromByteArray } from 'base64-js';
import { useImperativeHandle, useRef, useState } from 'react';
import LeafletPage, { type LeafletPageHandle } from './leaflet/LeafletPage';
import { MapFrame } from './MapFrame';
import type { FindMapProps } from './types';
import { useLeafletProps } from './useLeafletProps';

/** Mounted anew after `onCrash`, because Expo binds `pageRef` to the first WebView that receives it. */
function PageHost({ ref, onCrash, ...props }: FindMapProps & { onCrash: () => void }) {
  const { bounds, readTile, ...pageProps } = useLeafletProps(props);
  const pageRef = useRef<LeafletPageHandle>(null);
  const [view, setView] = useState({ bounds, revision: 0 });
  if (view.bounds !== bounds) setView({ bounds, revision: view.revision + 1 });

  // The handle has no methods until the page has loaded.
  useImperativeHandle(ref, () => ({ changeZoom: (levelCount) => pageRef.current?.changeZoom?.(levelCount) }));

  return (
    <LeafletPage
      {...pageProps}
      ref={pageRef}
      view={view}
      readTileBase64={(path, tilesetVersion) => readTile(path, tilesetVersion).then(fromByteArray)}
      dom={{
        scrollEnabled: false,
        contentInsetAdjustmentBehavior: 'never',
        // Android cannot reuse such a WebView. On iOS, Expo reloads the page.
        onRenderProcessGone: onCrash,
      }}
    />
  );
}

/** The Leaflet map on a phone. The app reads the tiles, since a `file://` page cannot call the server. */
export function WebViewMap(props: FindMapProps) {
  const [hasCrashed, setHasCrashed] = useState(false);
  return (
    <MapFrame
      errorText={hasCrashed ? 'The map has stopped' : undefined}
      onRetry={props.isStatic ? undefined : () => setHasCrashed(false)}
    >
      <PageHost {...props} onCrash={() => setHasCrashed(true)} />
    </MapFrame>
  );
}
