import type { Store } from '@coilside/domain';
import type { GeoProjection } from 'd3-geo';
import { partition } from 'es-toolkit';
import {
  createCenteredBox,
  estimateLabelSize,
  hasOverlap,
  isBoxInside,
  type LabelRequest,
  layoutLabels,
} from './labelLayout';
import { type Box, getBoxCenter, projectCoordinates, type Size } from './viewport';

export const PIN_SIZE = { width: 26, height: 33 };

export interface StoreMarker {
  /** The store at the pin's tip. */
  store: Store;
  /** The stores whose own pins would overlap this one. */
  mergedStores: Store[];
  box: Box;
}

/** A store merges into the first marker that its pin overlaps; `reservedBox` counts as part of the first. */
function mergePins(stores: readonly Store[], projection: GeoProjection, reservedBox?: Box): StoreMarker[] {
  const markers: StoreMarker[] = [];
  for (const store of stores) {
    const { x, y } = projectCoordinates(projection, store);
    const box = { x: x - PIN_SIZE.width / 2, y: y - PIN_SIZE.height, ...PIN_SIZE };
    const isReserved = reservedBox && hasOverlap(reservedBox, box);
    const cluster = isReserved ? markers[0] : markers.find((marker) => hasOverlap(marker.box, box));
    if (cluster) cluster.mergedStores.push(store);
    else markers.push({ store, mergedStores: [], box });
  }
  return markers;
}

/** Returns pins that do not overlap. The highlighted store comes first, and its label has room. */
export function clusterStores(
  stores: readonly Store[],
  highlightedStoreId: string | undefined,
  projection: GeoProjection,
  size: Size,
): StoreMarker[] {
  const orderedStores = partition(stores, ({ id }) => id === highlightedStoreId).flat();
  const markers = mergePins(orderedStores, projection);
  const highlightedMarker = markers.find(({ store }) => store.id === highlightedStoreId);
  if (!highlightedMarker || !isBoxInside(highlightedMarker.box, size)) return markers;
  const request = requestMarkerLabel(highlightedMarker);
  const pinBoxes = markers.map(({ box }) => box);
  if (layoutLabels([request], pinBoxes, size).length > 0) return markers;
  const { kind, candidates } = request;
  const maxLabelSize = estimateLabelSize(kind, `${highlightedMarker.store.name} +${stores.length}`);
  return mergePins(
    orderedStores,
    projection,
    candidates[0] && createCenteredBox(candidates[0], maxLabelSize),
  );
}

/** Requests the store's name below its pin, else beside or above it. */
export function requestMarkerLabel({ store, mergedStores, box }: StoreMarker): LabelRequest {
  const text = mergedStores.length > 0 ? `${store.name} +${mergedStores.length}` : store.name;
  const { width, height } = estimateLabelSize('store', text);
  const { x, y } = getBoxCenter(box);
  const [offsetX, offsetY] = [(box.width + width) / 2 + 1, (box.height + height) / 2 + 1];
  const pinHeadY = box.y + box.width / 2;
  return {
    kind: 'store',
    text,
    candidates: [
      { x, y: y + offsetY },
      { x: x + offsetX, y: pinHeadY },
      { x: x - offsetX, y: pinHeadY },
      { x, y: y - offsetY },
      { x: x + width / 3, y: y + offsetY },
      { x: x - width / 3, y: y + offsetY },
      // These two clear a position dot that touches the pin.
      { x: x + offsetX + box.width / 2, y: pinHeadY },
      { x: x - offsetX - box.width / 2, y: pinHeadY },
    ],
  };
}
