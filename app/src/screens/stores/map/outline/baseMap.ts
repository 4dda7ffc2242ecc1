import type { Coordinates } from '@coilside/domain';
import { geoCircle, geoPath, type GeoProjection } from 'd3-geo';
import type { Area, Atlas } from './atlas';
import type { LabelRequest } from './labelLayout';
import { projectCoordinates, selectRoundDistance, type Size } from './viewport';

/** Below this scale a county is only a few points wide. */
const MIN_COUNTY_SCALE = 1400;
const MIN_COUNTY_LABEL_SCALE = 8000;
const MIN_LABELED_AREA = 2500;
const MILES_PER_DEGREE = 69.09;
const RING_MULTIPLES = [1, 2, 3, 4];
/** Offsets from an area's centroid, as fractions of its visible size, in order of preference. */
const LABEL_OFFSETS = [0, 0.18, -0.18, 0.34, -0.34].flatMap((y) => [0, 0.15, -0.15].map((x) => ({ x, y })));

export interface AreaShape {
  path: string;
  colorIndex: number;
}

export interface BaseMap {
  states: AreaShape[];
  counties: AreaShape[];
  labelRequests: LabelRequest[];
}

export interface DistanceRing {
  path: string;
  labelRequest: LabelRequest;
}

function isAreaVisible(
  { bounds: [[west, south], [east, north]] }: Area,
  projection: GeoProjection,
  size: Size,
): boolean {
  const topLeft = projectCoordinates(projection, { lat: north, lng: west });
  const bottomRight = projectCoordinates(projection, { lat: south, lng: east });
  return topLeft.x < size.width && topLeft.y < size.height && bottomRight.x > 0 && bottomRight.y > 0;
}

/** Projects the areas in view. `projection` must be clipped, so that a name is centered on the visible part. */
export function buildBaseMap(atlas: Atlas, projection: GeoProjection, size: Size): BaseMap {
  const path = geoPath(projection).digits(1);
  const selectVisible = (areas: Area[]): Area[] =>
    areas.filter((area) => isAreaVisible(area, projection, size));
  const buildShape = ({ geometry, colorIndex }: Area): AreaShape => ({
    path: path(geometry) ?? '',
    colorIndex,
  });

  function requestLabel({ name, geometry }: Area): LabelRequest {
    const [x, y] = path.centroid(geometry);
    const [[left, top], [right, bottom]] = path.bounds(geometry);
    return {
      kind: 'area',
      text: name.toUpperCase(),
      candidates: LABEL_OFFSETS.map((offset) => ({
        x: x + offset.x * (right - left),
        y: y + offset.y * (bottom - top),
      })),
    };
  }

  const states = selectVisible(atlas.states);
  const counties = projection.scale() >= MIN_COUNTY_SCALE ? selectVisible(atlas.counties) : [];
  const labeledAreas = projection.scale() >= MIN_COUNTY_LABEL_SCALE ? counties : states;
  return {
    states: states.map(buildShape),
    counties: counties.map(buildShape),
    labelRequests: labeledAreas
      .filter(({ geometry }) => path.area(geometry) >= MIN_LABELED_AREA)
      .map(requestLabel),
  };
}

/** Returns circles of round distances around `position`, at most `maxSpacing` points apart. */
export function buildDistanceRings(
  position: Coordinates,
  projection: GeoProjection,
  maxSpacing: number,
): DistanceRing[] {
  const step = selectRoundDistance(projection, projectCoordinates(projection, position), maxSpacing);
  return RING_MULTIPLES.map((multiple) => {
    const miles = step.miles * multiple;
    const circle = geoCircle()
      .center([position.lng, position.lat])
      .radius(miles / MILES_PER_DEGREE)
      .precision(3)();
    const vertices = circle.coordinates
      .flat()
      .map(([lng = 0, lat = 0]) => projectCoordinates(projection, { lat, lng }));
    return {
      path: geoPath(projection).digits(1)(circle) ?? '',
      labelRequest: {
        kind: 'ring',
        text: `${miles.toLocaleString('en-US')} mi`,
        // The northwest comes first, so that the labels of all rings line up where there is room.
        candidates: vertices.sort((left, right) => left.x + left.y / 2 - (right.x + right.y / 2)),
      },
    };
  });
}
