import { minBy, sortBy } from 'es-toolkit';
import type { Quad } from '../schemas/nameplate';
import { type Bounds, measureBounds, measureDirection, measureQuad, sliceQuad } from './quad';
import type { RecognizedLine } from './recognizedText';

/** The characters of `line` from `start` up to `end`. */
export interface Span {
  line: RecognizedLine;
  start: number;
  end: number;
}

/** A value and where it is printed. */
export interface Located<Value> {
  value: Value;
  span: Span;
}

/** Distances between a label and its value, in line heights. */
const MAX_ROW_GAP = 9;
const MAX_COLUMN_GAP = 1.3;

export function getSpanText({ line, start, end }: Span): string {
  return line.text.slice(start, end);
}

export function createLineSpan(line: RecognizedLine): Span {
  return { line, start: 0, end: line.text.length };
}

/** Returns a span for each match of `pattern` in `span`. */
export function findSpans(span: Span, pattern: RegExp): Span[] {
  return [...getSpanText(span).matchAll(new RegExp(pattern, 'g'))].map(({ 0: text, index }) => ({
    line: span.line,
    start: span.start + index,
    end: span.start + index + text.length,
  }));
}

export function getSpanCorners({ line: { characters, corners }, start, end }: Span): Quad {
  function findBoundary(index: number, fallback: number): number {
    const [before, after] = [characters[index - 1], characters[index]];
    return before && after ? (before.offset + after.offset) / 2 : fallback;
  }
  return sliceQuad(corners, findBoundary(start, 0), findBoundary(end, 1));
}

function getCenterY({ top, bottom }: Bounds): number {
  return (top + bottom) / 2;
}

export function sortLines(lines: readonly RecognizedLine[]): RecognizedLine[] {
  const direction = measureDirection(lines.map(({ corners }) => corners));
  return sortBy(lines, [({ corners }) => getCenterY(measureBounds(corners, direction))]);
}

interface Neighbor {
  line: RecognizedLine;
  /** Each is in line heights, from the span to `line`. */
  rowOffset: number;
  rightGap: number;
  lowerGap: number;
  overlapsColumn: boolean;
}

/** Measures each pair along its own direction, because the rows of a plate on a round shell are curved. */
function listNeighbors(lines: readonly RecognizedLine[], span: Span): Neighbor[] {
  const corners = getSpanCorners(span);
  return lines
    .filter((line) => line !== span.line)
    .map((line) => {
      const direction = measureDirection([span.line.corners, line.corners]);
      const [spanBounds, lineBounds] = [
        measureBounds(corners, direction),
        measureBounds(line.corners, direction),
      ];
      const height = Math.max(measureQuad(corners).height, measureQuad(line.corners).height);
      return {
        line,
        rowOffset: (getCenterY(lineBounds) - getCenterY(spanBounds)) / height,
        rightGap: (lineBounds.left - spanBounds.right) / height,
        lowerGap: (lineBounds.top - spanBounds.bottom) / height,
        overlapsColumn: lineBounds.left < spanBounds.right && lineBounds.right > spanBounds.left,
      };
    });
}

function isInRow({ rowOffset, rightGap }: Neighbor): boolean {
  return rightGap > -1 && Math.abs(rowOffset) < 0.6;
}

/** Returns the lines to the right of `span`, nearest first. */
export function listRowLines(lines: readonly RecognizedLine[], span: Span): RecognizedLine[] {
  return sortBy(listNeighbors(lines, span).filter(isInRow), ['rightGap']).map(({ line }) => line);
}

/** Returns where the value of `label` may be, likeliest first: later in its line, to its right, or under it. */
function listValueSpans(lines: readonly RecognizedLine[], label: Span): Span[] {
  const remainder = { ...createLineSpan(label.line), start: label.end };
  const neighbors = listNeighbors(lines, label);
  const right = minBy(
    neighbors.filter((neighbor) => isInRow(neighbor) && neighbor.rightGap < MAX_ROW_GAP),
    ({ rightGap, rowOffset }) => rightGap + 4 * Math.abs(rowOffset),
  );
  const lower = minBy(
    neighbors.filter(
      ({ overlapsColumn, rowOffset, lowerGap }) =>
        overlapsColumn && rowOffset >= 0.5 && lowerGap < MAX_COLUMN_GAP,
    ),
    ({ rowOffset }) => rowOffset,
  );
  return [
    remainder,
    ...[right, lower].flatMap((neighbor) => (neighbor ? [createLineSpan(neighbor.line)] : [])),
  ];
}

/** Returns, for each label that matches `labelPattern`, the first value that `readValue` finds at it. */
export function listLabelledValues<Value>(
  lines: readonly RecognizedLine[],
  labelPattern: RegExp,
  readValue: (span: Span) => Value | undefined,
): Value[] {
  return lines
    .flatMap((line) => findSpans(createLineSpan(line), labelPattern))
    .flatMap(
      (label) =>
        listValueSpans(lines, label)
          .map(readValue)
          .find((value) => value !== undefined) ?? [],
    );
}
