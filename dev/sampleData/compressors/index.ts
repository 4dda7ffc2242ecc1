import type { CsvRow, SampleProduct } from '../sampleProduct';
import { type CompressorRatings, estimateRatings, listCapacityPoints } from './estimateRatings';
import { COMPRESSOR_SERIES, type CompressorSeries, type Supply } from './series';

export const DATA_SOURCE = 'Sample data';

export interface SampleCompressor extends SampleProduct {
  model: string;
  series: CompressorSeries;
  voltage: string;
  phase: number;
  ratings: CompressorRatings;
}

const TYPE_NAMES = {
  scroll: 'Scroll',
  reciprocating: 'Reciprocating',
  rotary: 'Rotary',
  semi_hermetic: 'Semi-hermetic',
};

/** These give ZP31K5E-PFV-830 one replacement of each grade. */
const RATING_OVERRIDES: Record<string, Partial<CompressorRatings>> = {
  'ZP31K6E-PFV-830': { capacityBtuh: 31_100, listPrice: 1089 },
  APG031KAA: { capacityBtuh: 31_500, runCapacitorMfd: 45, lra: 75, heightIn: undefined },
  HRH032U1LP6: { listedEvaporatingTempsF: [40, 50], rla: 15.5, lra: 79, mountIn: undefined },
};

function buildCompressor(
  series: CompressorSeries,
  supply: Supply,
  size: number,
  model: string,
  partNo: string,
): SampleCompressor {
  const nominalBtuh = series.capacityBySize?.[size] ?? size * 1000;
  const ratings = { ...estimateRatings(series, supply, nominalBtuh), ...RATING_OVERRIDES[partNo] };
  const [voltage = '', phase] = supply.split('/');
  const typeName = series.stages ? 'Two-stage scroll' : TYPE_NAMES[series.type];
  const duty =
    series.application === 'ac' ? `${Math.round(nominalBtuh / 6000) / 2} ton` : `${series.application} temp`;
  return {
    partNo,
    brand: series.brand,
    description: `${typeName} compressor, ${duty}, ${series.refrigerants[0]}, ${voltage} V, ${phase} ph`,
    category: 'compressor',
    listPrice: ratings.listPrice,
    specs: {
      Capacity: `${ratings.capacityBtuh.toLocaleString('en-US')} Btu/h`,
      Refrigerant: series.refrigerants.join(', '),
      Voltage: `${voltage} V`,
      Phase: String(phase),
    },
    model,
    series,
    voltage,
    phase: Number(phase),
    ratings,
  };
}

export const COMPRESSORS = COMPRESSOR_SERIES.flatMap((series) =>
  series.models.flatMap(([pattern, supply, sizes, partNoPattern = pattern]) =>
    sizes.map((size) =>
      buildCompressor(
        series,
        supply,
        size,
        pattern.replace('#', `${size}`),
        partNoPattern.replace('#', `${size}`),
      ),
    ),
  ),
);

export function getCompressor(partNo: string): SampleCompressor {
  const compressor = COMPRESSORS.find((candidate) => candidate.partNo === partNo);
  if (!compressor) throw new Error(`partNo ${partNo} is not a sample compressor`);
  return compressor;
}

export const COMPRESSOR_ROWS = COMPRESSORS.flatMap(({ partNo, model, series, voltage, phase, ratings }) =>
  listCapacityPoints(series, ratings).map(({ refrigerant, evaporatingTempF, capacityBtuh }): CsvRow => ({
    part_no: partNo,
    brand: series.brand,
    model,
    refrigerant,
    type: series.type,
    application: series.application,
    capacity_btuh: capacityBtuh,
    evaporating_temp_f: evaporatingTempF,
    condensing_temp_f: ratings.condensingTempF,
    voltage,
    phase,
    frequency_hz: 60,
    rla: ratings.rla,
    lra: ratings.lra,
    oil: series.oil,
    run_capacitor_mfd: ratings.runCapacitorMfd,
    run_capacitor_volts: ratings.runCapacitorMfd && (voltage === '265' ? 440 : 370),
    suction_in: ratings.suctionIn,
    discharge_in: ratings.dischargeIn,
    connection: series.type === 'semi_hermetic' || model.startsWith('ZF') ? 'rotalock' : 'sweat',
    height_in: ratings.heightIn,
    mount_in: ratings.mountIn,
    stages: series.stages ?? 1,
    data_source: DATA_SOURCE,
  })),
);
