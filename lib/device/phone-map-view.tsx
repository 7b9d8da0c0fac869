import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import type { MapView, MapViewProps } from './map-view';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function GoogleMapView({
  region,
  markers,
  colorScheme,
  accessibilityLabel,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region);
  }, [isReady, region]);

  function reportPress({ latitude, longitude }: LatLng) {
    onPress({ lat: latitude, lng: longitude });
  }

  return (
    <NativeMapView
      // Android reads userInterfaceStyle only when it creates the view.
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      accessibilityLabel={accessibilityLabel}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') reportPress(nativeEvent.coordinate);
      }}
      style={StyleSheet.absoluteFill}
    >
      {markers.map(({ id, point, content }, index) => (
        <Marker
          key={id}
          coordinate={{ latitude: point.lat, longitude: point.lng }}
          anchor={CENTER_ANCHOR}
          zIndex={index}
        >
          {content}
        </Marker>
      ))}
    </NativeMapView>
  );
}

/** Undefined in a build without GOOGLE_MAPS_API_KEY, where mounting the native view would crash. */
export const PhoneMapView: MapView | undefined = Constants.expoConfig?.extra?.hasGoogleMapsKey
  ? GoogleMapView
  : undefined;
