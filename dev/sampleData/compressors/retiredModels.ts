import { range } from 'es-toolkit';
import type { CsvRow } from '../sampleProduct';
import { RATING_POINTS } from './estimateRatings';
import { DATA_SOURCE } from './index';

const EVAPORATING_RANGES_F = { medium: [0, 40], low: [-40, 0] };

/** Models that are no longer sold. The capacities are illustrative. */
const RETIRED_MODELS: [
  brand: string,
  model: string,
  refrigerant: string,
  'medium' | 'low',
  capacityBtuh: number,
][] = [
  ['Copeland', 'KAN2-0050-IAA', 'R-502', 'low', 2000],
  ['Copeland', 'EAD2-0200-CAB', 'R-502', 'low', 6200],
  ['Copeland', 'LAHA-032E-TAC', 'R-404A', 'low', 11_300],
  ['Copeland', '9RB1-0765-TFC', 'R-502', 'low', 29_000],
  ['Copeland', '2DC3-0500-TFC', 'R-22', 'medium', 33_000],
  ['Carlyle', '06DR228', 'R-404A', 'low', 27_000],
];

/** Each map rises 2% per °F evaporating and falls 0.6% per °F condensing from the application's rating point. */
export const RETIRED_MODEL_ROWS = RETIRED_MODELS.map(
  ([brand, model, refrigerant, application, capacityBtuh]): CsvRow => {
    const { evaporatingTempF, condensingTempF } = RATING_POINTS[application];
    const [c2, c3] = [capacityBtuh * 0.02, capacityBtuh * -0.006];
    return {
      brand,
      model,
      type: 'semi_hermetic',
      refrigerant,
      application,
      min_evaporating_temp_f: EVAPORATING_RANGES_F[application][0],
      max_evaporating_temp_f: EVAPORATING_RANGES_F[application][1],
      min_condensing_temp_f: 70,
      max_condensing_temp_f: 130,
      c1: capacityBtuh - c2 * evaporatingTempF - c3 * condensingTempF,
      c2,
      c3,
      ...Object.fromEntries(range(4, 11).map((index) => [`c${index}`, 0])),
      data_source: DATA_SOURCE,
    };
  },
);
