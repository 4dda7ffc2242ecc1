import { formatTenths, UNIT_SYMBOLS } from '@coilside/domain';
import {
  buildSaturationPlot,
  type Calculation,
  isBlend,
  type PlotMarker,
  type SaturationCurve,
} from '@coilside/domain/refrigerant';
import { capitalize, clamp, round } from 'es-toolkit';
import { TYPOGRAPHY } from '../../../constants/theme';

const LINE_HEIGHT = TYPOGRAPHY.bodySmall.lineHeight;
/** From the vertical center of a label to its baseline. */
const BASELINE_OFFSET = 4;
/** An upper estimate, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7;
const MARGIN = { top: 10, right: 14, bottom: LINE_HEIGHT + 2, left: 36 };

export interface PlotSize {
  width: number;
  height: number;
}

interface Position {
  x: number;
  y: number;
}

export interface PlotLabel extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  role: 'axis' | 'value' | 'legend';
}

interface PlotGeometry {
  frame: { left: number; right: number; bottom: number };
  curves: { curve: SaturationCurve; linePath: string; areaPath: string }[];
  markers: (PlotMarker & Position)[];
  labels: PlotLabel[];
}

/** Maps the range of `values` linearly to the range from `start` to `end`. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

/** The position of an anchor in its text, as a fraction of the text's width. */
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

function estimateBounds({ x, text, anchor }: PlotLabel): { left: number; right: number } {
  const width = text.length * CHARACTER_WIDTH;
  const left = x - width * ANCHOR_FRACTIONS[anchor];
  return { left, right: left + width };
}

function areOverlapping(first: PlotLabel, second: PlotLabel): boolean {
  const [firstBounds, secondBounds] = [estimateBounds(first), estimateBounds(second)];
  const gap = Math.max(firstBounds.left - secondBounds.right, secondBounds.left - firstBounds.right);
  return gap < CHARACTER_WIDTH && Math.abs(first.y - second.y) < LINE_HEIGHT;
}

export function calculatePlotGeometry(calculation: Calculation, { width, height }: PlotSize): PlotGeometry {
  const { kind, refrigerant, units } = calculation.input;
  const symbols = UNIT_SYMBOLS[units];
  const plot = buildSaturationPlot(calculation);
  const frame = { left: MARGIN.left, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
  const pressures = plot.curves.flatMap(({ points }) => points.map(({ pressure }) => pressure));
  const getX = createScale(plot.temperatureTicks, frame.left, frame.right);
  // The inset leaves room for a label under the lowest marker.
  const getY = createScale(pressures, frame.bottom - LINE_HEIGHT - BASELINE_OFFSET, MARGIN.top);
  const markers = plot.markers.map((marker) => ({
    ...marker,
    x: getX(marker.temperature),
    y: getY(marker.pressure),
  }));

  const temperatureLabels = plot.temperatureTicks.map((tick, index, ticks): PlotLabel => {
    const label = { y: height - 2, role: 'axis' } as const;
    return index === ticks.length - 1
      ? { ...label, x: width, anchor: 'end', text: `${tick} ${symbols.temperature}` }
      : { ...label, x: getX(tick), anchor: 'middle', text: String(tick) };
  });

  function createPressureLabel(pressure: number, role: PlotLabel['role'], suffix = ''): PlotLabel {
    return {
      x: 0,
      y: getY(pressure) + BASELINE_OFFSET,
      anchor: 'start',
      role,
      text: `${round(pressure, role === 'value' && pressure < 100 ? 1 : 0)}${suffix}`,
    };
  }
  const markedLabels = markers.slice(-1).map(({ pressure }) => createPressureLabel(pressure, 'value'));

  // The curves rise to the right, so the space above and left of the liquid side is free, as is the opposite.
  const markerLabels = markers.map((marker, index): PlotLabel => {
    const value = kind === 'temperatureToPressure' ? marker.pressure : marker.temperature;
    const name = marker.kind === 'line' || isBlend(refrigerant) ? capitalize(marker.kind) : 'Sat.';
    const text = `${name} ${formatTenths(value)}`;
    const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
    const direction = index === markers.length - 1 ? 1 : -1;
    const x = marker.x + direction * (halfWidth - CHARACTER_WIDTH);
    return {
      text,
      x: clamp(x, frame.left + halfWidth, frame.right - halfWidth),
      y: clamp(marker.y + direction * LINE_HEIGHT + BASELINE_OFFSET, MARGIN.top, frame.bottom - 2),
      anchor: 'middle',
      role: 'value',
    };
  });
  const valueLabels = [...markedLabels, ...markerLabels];
  const limitLabels = [
    createPressureLabel(Math.max(...pressures), 'axis', ` ${symbols.pressure}`),
    createPressureLabel(Math.min(...pressures), 'axis'),
  ].filter((label) => !valueLabels.some((valueLabel) => areOverlapping(label, valueLabel)));
  const legendLabels = [
    {
      x: width * 0.58,
      y: MARGIN.top + BASELINE_OFFSET,
      anchor: 'middle',
      role: 'legend',
      text: 'Saturation curve',
    } as const,
  ].filter(({ y }) => markerLabels.every((label) => label.y - y >= LINE_HEIGHT));

  return {
    frame,
    markers,
    labels: [...temperatureLabels, ...limitLabels, ...legendLabels, ...valueLabels],
    curves: plot.curves.map(({ curve, points }) => {
      const linePath = `M${points.map(({ temperature, pressure }) => `${getX(temperature)},${getY(pressure)}`).join('L')}`;
      const startX = Math.min(...points.map(({ temperature }) => getX(temperature)));
      return { curve, linePath, areaPath: `${linePath}V${frame.bottom}H${startX}Z` };
    }),
  };
}
