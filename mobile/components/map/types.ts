import type { Tileset } from '@leafmark/domain/api';
import type { LocatedFind } from '@leafmark/domain/finds';
import type { Coordinates, Position } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import type { Ref } from 'react';
import type { MapTiles } from '../../services/mapTiles/types';

export interface FindMapHandle {
  changeZoom: (levelCount: number) => void;
}

/** The heights that floating controls cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** Shared by the Google and Leaflet maps. Each fills its parent. */
export interface FindMapProps {
  /** The map moves whenever this is a new object. */
  bounds: Bounds;
  insets?: MapInsets;
  finds?: readonly LocatedFind[];
  /** Receives one Find for a pin and several for a cluster. Must be stable, or every marker is rebuilt. */
  onFindsPress?: (finds: LocatedFind[]) => void;
  /** A larger pin that is never clustered. */
  activePin?: Coordinates;
  /** Lets the user drag `activePin`, or tap the map to place it. `accuracyM` follows from the zoom level. */
  onActivePinMove?: (position: Position) => void;
  /** The last move was the first click of a double-click, which zooms. Google's map never reports that click. */
  onActivePinMoveCancel?: () => void;
  userPosition?: Coordinates;
  /** A preview that takes no input. */
  isStatic?: boolean;
  ref?: Ref<FindMapHandle>;
}

/** What the map shows of a Find. */
export interface MapPin extends Coordinates {
  id: string;
  title: string;
  label?: string;
}

/** Holds no Finds, because on phones every value is serialized for a WebView. */
export interface LeafletProps extends Omit<FindMapProps, 'finds' | 'onFindsPress'> {
  pins: readonly MapPin[];
  onPinsPress: (ids: string[]) => void;
  tileset?: Tileset;
  readTile: MapTiles['readTile'];
}
