import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import { Image } from 'expo-image';
import { useImperativeHandle, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, mapColors, sizes, spacing } from '../../styles/tokens';
import { PIN_IMAGES } from '../../assets/map/markerImages';
import { Text } from '../base/Text';
import { getMarkerImage } from './getMarkerImage';
import { getMarkerLabel } from './getMarkerLabel';
import { createClusterQuery } from './outline/clusters';
import { ATTRIBUTION } from './outline/layers';
import { OutlineDrawing } from './outline/OutlineDrawing';
import {
  fitViewport,
  getViewportBounds,
  getZoomLevel,
  projectPoint,
  resizeViewport,
  transformViewport,
  unprojectPoint,
  type Size,
} from './outline/viewport';
import type { FindMapProps } from './types';

const NO_TRANSFORM = { x: 0, y: 0, scale: 1 };

/** During a gesture the drawing is only transformed. It is drawn again when the gesture ends. */
function useCamera(size: Size, bounds: Bounds) {
  const fitCamera = () => ({ size, bounds, viewport: fitViewport(size, bounds), ...NO_TRANSFORM });
  const [camera, setCamera] = useState(fitCamera);
  if (camera.bounds !== bounds) setCamera(fitCamera());
  else if (camera.size !== size)
    setCamera({ ...camera, size, viewport: resizeViewport(camera.viewport, size) });

  return {
    camera,
    addTransform: ({ x = 0, y = 0, scale = 1 }) =>
      setCamera((current) => ({
        ...current,
        x: current.x * scale + x,
        y: current.y * scale + y,
        scale: current.scale * scale,
      })),
    commitTransform: () =>
      setCamera((current) => ({
        ...current,
        ...NO_TRANSFORM,
        viewport: transformViewport(current.viewport, current.scale, current),
      })),
  };
}

function SizedOutlineMap({
  size,
  bounds,
  finds,
  onFindsPress,
  activePin,
  onActivePinMove,
  userPosition,
  ref,
}: FindMapProps & { size: Size }) {
  const { camera, addTransform, commitTransform } = useCamera(size, bounds);
  const { viewport } = camera;
  const queryClusters = useMemo(() => createClusterQuery(finds), [finds]);
  const clusters = useMemo(
    () => queryClusters(getViewportBounds(viewport), getZoomLevel(viewport)),
    [queryClusters, viewport],
  );

  useImperativeHandle(ref, () => ({
    changeZoom(levelCount) {
      addTransform({ scale: 2 ** levelCount });
      commitTransform();
    },
  }));

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX: x, changeY: y }) => addTransform({ x, y }))
        .onEnd(commitTransform),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange: scale }) => addTransform({ scale }))
        .onEnd(commitTransform),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .enabled(onActivePinMove !== undefined)
      .onStart((point) => onActivePinMove?.(unprojectPoint(viewport, point))),
  );

  function getMarkerStyle(coordinates: Coordinates) {
    const { x, y } = projectPoint(viewport, coordinates);
    return [styles.marker, { left: x - sizes.touchTarget / 2, top: y - sizes.touchTarget / 2 }];
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <View
          style={{ transform: [{ translateX: camera.x }, { translateY: camera.y }, { scale: camera.scale }] }}
        >
          <OutlineDrawing viewport={viewport} />
          {userPosition && (
            <View style={getMarkerStyle(userPosition)}>
              <View style={styles.userPosition} />
            </View>
          )}
          {clusters.map((cluster) => (
            <Pressable
              key={`${cluster.lat} ${cluster.lng}`}
              role="button"
              aria-label={getMarkerLabel(cluster.find, cluster.findCount)}
              onPress={() => onFindsPress?.(cluster.getFinds())}
              style={({ pressed }) => [getMarkerStyle(cluster), pressed && styles.pressed]}
            >
              <Image source={getMarkerImage(cluster.findCount)} style={StyleSheet.absoluteFill} />
            </Pressable>
          ))}
          {activePin && (
            <Image testID="active-pin" source={PIN_IMAGES.activePin} style={getMarkerStyle(activePin)} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

/** The bundled outline on a phone. It needs no key or connection. A tap, not a drag, moves the active pin. */
export function OutlineMap(props: FindMapProps) {
  const [size, setSize] = useState<Size>();
  return (
    <GestureHandlerRootView
      testID="outline-map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.map}
    >
      {size && size.width > 0 && size.height > 0 && <SizedOutlineMap {...props} size={size} />}
      {!props.isStatic && (
        <Text variant="caption" style={[styles.attribution, { bottom: props.insets?.bottom ?? spacing.xs }]}>
          {ATTRIBUTION}
        </Text>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: mapColors.sea },
  marker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  userPosition: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: mapColors.userPosition,
  },
  attribution: { position: 'absolute', left: spacing.md, fontSize: 10 },
});
