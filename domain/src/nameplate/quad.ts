import { sumBy } from 'es-toolkit';
import type { Point, Quad } from '../schemas/nameplate';

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Converts a position in fractions of the quad's width and height to the coordinates of its corners. */
export function interpolateQuad([topLeft, topRight, bottomRight, bottomLeft]: Quad, { x, y }: Point): Point {
  return interpolatePoint(
    interpolatePoint(topLeft, topRight, x),
    interpolatePoint(bottomLeft, bottomRight, x),
    y,
  );
}

export function createRectangle(left: number, top: number, right: number, bottom: number): Quad {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function mapQuad(quad: Quad, convertPoint: (point: Point) => Point): Quad {
  return quad.map(convertPoint) as Quad;
}

/** Returns the part of `quad` between two fractions of its width. */
export function sliceQuad(quad: Quad, start: number, end: number): Quad {
  return mapQuad(createRectangle(start, 0, end, 1), (point) => interpolateQuad(quad, point));
}

export function measureQuad([topLeft, topRight, , bottomLeft]: Quad): { width: number; height: number } {
  return {
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
  };
}

/** Returns the mean direction of the quads' top edges in radians, in which a long quad counts for more. */
export function measureDirection(quads: readonly Quad[]): number {
  return Math.atan2(
    sumBy(quads, ([topLeft, topRight]) => topRight.y - topLeft.y),
    sumBy(quads, ([topLeft, topRight]) => topRight.x - topLeft.x),
  );
}

export function rotatePoint({ x, y }: Point, radians: number): Point {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the bounds of `points` in a coordinate system whose x axis has the direction `radians`. */
export function measureBounds(points: readonly Point[], radians = 0): Bounds {
  const rotatedPoints = points.map((point) => rotatePoint(point, -radians));
  const xs = rotatedPoints.map(({ x }) => x);
  const ys = rotatedPoints.map(({ y }) => y);
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}
