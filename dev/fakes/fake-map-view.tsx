import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { GeoPoint } from '@/lib/api/generated';
import type { MapViewProps } from '@/lib/device/map-view';
import { toRadians } from '@/lib/location/geometry';

import { FakeMapBackground } from './fake-map-background';

const MARKER_BOX_SIZE = 160;

/** Draws `markers` in an equirectangular projection of `region`. It cannot pan or zoom. */
export function FakeMapView(props: MapViewProps) {
  const { region, markers, colorScheme, accessibilityLabel, onPress } = props;
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const longitudeScale = Math.cos(toRadians(region.latitude));
  const pixelsPerLatitude = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * longitudeScale),
  );
  const pixelsPerLongitude = pixelsPerLatitude * longitudeScale;

  function getMarkerOffset({ lat, lng }: GeoPoint) {
    return {
      left: (width - MARKER_BOX_SIZE) / 2 + (lng - region.longitude) * pixelsPerLongitude,
      top: (height - MARKER_BOX_SIZE) / 2 - (lat - region.latitude) * pixelsPerLatitude,
    };
  }

  function reportPress({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    onPress({
      lat: region.latitude - (locationY - height / 2) / pixelsPerLatitude,
      lng: region.longitude + (locationX - width / 2) / pixelsPerLongitude,
    });
  }

  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={reportPress}
      style={StyleSheet.absoluteFill}
    >
      <FakeMapBackground colorScheme={colorScheme} />
      {markers.map(({ id, point, content }) => (
        <View key={id} style={[styles.marker, getMarkerOffset(point)]}>
          {content}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    height: MARKER_BOX_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    width: MARKER_BOX_SIZE,
  },
});
