import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

type MarkerPropsById = ReadonlyMap<string, MapMarkerProps>;

const NO_MARKERS: MarkerPropsById = new Map();
const MarkersContext = createContext(NO_MARKERS);
const SetMarkersContext = createContext<Dispatch<SetStateAction<MarkerPropsById>>>(() => undefined);

/**
 * Keeps markers in the order in which they appeared, which clustering does not. react-native-maps 1.27 supports
 * only appending and removing: on Android an insertion overwrites the entry at its index, so that marker can
 * never be removed, and on iOS a reordered marker loses its icon.
 */
export function OrderedMarkersProvider({ children }: { children: ReactNode }) {
  const [markers, setMarkers] = useState(NO_MARKERS);
  return (
    <SetMarkersContext value={setMarkers}>
      <MarkersContext value={markers}>{children}</MarkersContext>
    </SetMarkersContext>
  );
}

/** Declares a marker, which `OrderedMarkerList` renders. */
export function OrderedMarker(props: MapMarkerProps) {
  const id = useId();
  const setMarkers = use(SetMarkersContext);
  useLayoutEffect(() => setMarkers((markers) => new Map(markers).set(id, props)), [id, props, setMarkers]);
  useLayoutEffect(
    () => () => setMarkers((markers) => new Map([...markers].filter(([markerId]) => markerId !== id))),
    [id, setMarkers],
  );
  return null;
}

/** Must be the map's only child that renders a view. */
export function OrderedMarkerList() {
  return [...use(MarkersContext)].map(([id, props]) => <Marker key={id} {...props} />);
}
