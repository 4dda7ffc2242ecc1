import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { LazyOutlineMap } from './LazyOutlineMap';
import { PlatformMap } from './PlatformMap';
import type { StoreMapProps } from './StoreMapProps';

/** Google Maps requires an API key in the manifest, so a build without one draws the outline map. */
export function StoreMap(props: StoreMapProps): ReactElement {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey ? (
    <PlatformMap {...props} />
  ) : (
    <LazyOutlineMap {...props} />
  );
}
