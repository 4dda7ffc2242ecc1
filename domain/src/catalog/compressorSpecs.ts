import { compact, uniq, upperFirst } from 'es-toolkit';
import {
  APPLICATION_LABELS,
  MODULATION_NAMES,
  PHASE_LABELS,
  TYPE_NAMES,
} from '../compressor/matching/labels';
import { formatBtuh } from '../compressor/formatBtuh';
import { formatEvaporatingTemp, formatTubeSize } from '../compressor/matching/attributes/measurements';
import type { CatalogCompressor } from '../compressor/matching/attributes/profile';
import type { CatalogRating } from '../compressor/matching/attributes/ratings';

export type CompressorCatalogAttributes = Omit<CatalogCompressor, 'brand'>;

/** A spec whose value is falsy is left out. */
type SpecEntry = [label: string, value: string | 0 | null | undefined];

/** A capacity means nothing without its condition, so each of several is labelled with it. */
function listCapacitySpecs(ratings: readonly CatalogRating[]): SpecEntry[] {
  return ratings.map(({ refrigerant, application, capacityBtuh, evaporatingTempF, condensingTempF }) => {
    const condition = compact([
      refrigerant,
      evaporatingTempF === null
        ? application && APPLICATION_LABELS[application].label
        : `${formatEvaporatingTemp(evaporatingTempF)} evap`,
      condensingTempF !== null && `${condensingTempF} °F cond`,
    ]);
    const label = ratings.length === 1 ? 'Capacity' : `Capacity (${condition.join(', ')})`;
    return [label, capacityBtuh && formatBtuh(capacityBtuh)];
  });
}

/** Returns the values that are on file by label, those that identify the compressor first. */
export function listCompressorSpecs(compressor: CompressorCatalogAttributes): Record<string, string> {
  const { ratings, voltage, phase, type, modulation, frequenciesHz, rla, lra, connection, stages } =
    compressor;
  const { runCapacitorMfd, runCapacitorVolts, suctionIn, dischargeIn, heightIn, mountIn } = compressor;
  const applications = uniq(compact(ratings.map((rating) => rating.application)));
  const capacitySpecs = listCapacitySpecs(ratings);
  const entries: SpecEntry[] = [
    ...(ratings.length === 1 ? capacitySpecs : []),
    ['Refrigerant', uniq(ratings.map((rating) => rating.refrigerant)).join(', ')],
    ['Voltage', voltage && `${voltage} V`],
    ['Phase', phase && PHASE_LABELS[phase]],
    ['Model', compressor.model],
    ['Type', type && upperFirst(TYPE_NAMES[type])],
    ['Application', applications.map((application) => APPLICATION_LABELS[application].label).join(', ')],
    ['Modulation', modulation && upperFirst(MODULATION_NAMES[modulation])],
    ['Stages', modulation ? null : stages?.toString()],
    ['Frequency', frequenciesHz?.length ? `${frequenciesHz.join('/')} Hz` : null],
    ['RLA', rla && `${rla} A`],
    ['LRA', lra && `${lra} A`],
    [
      'Run capacitor',
      runCapacitorMfd && `${runCapacitorMfd} µF${runCapacitorVolts ? `, ${runCapacitorVolts} V` : ''}`,
    ],
    ['Oil', compressor.oil],
    ['Suction', suctionIn && formatTubeSize(suctionIn)],
    ['Discharge', dischargeIn && formatTubeSize(dischargeIn)],
    ['Connection', connection && upperFirst(connection)],
    ['Height', heightIn && `${heightIn} in`],
    ['Mount', mountIn && `${mountIn.replace('x', ' × ')} in`],
    ...(ratings.length > 1 ? capacitySpecs : []),
  ];
  return Object.fromEntries(entries.filter((entry): entry is [string, string] => Boolean(entry[1])));
}
