import type { ComponentType, ReactElement } from 'react';

import type { GeoPoint } from '@/lib/api/generated';

/** A centre and a span, in degrees. */
export type MapRegion = {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
};

/** `content` is centred on `point`. */
export type MapMarker = { id: string; point: GeoPoint; content: ReactElement };

export type MapViewProps = {
  /** The map moves to `region` whenever it is a new object. */
  region: MapRegion;
  markers: MapMarker[];
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onPress: (point: GeoPoint) => void;
};

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
