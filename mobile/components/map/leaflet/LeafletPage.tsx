'use dom';

import type { Bounds } from '@leafmark/domain/map';
import { toByteArray } from 'base64-js';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useFonts } from 'expo-font';
import { useMemo, useRef, type RefObject } from 'react';
import { FONT_ASSETS } from '../../../styles/fontAssets';
import { SHARED_HELPERS } from '../sharedHelpers';
import type { FindMapHandle, LeafletProps } from '../types';
import { LeafletView } from './LeafletView';

export interface LeafletPageHandle extends DOMImperativeFactory {
  changeZoom: (levelCount: unknown) => void;
}

interface Props extends Omit<LeafletProps, 'bounds' | 'readTile' | 'ref'> {
  /** A new `revision` moves the map, even to equal `bounds`. */
  view: { bounds: Bounds; revision: number };
  readTileBase64: (path: string, tilesetVersion: number) => Promise<string>;
  ref: RefObject<LeafletPageHandle | null>;
  dom: DOMProps;
}

/** The bridge sends a new copy of every prop on each render. This keeps one copy while they are equal. */
function useStableValue<Value extends object>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}

export default function LeafletPage({
  view,
  pins,
  activePin,
  tileset,
  readTileBase64,
  ref,
  ...props
}: Props) {
  useFonts(FONT_ASSETS);
  const mapRef = useRef<FindMapHandle>(null);
  useDOMImperativeHandle(
    ref,
    () => ({ changeZoom: (levelCount) => mapRef.current?.changeZoom(levelCount as number) }),
    [],
  );
  const { bounds } = useStableValue(view);
  const pinProps = useStableValue({ pins });
  const activePinProps = useStableValue({ activePin });
  const tilesetProps = useStableValue({ tileset });

  return (
    <LeafletView
      {...props}
      {...pinProps}
      {...activePinProps}
      {...tilesetProps}
      ref={mapRef}
      bounds={bounds}
      readTile={(path, tilesetVersion) => readTileBase64(path, tilesetVersion).then(toByteArray)}
      helpers={SHARED_HELPERS}
    />
  );
}
