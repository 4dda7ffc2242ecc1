import type { Box, Point, Size } from './viewport';

export type LabelKind = 'store' | 'ring' | 'area';

export interface LabelRequest {
  kind: LabelKind;
  text: string;
  /** Positions for the label's center, in order of preference. */
  candidates: Point[];
}

export interface Label {
  kind: LabelKind;
  text: string;
  box: Box;
}

/** SVG text cannot be measured before it is drawn, so these are generous means for each kind's font. */
const CHARACTER_WIDTH: Record<LabelKind, number> = { store: 7.2, ring: 6.4, area: 8.5 };
const LABEL_PADDING = 3;
const LABEL_HEIGHT = 16;

export function estimateLabelSize(kind: LabelKind, text: string): Size {
  return { width: text.length * CHARACTER_WIDTH[kind] + 2 * LABEL_PADDING, height: LABEL_HEIGHT };
}

export function createCenteredBox({ x, y }: Point, { width, height }: Size): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function isBoxInside({ x, y, width, height }: Box, size: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= size.width && y + height <= size.height;
}

/** Gives each request, in order, its first free candidate. A request without one is omitted. */
export function layoutLabels(
  requests: readonly LabelRequest[],
  obstacles: readonly Box[],
  size: Size,
): Label[] {
  const occupiedBoxes = [...obstacles];
  return requests.flatMap(({ kind, text, candidates }) => {
    const box = candidates
      .map((center) => createCenteredBox(center, estimateLabelSize(kind, text)))
      .find(
        (candidate) =>
          isBoxInside(candidate, size) && !occupiedBoxes.some((other) => hasOverlap(candidate, other)),
      );
    if (!box) return [];
    occupiedBoxes.push(box);
    return [{ kind, text, box }];
  });
}
