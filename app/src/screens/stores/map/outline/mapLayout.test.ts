import { range } from 'es-toolkit';
import { createStore } from '../../../../../test/fixtures';
import { hasOverlap, isBoxInside, layoutLabels } from './labelLayout';
import { clusterStores, requestMarkerLabel } from './markerLayout';
import { createProjection, fitViewport, selectRoundDistance } from './viewport';

const STORES = range(40).map((index) =>
  createStore({
    id: String(index),
    name: `Store ${index}`,
    lat: 33 + 3 * Math.sin(index * 7),
    lng: -96 + 5 * Math.cos(index * 3),
  }),
);

test.each([
  { width: 360, height: 256 },
  { width: 800, height: 700 },
])('lays out 40 stores without overlap in %j', (size) => {
  const contentBox = { x: 40, y: 40, width: size.width - 80, height: size.height - 80 };
  const markers = clusterStores(STORES, '39', createProjection(fitViewport(STORES, contentBox)), size);
  const pinBoxes = markers.map(({ box }) => box);
  const labels = layoutLabels(markers.map(requestMarkerLabel), pinBoxes, size);
  const boxes = [...pinBoxes, ...labels.map(({ box }) => box)];

  expect(markers.flatMap(({ store, mergedStores }) => [store, ...mergedStores])).toHaveLength(40);
  expect(labels[0].text).toMatch(/^Store 39/);
  expect(boxes.filter((box) => !isBoxInside(box, size))).toEqual([]);
  expect(boxes.filter((box) => boxes.some((other) => other !== box && hasOverlap(box, other)))).toEqual([]);
});

test('sizes the scale bar for the latitude', () => {
  // One degree of longitude is 34.55 miles at 60 degrees north, and spans 345.5 points here.
  const points = [
    { lat: 60, lng: -150 },
    { lat: 60, lng: -149 },
  ];
  const viewport = fitViewport(points, { x: 0, y: 0, width: 345.5, height: 200 });
  const { miles, length } = selectRoundDistance(createProjection(viewport), { x: 0, y: 100 }, 90);
  expect(miles).toBe(5);
  expect(length).toBeCloseTo(50, 1);
});
