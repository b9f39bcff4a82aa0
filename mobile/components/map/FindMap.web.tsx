import type { LocatedFind } from '@leafmark/domain/finds';
import { getGridSquares } from '@leafmark/domain/grid';
import type { Coordinates } from '@leafmark/domain/location';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors, spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import type { LeafletMapController } from './leaflet/createLeafletMap';
import { getMarkerLabel } from './getMarkerLabel';
import type { FindMapProps } from './types';

/** Resolves to undefined if the download fails. */
const loadLeaflet = () => import('./leaflet/createLeafletMap').catch(console.error);

// Downloads the map while there is still a connection.
setTimeout(() => void loadLeaflet());

export function FindMap({
  bounds,
  insets,
  finds,
  onFindsPress,
  activePin,
  onActivePinMove,
  userPosition,
  isStatic = false,
  ref,
}: FindMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [controller, setController] = useState<LeafletMapController>();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const isEditable = onActivePinMove !== undefined;
  const handleFindsPress = useEffectEvent((pressedFinds: LocatedFind[]) => onFindsPress?.(pressedFinds));
  const handlePinMove = useEffectEvent((coordinates: Coordinates) => onActivePinMove?.(coordinates));
  const showBounds = useEffectEvent(() => controller?.showBounds(bounds, insets));

  useEffect(() => {
    if (hasLoadFailed) return undefined;
    const element = Object.assign(document.createElement('div'), {
      className: 'find-map',
      role: 'region',
      ariaLabel: 'Map',
    });
    containerRef.current?.append(element);
    let created: LeafletMapController | undefined;
    void loadLeaflet().then((leaflet) => {
      if (!element.parentNode) return;
      created = leaflet?.createLeafletMap(element, {
        isStatic,
        isEditable,
        onFindsPress: (pressedFinds) => handleFindsPress(pressedFinds),
        onActivePinMove: (coordinates) => handlePinMove(coordinates),
        getGridSquares,
        getMarkerLabel,
      });
      setController(created);
      setHasLoadFailed(!created);
    });
    return () => {
      element.remove();
      created?.destroy();
    };
  }, [hasLoadFailed, isStatic, isEditable]);

  useEffect(() => showBounds(), [controller, bounds]);
  useEffect(() => controller?.setFinds(finds), [controller, finds]);
  useEffect(() => controller?.setActivePin(activePin), [controller, activePin]);
  useEffect(() => controller?.setUserPosition(userPosition), [controller, userPosition]);
  useImperativeHandle(ref, () => ({ changeZoom: (levelCount) => controller?.changeZoom(levelCount) }));

  return (
    <View style={styles.map}>
      <div ref={containerRef} inert={isStatic} />
      {hasLoadFailed && <Text variant="label">The map hasn’t downloaded yet</Text>}
      {hasLoadFailed && !isStatic && (
        <Button label="Try again" compact onPress={() => setHasLoadFailed(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: mapColors.sea,
  },
});
