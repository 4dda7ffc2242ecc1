// U.S. Census Bureau cartographic boundaries (2017, public domain), from Mike Bostock's us-atlas (ISC).
import { geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { chunk, delay } from 'es-toolkit';
import { feature, neighbors } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type NamedGeometries = GeometryCollection<{ name: string }>;

export interface Area {
  name: string;
  geometry: GeoPermissibleObjects;
  /** `[[west, south], [east, north]]` in degrees. */
  bounds: [[number, number], [number, number]];
  /** Differs from that of every adjacent area. */
  colorIndex: number;
}

export interface Atlas {
  counties: Area[];
  states: Area[];
}

type AtlasTopology = Topology<Record<keyof Atlas, NamedGeometries>>;

/** The FIPS codes of Alaska's boroughs, D.C., Louisiana's parishes, territories and independent cities. */
const COUNTY_EQUIVALENT_PATTERN = /^(02|11|22|[67]|\d\d(5[1-9]|[6-9]))/;

/** Decoding all 3,200 counties in one task would block taps for about a second on a slow phone. */
const AREAS_PER_TASK = 250;

/** Marks a county as one, because a store's city often has the same name. */
function formatAreaName(name: string, fipsCode: string): string {
  return fipsCode.length === 5 && !COUNTY_EQUIVALENT_PATTERN.test(fipsCode) ? `${name} Co.` : name;
}

async function listAreas(topology: AtlasTopology, collection: NamedGeometries): Promise<Area[]> {
  const planarPath = geoPath();
  const colorIndexes: number[] = [];
  for (const neighborIndexes of neighbors(collection.geometries)) {
    const usedIndexes = new Set(neighborIndexes.map((index) => colorIndexes[index]));
    let colorIndex = 0;
    while (usedIndexes.has(colorIndex)) colorIndex += 1;
    colorIndexes.push(colorIndex);
  }
  const areas: Area[] = [];
  for (const geometries of chunk(collection.geometries, AREAS_PER_TASK)) {
    await delay(0);
    for (const { id, properties, geometry } of feature(topology, { ...collection, geometries }).features) {
      areas.push({
        name: formatAreaName(properties.name, String(id)),
        geometry,
        bounds: planarPath.bounds(geometry),
        colorIndex: colorIndexes[areas.length] ?? 0,
      });
    }
  }
  return areas;
}

/** The chunk holds only data: Expo moves code that two chunks share into the first download. */
export async function loadAtlas(): Promise<Atlas> {
  const topology = (await import('us-atlas/counties-10m.json')).default as unknown as AtlasTopology;
  const { counties, states } = topology.objects;
  return { counties: await listAreas(topology, counties), states: await listAreas(topology, states) };
}
