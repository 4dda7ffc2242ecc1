import { calculateDistanceMiles, type Coordinates } from '@coilside/domain';
import { geoMercator, type GeoProjection } from 'd3-geo';
import { clamp } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

/** The scale and translation of a Mercator projection, in points. */
export interface Viewport extends Point {
  scale: number;
}

/** The contiguous states on a phone. */
export const MIN_SCALE = 250;
/** About 10 m per point. */
export const MAX_SCALE = 520_000;
/** About 40 miles, which keeps county lines in view around a single store. */
const MIN_FITTED_WIDTH_RADIANS = 0.012;
const UNIT_VIEWPORT: Viewport = { x: 0, y: 0, scale: 1 };

export function createProjection({ x, y, scale }: Viewport): GeoProjection {
  return geoMercator().scale(scale).translate([x, y]).precision(0);
}

export function projectCoordinates(projection: GeoProjection, { lat, lng }: Coordinates): Point {
  const [x, y] = projection([lng, lat]) ?? [NaN, NaN];
  return { x, y };
}

function invertPoint(projection: GeoProjection, { x, y }: Point): Coordinates {
  const [lng, lat] = projection.invert?.([x, y]) ?? [NaN, NaN];
  return { lat, lng };
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the viewport that centers `points` in `box`, as large as `maxScale` allows. */
export function fitViewport(
  points: readonly Coordinates[],
  box: Box,
  maxScale = box.width / MIN_FITTED_WIDTH_RADIANS,
): Viewport {
  const projection = createProjection(UNIT_VIEWPORT);
  const projectedPoints = points.map((point) => projectCoordinates(projection, point));
  const xValues = projectedPoints.map(({ x }) => x);
  const yValues = projectedPoints.map(({ y }) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  const extent = { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
  const fittedScale = Math.min(
    Math.max(box.width, 1) / extent.width,
    Math.max(box.height, 1) / extent.height,
  );
  const scale = clamp(fittedScale, MIN_SCALE, maxScale);
  const [boxCenter, extentCenter] = [getBoxCenter(box), getBoxCenter(extent)];
  return { x: boxCenter.x - extentCenter.x * scale, y: boxCenter.y - extentCenter.y * scale, scale };
}

/** Zooms by `factor`, and moves the location under `source` to `target`. */
export function transformViewport(
  viewport: Viewport,
  factor: number,
  source: Point,
  target = source,
): Viewport {
  const scale = clamp(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / viewport.scale;
  return {
    x: target.x + (viewport.x - source.x) * ratio,
    y: target.y + (viewport.y - source.y) * ratio,
    scale,
  };
}

/** Returns the largest round distance that spans at most `maxLength` points at `point`. */
export function selectRoundDistance(
  projection: GeoProjection,
  point: Point,
  maxLength: number,
): { miles: number; length: number } {
  const maxMiles = calculateDistanceMiles(
    invertPoint(projection, point),
    invertPoint(projection, { x: point.x + maxLength, y: point.y }),
  );
  const magnitude = 10 ** Math.floor(Math.log10(maxMiles));
  const miles = ([5, 2].find((step) => step * magnitude <= maxMiles) ?? 1) * magnitude;
  return { miles, length: (maxLength * miles) / maxMiles };
}
