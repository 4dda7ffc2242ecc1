import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { LazyOutlineMap } from './LazyOutlineMap';
import { PlatformMap } from './PlatformMap';
import type { StoreMapProps } from './StoreMapProps';

function GoogleMap(props: StoreMapProps): ReactElement {
  const { scheme } = useTheme();
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {/* Android reads the color scheme only when it creates the map. */}
      {layout && <PlatformMap key={scheme} {...props} layout={layout} />}
    </View>
  );
}

/** Google Maps requires an API key in the manifest, so a build without one draws the outline map. */
export function StoreMap(props: StoreMapProps): ReactElement {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey ? (
    <GoogleMap {...props} />
  ) : (
    <LazyOutlineMap {...props} />
  );
}
