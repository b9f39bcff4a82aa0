import type { LocatedFind } from '@leafmark/domain/finds';
import type { Coordinates } from '@leafmark/domain/location';
import { computeZoom, isStreetScale, toTappedPosition, type Bounds } from '@leafmark/domain/map';
import { createContext, use, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { PROVIDER_GOOGLE, type LatLng, type Point, type Region } from 'react-native-maps';
import { PIN_IMAGES } from '../../assets/map/markerImages';
import { getMarkerImage } from './getMarkerImage';
import { getMarkerLabel } from './getMarkerLabel';
import { OrderedMarker, OrderedMarkerList, OrderedMarkersProvider } from './OrderedMarkers';
import { PinNames } from './PinNames';
import { toMapPin } from './toMapPin';
import type { FindMapProps } from './types';

const REGION_MARGIN_SCALE = 1.3;
const CLUSTER_RADIUS = 32;
const NO_POINTS = new Map<string, Point>();

/** Markers are images, because Android's New Architecture clips those drawn from views. */
function getMarkerProps(image: number) {
  // iOS loads `image` into a view that it does not redraw without `tracksViewChanges`. Android ignores `icon`.
  const imageProps = Platform.OS === 'ios' ? { icon: image } : { image };
  return { ...imageProps, anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };
}

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });
const toCoordinates = ({ latitude, longitude }: LatLng): Coordinates => ({ lat: latitude, lng: longitude });

function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(170, (north - south) * REGION_MARGIN_SCALE),
    longitudeDelta: Math.min(350, (east - west) * REGION_MARGIN_SCALE),
  };
}

/** New children rebuild the cluster index, so the active pin is a constant child that reads this context. */
const ActivePinContext = createContext<{ activePin?: Coordinates; movePin?: (latLng: LatLng) => void }>({});

function ActiveMarker() {
  const { activePin, movePin } = use(ActivePinContext);
  if (!activePin) return null;
  return (
    <OrderedMarker
      {...getMarkerProps(PIN_IMAGES.activePin)}
      testID="active-pin"
      coordinate={toLatLng(activePin)}
      zIndex={1}
      draggable={movePin !== undefined}
      onDragEnd={({ nativeEvent }) => movePin?.(nativeEvent.coordinate)}
    />
  );
}

interface FindMarkerProps {
  find: LocatedFind;
  /** The clustering library reads this prop. */
  coordinate: LatLng;
  onPress: FindMapProps['onFindsPress'];
}

function FindMarker({ find, coordinate, onPress }: FindMarkerProps) {
  return (
    <OrderedMarker
      {...getMarkerProps(PIN_IMAGES.pin)}
      accessibilityLabel={getMarkerLabel(toMapPin(find))}
      coordinate={coordinate}
      onPress={() => onPress?.([find])}
    />
  );
}

interface Cluster {
  id: number;
  geometry: { coordinates: [lng: number, lat: number] };
  properties: { point_count: number };
  onPress: () => void;
}

function renderCluster({ id, geometry, properties: { point_count: findCount }, onPress }: Cluster) {
  const [longitude, latitude] = geometry.coordinates;
  return (
    <OrderedMarker
      key={id}
      {...getMarkerProps(getMarkerImage(findCount))}
      accessibilityLabel={getMarkerLabel(undefined, findCount)}
      coordinate={{ latitude, longitude }}
      onPress={onPress}
    />
  );
}

export function GoogleMap({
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
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(bounds));
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(Dimensions.get('window').width);
  const [lngSpan, setLngSpan] = useState(initialRegion.longitudeDelta);
  const [namePoints, setNamePoints] = useState(NO_POINTS);
  const moveCount = useRef(0);

  const movePin =
    onActivePinMove &&
    ((latLng: LatLng) =>
      onActivePinMove(toTappedPosition(toCoordinates(latLng), computeZoom(lngSpan, width))));

  function hideNames(): void {
    moveCount.current += 1;
    setNamePoints(NO_POINTS);
  }

  /** `features` are the clusters and pins in view. */
  async function showNames(
    map: MapView,
    features: { properties: Partial<FindMarkerProps> }[],
  ): Promise<void> {
    const startMoveCount = moveCount.current;
    const entries = await Promise.all(
      features
        .flatMap(({ properties }) => properties.find ?? [])
        .map(async (find) => [find.id, await map.pointForCoordinate(toLatLng(find))] as const),
    );
    if (moveCount.current === startMoveCount) setNamePoints(new Map(entries));
  }

  function handleRegionChange({ longitudeDelta }: Region, _details?: unknown, features: unknown = []): void {
    setLngSpan(longitudeDelta);
    hideNames();
    if (mapRef.current && isStreetScale(computeZoom(longitudeDelta, width)))
      showNames(mapRef.current, features as Parameters<typeof showNames>[1]).catch(console.error);
  }

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toRegion(bounds));
  }, [bounds, isReady]);

  useImperativeHandle(ref, () => ({
    changeZoom: (levelCount) =>
      void mapRef.current
        ?.getCamera()
        .then(
          ({ zoom = 0 }) => mapRef.current?.animateCamera({ zoom: zoom + levelCount }, { duration: 200 }),
          console.error,
        ),
  }));

  const markers = useMemo(
    () => [
      // First, because the library renders new children once at the indexes of the previous pins.
      <OrderedMarkerList key="list" />,
      <ActiveMarker key="active" />,
      ...(finds ?? []).map((find) => (
        <FindMarker key={find.id} find={find} coordinate={toLatLng(find)} onPress={onFindsPress} />
      )),
    ],
    [finds, onFindsPress],
  );

  return (
    <ActivePinContext value={{ activePin, movePin }}>
      <OrderedMarkersProvider>
        <ClusteredMapView
          testID="google-map"
          provider={PROVIDER_GOOGLE}
          // The library's types misdescribe both callbacks: they receive the map itself, and GeoJSON features.
          mapRef={(map) => void (mapRef.current = map as unknown as MapView)}
          onClusterPress={(_cluster, leaves) =>
            onFindsPress?.(
              (leaves as unknown as { properties: FindMarkerProps }[]).map(
                ({ properties }) => properties.find,
              ),
            )
          }
          initialRegion={initialRegion}
          // Android throws if padding is set before the map exists.
          mapPadding={isReady && insets ? { ...insets, left: 0, right: 0 } : undefined}
          onMapReady={() => setIsReady(true)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onRegionChangeStart={hideNames}
          onRegionChangeComplete={handleRegionChange}
          onPress={({ nativeEvent }) => {
            if (nativeEvent.action !== 'marker-press') movePin?.(nativeEvent.coordinate);
          }}
          // A tap on a label, such as a park's name, does not reach `onPress`.
          onPoiClick={({ nativeEvent }) => movePin?.(nativeEvent.coordinate)}
          radius={CLUSTER_RADIUS}
          renderCluster={renderCluster}
          preserveClusterPressBehavior
          spiralEnabled={false}
          animationEnabled={false}
          // The default follows the system's dark mode, which the app does not.
          userInterfaceStyle="light"
          showsUserLocation={userPosition !== undefined}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          rotateEnabled={false}
          pitchEnabled={false}
          scrollEnabled={!isStatic}
          zoomEnabled={!isStatic}
          style={StyleSheet.absoluteFill}
        >
          {markers}
        </ClusteredMapView>
      </OrderedMarkersProvider>
      {finds && namePoints.size > 0 && <PinNames finds={finds} points={namePoints} />}
    </ActivePinContext>
  );
}
