import type { LocatedFind } from '@leafmark/domain/finds';
import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import type { Ref } from 'react';

export interface FindMapHandle {
  changeZoom: (levelCount: number) => void;
}

/** The heights that floating controls cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** Shared by the Google, outline and Leaflet maps. Each fills its parent. */
export interface FindMapProps {
  /** The map moves whenever this is a new object. */
  bounds: Bounds;
  insets?: MapInsets;
  finds?: readonly LocatedFind[];
  /** Receives one Find for a pin and several for a cluster. Must be stable, or every marker is rebuilt. */
  onFindsPress?: (finds: LocatedFind[]) => void;
  /** A larger pin that is never clustered. */
  activePin?: Coordinates;
  /** Lets the user drag `activePin`, or tap the map to place it. */
  onActivePinMove?: (coordinates: Coordinates) => void;
  userPosition?: Coordinates;
  /** A preview that takes no input. */
  isStatic?: boolean;
  ref?: Ref<FindMapHandle>;
}
