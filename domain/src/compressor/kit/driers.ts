import { compact, groupBy, mapValues, round, sortBy } from 'es-toolkit';
import {
  convertToTons,
  formatTubeSize,
  normalizeConnection,
  parseInches,
} from '../matching/attributes/measurements';
import { findMainRating } from '../matching/attributes/ratings';
import { readNumbers, readRefrigerants, readSpec } from '../matching/attributes/specs';
import {
  createPartChoice,
  createPartReader,
  createSlotPlan,
  type KitJob,
  type KitPart,
  type OptionPlan,
  type SlotPlan,
} from './slotPlan';

interface Fitting {
  sizeIn: number | null;
  connection: string | null;
}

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

function readFitting(text: string): Fitting {
  return { sizeIn: parseInches(text), connection: normalizeConnection(text) };
}

function formatFitting({ sizeIn, connection }: Fitting): string {
  return compact([sizeIn && formatTubeSize(sizeIn), connection]).join(' ');
}

function readDrier({
  specs,
}: KitPart): Fitting & { refrigerants: string[]; tons: number | null; isBiFlow: boolean; label: string } {
  const fitting = readFitting(readSpec(specs, 'Connection', 'Connection size', 'Size'));
  const isBiFlow = /^bi|revers/i.test(readSpec(specs, 'Flow'));
  const capacityText = readSpec(specs, 'Capacity', 'Tons');
  return {
    ...fitting,
    refrigerants: readRefrigerants(readSpec(specs, 'Refrigerants', 'Refrigerant')),
    // Desiccant volume, in cubic inches, is also called capacity.
    tons: /cu/i.test(capacityText) ? null : (readNumbers(capacityText).at(-1) ?? null),
    isBiFlow,
    label: formatFitting(fitting) + (isBiFlow ? ', bi-flow' : ''),
  };
}

const PART_READERS = mapValues(DRIER_SLOTS, (_slot, category) => createPartReader(category, readDrier));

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
      ...fitting,
      label,
      parts,
      request: compact(request).join(' ') + (systemTons ? `, ${systemTons} ton` : ''),
    };
  };
  const driers = PART_READERS[category](job.parts)
    .filter(({ sizeIn, refrigerants }) => sizeIn !== null && refrigerants.includes(job.refrigerant ?? ''))
    .filter(
      ({ tons, isBiFlow }) =>
        (tons ?? Infinity) * NOMINAL_TONS_TOLERANCE >= systemTons && (isBiFlow || !needsBiFlow),
    );
  const driersByLabel = groupBy(
    sortBy(driers, ['isBiFlow', ({ tons }) => tons ?? Infinity]),
    (drier) => drier.label,
  );
  const options = Object.entries(driersByLabel).map(([label, parts]) =>
    createOption(
      readFitting(label),
      label,
      parts.map((part) => createPartChoice(part, `${line} · ${label}`)),
    ),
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
