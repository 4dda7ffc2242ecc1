import { compact, groupBy, mapValues, round, sortBy } from 'es-toolkit';
import { convertToTons } from '../matching/attributes/measurements';
import { findMainRating } from '../matching/attributes/ratings';
import { getFlammabilityClass } from '../matching/attributes/refrigerantGroups';
import { readSpec } from '../matching/attributes/specs';
import { type Drier, type Fitting, formatFitting, readDrier, readFitting } from './readDrier';
import { createPartReader, createSlotPlan, type KitJob, type OptionPlan, type SlotPlan } from './slotPlan';

const DRIER_SLOTS = {
  liquid_line_drier: {
    line: 'Liquid line',
    commonSizesIn: [1 / 4, 3 / 8, 1 / 2, 5 / 8, 7 / 8],
    slot: { title: 'Filter drier', inclusion: 'required', advice: 'Replace at every change-out' },
  },
  suction_line_drier: {
    line: 'Suction line',
    commonSizesIn: [3 / 8, 1 / 2, 5 / 8, 3 / 4, 7 / 8, 9 / 8, 11 / 8],
    slot: { title: 'Suction drier', inclusion: 'burnout', advice: 'Remove it after 72 hours of running' },
  },
} as const;

type DrierCategory = keyof typeof DRIER_SLOTS;

function describeDrier({ description, refrigerants, tons, label }: Drier, line: string): string {
  const text = description || `${line} · ${label}`;
  return refrigerants && (tons || !description) ? text : `Check its refrigerant and tons: ${text}`;
}

const PART_READERS = mapValues(DRIER_SLOTS, ({ line }, category) =>
  createPartReader(
    category,
    (part) => {
      const drier = readDrier(part);
      return { detail: describeDrier(drier, line), ...drier };
    },
    [({ isBiFlow }) => isBiFlow, ({ refrigerants }) => refrigerants === null, ({ tons }) => tons ?? Infinity],
  ),
);

/** A drier is sized by its flow, so an unrated refrigerant falls back on the compressor's largest rating. */
function calculateSystemTons({ compressor, refrigerant, application }: KitJob): number {
  const { ratings } = compressor;
  const capacityBtuh =
    findMainRating(ratings, refrigerant, application)?.capacityBtuh ??
    Math.max(0, ...ratings.map((rating) => rating.capacityBtuh ?? 0));
  return round(convertToTons(capacityBtuh), 1);
}

/** A compressor may exceed the nominal tonnage of its system, and so of its drier, by this factor. */
const NOMINAL_TONS_TOLERANCE = 1.05;

/** A drier that names no refrigerant is offered for the user to check, but never for a flammable one. */
function filterDriers<Part extends Drier>(
  driers: readonly Part[],
  refrigerant: string | null,
  systemTons: number,
  needsBiFlow: boolean,
): Part[] {
  if (refrigerant === null) return [];
  const isFlammable = getFlammabilityClass(refrigerant) !== null;
  return driers.filter(
    ({ sizeIn, tons, isBiFlow, refrigerants }) =>
      sizeIn !== null &&
      (tons ?? Infinity) * NOMINAL_TONS_TOLERANCE >= systemTons &&
      (isBiFlow || !needsBiFlow) &&
      (refrigerants?.includes(refrigerant) ?? !isFlammable),
  );
}

function listOptions(job: KitJob, category: DrierCategory, unitFitting: Fitting): (OptionPlan & Fitting)[] {
  const { line, commonSizesIn } = DRIER_SLOTS[category];
  const systemTons = calculateSystemTons(job);
  const needsBiFlow = category === 'liquid_line_drier' && job.isHeatPump === true;
  const createOption = (
    fitting: Fitting,
    label: string,
    parts: OptionPlan['parts'],
  ): OptionPlan & Fitting => {
    const request = [
      formatFitting(fitting),
      needsBiFlow && 'bi-flow',
      `${line.toLowerCase()} drier`,
      job.refrigerant && `for ${job.refrigerant}`,
    ];
    return {
      label,
      parts,
      request: compact(request).join(' ') + (systemTons ? `, ${systemTons} ton` : ''),
      ...fitting,
    };
  };
  const driers = filterDriers(PART_READERS[category](job.parts), job.refrigerant, systemTons, needsBiFlow);
  const options = Object.entries(groupBy(driers, (drier) => drier.label)).map(([label, parts]) =>
    createOption(readFitting(label), label, parts),
  );
  const requiredFittings = unitFitting.sizeIn
    ? [unitFitting]
    : commonSizesIn.map((sizeIn) => ({ sizeIn, connection: null }));
  const requests = requiredFittings
    .filter((fitting) => !options.some((option) => suitsFitting(option, fitting)))
    .map((fitting) => createOption(fitting, formatFitting(fitting), []));
  return sortBy([...options, ...requests], ['sizeIn', ({ connection }) => connection === 'flare']);
}

function suitsFitting(offered: Fitting, required: Fitting): boolean {
  const hasOtherConnection =
    offered.connection && required.connection && offered.connection !== required.connection;
  return offered.sizeIn === required.sizeIn && !hasOtherConnection;
}

export function planDrier(job: KitJob, category: DrierCategory): SlotPlan {
  const { line, slot } = DRIER_SLOTS[category];
  const unitFitting =
    PART_READERS[category](job.equipment?.components).find((drier) => drier.sizeIn !== null) ??
    readFitting(readSpec(job.equipment?.specs ?? {}, line, `${line} size`));
  const options = listOptions(job, category, unitFitting);
  const mayNeedBiFlow =
    category === 'liquid_line_drier' && job.application === 'ac' && job.isHeatPump === null;
  return createSlotPlan({
    ...slot,
    category,
    advice: mayNeedBiFlow ? `${slot.advice}; a heat pump needs bi-flow` : slot.advice,
    prompt: `What size is the ${line.toLowerCase()}?`,
    options,
    defaultOptionLabel: options.find((option) => suitsFitting(option, unitFitting))?.label,
  });
}
