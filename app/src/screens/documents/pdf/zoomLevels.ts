export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 8;

const ZOOM_LEVELS = [MIN_ZOOM, 0.75, 1, 1.5, 2, 3, 4, 6, MAX_ZOOM];
/** A level this close to the current zoom would look like no change. */
const MIN_STEP_RATIO = 1.05;

/** Returns the levels of the zoom buttons. Each is undefined at its limit. */
export function findAdjacentZoomLevels(zoom: number): { lower?: number; higher?: number } {
  return {
    lower: ZOOM_LEVELS.filter((level) => level * MIN_STEP_RATIO < zoom).at(-1),
    higher: ZOOM_LEVELS.find((level) => level > zoom * MIN_STEP_RATIO),
  };
}
