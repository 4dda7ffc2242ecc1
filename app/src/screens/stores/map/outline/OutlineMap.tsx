import { type ReactElement, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { MAP_COLORS, SPACE } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import { useLazyModule } from '../../../../features/query/useLazyModule';
import type { StoreMapProps } from '../StoreMapProps';
import { loadAtlas } from './atlas';
import { buildBaseMap, buildDistanceRings } from './baseMap';
import { createCenteredBox, hasOverlap, layoutLabels } from './labelLayout';
import { MapDrawing } from './MapDrawing';
import { LEGEND_HEIGHT, MapLegend } from './MapLegend';
import { MapPin } from './MapPin';
import { clusterStores, PIN_SIZE, requestMarkerLabel, type StoreMarker } from './markerLayout';
import { useViewport } from './useViewport';
import {
  type Box,
  createProjection,
  fitViewport,
  getBoxCenter,
  MAX_SCALE,
  projectCoordinates,
  selectRoundDistance,
  type Size,
  transformViewport,
} from './viewport';
import { ZOOM_BUTTONS_SIZE, ZoomButtons } from './ZoomButtons';

/** Keeps the strokes along clipped edges out of view. */
const CLIP_MARGIN = 4;
const MAX_SCALE_BAR_LENGTH = 90;
const MAX_RING_SPACING = 150;
const POSITION_DOT_SIZE = { width: 18, height: 18 };

/** Returns the part of the map in which a pin and its label clear the edges and the controls. */
function calculateContentBox({ width, height }: Size, bottomInset: number): Box {
  const margin = Math.max(SPACE.sm, Math.min(width, height) * 0.16 - SPACE.xxxl);
  const [x, y] = [margin + SPACE.xl, margin + PIN_SIZE.height];
  return {
    x,
    y,
    width: width - x - margin - ZOOM_BUTTONS_SIZE.width,
    height: height - y - margin - SPACE.md - LEGEND_HEIGHT - bottomInset,
  };
}

function MapContent({
  stores,
  highlightedStoreId,
  position,
  framedPoints,
  bottomInset,
  onSelectStore,
  size,
}: StoreMapProps & { size: Size }): ReactElement {
  // The outlines are a separate, large chunk: the pins do not wait for it.
  const atlas = useLazyModule('atlas', loadAtlas).data;
  const contentBox = useMemo(() => calculateContentBox(size, bottomInset), [size, bottomInset]);
  const { viewport, updateViewport, gestureProps } = useViewport(framedPoints, contentBox);
  const { width, height } = size;
  const center = getBoxCenter(contentBox);
  const projection = createProjection(viewport).clipExtent([
    [-CLIP_MARGIN, -CLIP_MARGIN],
    [width + CLIP_MARGIN, height + CLIP_MARGIN],
  ]);

  const baseMap = atlas && buildBaseMap(atlas, projection, size);
  const rings = position
    ? buildDistanceRings(position, projection, Math.min(height / 3, MAX_RING_SPACING))
    : [];
  const positionPoint = position && projectCoordinates(projection, position);
  const markers = clusterStores(stores, highlightedStoreId, projection, size).filter(({ box }) =>
    hasOverlap(box, { x: 0, y: 0, width, height }),
  );
  const labels = layoutLabels(
    [
      ...markers.map(requestMarkerLabel),
      ...(baseMap?.labelRequests ?? []),
      ...rings.map((ring) => ring.labelRequest),
    ],
    [
      ...markers.map(({ box }) => box),
      ...(positionPoint ? [createCenteredBox(positionPoint, POSITION_DOT_SIZE)] : []),
      { x: width - ZOOM_BUTTONS_SIZE.width, y: 0, ...ZOOM_BUTTONS_SIZE },
      { x: 0, y: height - bottomInset - LEGEND_HEIGHT, width, height },
    ],
    size,
  );

  function pressMarker({ store, mergedStores }: StoreMarker): void {
    const clusterViewport = fitViewport([store, ...mergedStores], contentBox, MAX_SCALE);
    if (mergedStores.length > 0 && viewport.scale < clusterViewport.scale)
      updateViewport(() => clusterViewport);
    else onSelectStore(store.id);
  }

  return (
    <>
      <View {...gestureProps} style={[styles.map, styles.gestureArea]}>
        <MapDrawing
          size={size}
          baseMap={baseMap}
          rings={rings}
          positionPoint={positionPoint}
          labels={labels}
        />
        {markers.map((marker) => (
          <MapPin
            key={marker.store.id}
            marker={marker}
            isHighlighted={marker.store.id === highlightedStoreId}
            onPress={() => pressMarker(marker)}
          />
        ))}
      </View>
      <MapLegend
        scaleBar={selectRoundDistance(projection, center, MAX_SCALE_BAR_LENGTH)}
        bottomInset={bottomInset}
      />
      <ZoomButtons
        scale={viewport.scale}
        onZoom={(factor) => updateViewport((current) => transformViewport(current, factor, center))}
      />
    </>
  );
}

/** A map drawn from bundled county and state outlines. It needs no tile service. */
export function OutlineMap(props: StoreMapProps): ReactElement {
  const { scheme } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label="Store map"
      style={[styles.map, { backgroundColor: MAP_COLORS[scheme].land }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // In a browser a covered screen measures 0, which must not reset the viewport.
        const isResized = layout.width !== size?.width || layout.height !== size.height;
        if (layout.width > 0 && isResized) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MapContent {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  gestureArea: Platform.select<object>({
    web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' },
    default: {},
  }),
});
