import type { Coordinates } from '@coilside/domain';
import type { Camera, Region } from 'react-native-maps';

const REGION_PADDING_RATIO = 1.5;
const MIN_REGION_DEGREES = 0.04;
/** At Google's zoom level 0, 360 degrees of longitude are 256 points wide. Each level doubles the width. */
const POINTS_PER_DEGREE = 256 / 360;

export function calculateRegion(points: readonly Coordinates[]): Region {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * REGION_PADDING_RATIO, MIN_REGION_DEGREES),
    longitudeDelta: Math.max((east - west) * REGION_PADDING_RATIO, MIN_REGION_DEGREES),
  };
}

/** Returns the Google Maps camera that fits `region` into `width` by `height` points. */
export function calculateCamera(region: Region, width: number, height: number): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // The Mercator projection stretches a degree of latitude by 1 / cos(latitude).
  const projectedLatitudeDelta = latitudeDelta / Math.cos((latitude * Math.PI) / 180);
  const scale = Math.min(width / longitudeDelta, height / projectedLatitudeDelta) / POINTS_PER_DEGREE;
  return { center: { latitude, longitude }, zoom: Math.log2(Math.max(scale, 1)), heading: 0, pitch: 0 };
}
