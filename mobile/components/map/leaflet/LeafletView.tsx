import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { SharedHelpers } from '../sharedHelpers';
import type { LeafletProps } from '../types';
import { createLeafletMap, type LeafletMapController } from './createLeafletMap';

/** On web, the entry of a lazy chunk. */
export function LeafletView({ ref, ...props }: LeafletProps & { helpers: SharedHelpers }) {
  const { bounds, pins, tileset, activePin, userPosition, isStatic } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<LeafletMapController>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const element = Object.assign(document.createElement('div'), {
      className: 'find-map',
      role: 'region',
      ariaLabel: 'Map',
    });
    containerRef.current?.append(element);
    const controller = createLeafletMap(element, {
      isStatic: getProps().isStatic ?? false,
      isEditable: getProps().onActivePinMove !== undefined,
      helpers: getProps().helpers,
      readTile: (path, tilesetVersion) => getProps().readTile(path, tilesetVersion),
      onPinsPress: (ids) => getProps().onPinsPress(ids),
      onActivePinMove: (position) => getProps().onActivePinMove?.(position),
      onActivePinMoveCancel: () => getProps().onActivePinMoveCancel?.(),
    });
    controllerRef.current = controller;
    return () => {
      element.remove();
      controller.destroy();
    };
  }, []);

  useEffect(() => controllerRef.current?.showBounds(bounds, getProps().insets), [bounds]);
  useEffect(() => controllerRef.current?.setPins(pins), [pins]);
  useEffect(() => controllerRef.current?.setTileset(tileset), [tileset]);
  useEffect(() => controllerRef.current?.setActivePin(activePin), [activePin]);
  useEffect(() => controllerRef.current?.setUserPosition(userPosition), [userPosition]);
  useImperativeHandle(ref, () => ({
    changeZoom: (levelCount) => controllerRef.current?.changeZoom(levelCount),
  }));

  return <div ref={containerRef} inert={isStatic} />;
}
