import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { shadows, spacing } from '@/constants/theme';
import { useActiveColorScheme } from '@/hooks/use-active-color-scheme';
import type { GeoPoint } from '@/lib/api/generated';
import type { MapMarker, MapView } from '@/lib/device/map-view';
import { getEnclosingRegion } from '@/lib/location/geometry';
import type { LocatedColleague } from '@/lib/location/positions';

import type { Fault } from './fault';
import { ColleaguePin, FaultPin } from './pins';

type ColleagueMapProps = {
  MapView: MapView;
  colleagues: LocatedColleague[];
  fault: Fault | undefined;
  onPress: (point: GeoPoint) => void;
};

export function ColleagueMap({ MapView, colleagues, fault, onPress }: ColleagueMapProps) {
  const { t } = useTranslation();
  const colorScheme = useActiveColorScheme();
  const markers: MapMarker[] = colleagues.map((colleague) => ({
    id: colleague.user.id,
    point: colleague.point,
    content: <ColleaguePin colleague={colleague} />,
  }));
  if (fault) markers.push({ id: 'fault', point: fault.point, content: <FaultPin /> });
  const enclosingRegion = getEnclosingRegion(markers.map((marker) => marker.point));

  const colleagueCount = colleagues.length;
  const [viewport, setViewport] = useState({ region: enclosingRegion, colleagueCount });
  const fitMarkers = () => setViewport({ region: enclosingRegion, colleagueCount });

  // An additional colleague moves the map. A position update must not undo the user's panning.
  if (colleagueCount > viewport.colleagueCount) fitMarkers();

  return (
    <View style={styles.container}>
      <MapView
        region={viewport.region}
        markers={markers}
        colorScheme={colorScheme}
        accessibilityLabel={t('teamMap.mapLabel')}
        onPress={onPress}
      />
      {markers.length > 0 && (
        <IconButton
          icon="crosshairs-gps"
          color="accent"
          fill="surface"
          accessibilityLabel={t('teamMap.showEveryone')}
          onPress={fitMarkers}
          style={styles.recenterButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  recenterButton: {
    ...shadows.floating,
    bottom: spacing.medium,
    position: 'absolute',
    right: spacing.medium,
  },
});
