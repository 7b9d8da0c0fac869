import type { GeoPoint } from '@/lib/api/generated';
import type { MapRegion } from '@/lib/device/map-view';

const EARTH_MEAN_RADIUS_METERS = 6_371_009;
const MIN_REGION_SPAN_DEGREES = 0.02;
// Leaves a margin for the pins and their labels.
const REGION_SPAN_FACTOR = 1.8;
const WORLD_REGION = { latitude: 30, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Return the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: GeoPoint, to: GeoPoint): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // For antipodal points, rounding can exceed the domain of asin.
  return 2 * EARTH_MEAN_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function getCenterAndSpan(values: number[]): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return [(min + max) / 2, Math.max((max - min) * REGION_SPAN_FACTOR, MIN_REGION_SPAN_DEGREES)];
}

export function getEnclosingRegion(points: GeoPoint[]): MapRegion {
  if (points.length === 0) return WORLD_REGION;
  const [latitude, latitudeDelta] = getCenterAndSpan(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = getCenterAndSpan(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
