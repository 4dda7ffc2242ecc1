import { clamp, range } from 'es-toolkit';
import type { Units } from '../schemas';
import {
  type Calculation,
  findSaturationPoint,
  listApplicableCurves,
  type MeasuredQuantity,
  type SaturationPoint,
} from './calculation';
import { isLineCalculation } from './calculationKind';
import { getTableRange, type SaturationCurve } from './saturation';
import { convertQuantity } from './units';

const SEGMENT_COUNT = 16;
const TICK_OFFSETS = [-2, -1, 0, 1, 2];
/** The largest distance of a marker from the middle tick, in ticks. */
const MAX_MARKER_OFFSET = 1.6;
const MIN_TICK_STEPS: Record<Units, number> = { imperial: 10, metric: 5 };
const TYPICAL_EVAPORATING_TEMP_F = 40;
const TYPICAL_CONDENSING_TEMP_F = 100;

export interface PlotMarker extends Record<MeasuredQuantity, number> {
  kind: SaturationCurve | 'line';
}

/** Every number is in the units of the calculation. */
export interface SaturationPlotData {
  temperatureTicks: number[];
  curves: { curve: SaturationCurve; points: SaturationPoint[] }[];
  /** At most two, ordered from the liquid side (colder, or at higher pressure) to the vapor side. */
  markers: PlotMarker[];
}

function listMarkers(calculation: Calculation): PlotMarker[] {
  const { kind, temperature } = calculation.input;
  const markers = calculation.points.map(({ curve, ...point }): PlotMarker => ({ ...point, kind: curve }));
  if (calculation.status === 'complete' && isLineCalculation(kind) && temperature !== null) {
    markers.push({ kind: 'line', pressure: calculation.point.pressure, temperature });
  }
  return markers.sort((a, b) => a.temperature - b.temperature || b.pressure - a.pressure);
}

function calculateTicks(temperatures: number[], step: number): number[] {
  const center = Math.round((Math.min(...temperatures) + Math.max(...temperatures)) / 2 / step) * step;
  return temperatures.some((temperature) => Math.abs(temperature - center) > MAX_MARKER_OFFSET * step)
    ? calculateTicks(temperatures, step * 2)
    : TICK_OFFSETS.map((offset) => center + offset * step);
}

/** Returns the part of the curves around the calculation, or around a typical temperature if it has no point. */
export function buildSaturationPlot(calculation: Calculation): SaturationPlotData {
  const { input } = calculation;
  const convertTempF = (tempF: number): number =>
    convertQuantity('temperature', tempF, 'imperial', input.units);
  const markers = listMarkers(calculation);
  const typicalTempF = input.kind === 'subcooling' ? TYPICAL_CONDENSING_TEMP_F : TYPICAL_EVAPORATING_TEMP_F;
  const temperatureTicks = calculateTicks(
    markers.length > 0 ? markers.map(({ temperature }) => temperature) : [convertTempF(typicalTempF)],
    MIN_TICK_STEPS[input.units],
  );

  const curves = listApplicableCurves(input);
  const { minTempF, maxTempF } = getTableRange(input.refrigerant, curves);
  const start = Math.max(Math.min(...temperatureTicks), convertTempF(minTempF));
  const end = Math.min(Math.max(...temperatureTicks), convertTempF(maxTempF));
  const temperatures = range(SEGMENT_COUNT + 1).map((index) =>
    clamp(start + ((end - start) * index) / SEGMENT_COUNT, start, end),
  );
  return {
    temperatureTicks,
    markers,
    curves: curves.map((curve) => ({
      curve,
      points: temperatures.flatMap((value) => findSaturationPoint(input, curve, 'temperature', value) ?? []),
    })),
  };
}
