import { compact, sortBy, uniq } from 'es-toolkit';
import { type ProductSpecs, readNumbers, readSpec } from '../matching/attributes/specs';
import {
  createSlotPlan,
  type KitJob,
  listComponentSpecs,
  type OptionPlan,
  readParts,
  type SlotPlan,
} from './slotPlan';

/** The fan side of a capacitor that has none. */
const NO_FAN_MFD = 0;
const COMMON_FAN_MFDS = [5, 7.5, 10];
/** The higher of the two usual ratings, which is safe when the compressor's own is unknown. */
const DEFAULT_CAPACITOR_VOLTS = 440;

function readCapacitor(specs: ProductSpecs): { mfd: number | undefined; fanMfd: number; volts: number } {
  const [mfd, fanMfd = NO_FAN_MFD] = readNumbers(readSpec(specs, 'Capacitance', 'MFD')).sort(
    (left, right) => right - left,
  );
  return { mfd, fanMfd, volts: Math.max(0, ...readNumbers(readSpec(specs, 'Voltage', 'Volts'))) };
}

/** Returns the fan side of the unit's capacitor, or undefined when only the user can tell. */
function findFanMfd(job: KitJob): number | undefined {
  const componentFanMfds = listComponentSpecs(job, 'run_capacitor')
    .map(readCapacitor)
    .filter((capacitor) => capacitor.mfd !== undefined)
    .map((capacitor) => capacitor.fanMfd);
  if (componentFanMfds.length > 0) return Math.max(...componentFanMfds);
  const [specifiedMfd] = readNumbers(readSpec(job.equipment?.specs ?? {}, 'Fan capacitor'));
  // Only air conditioners share one can between the compressor and the fan.
  return specifiedMfd ?? (job.application && job.application !== 'ac' ? NO_FAN_MFD : undefined);
}

function formatOptionLabel(fanMfd: number): string {
  return fanMfd === NO_FAN_MFD ? 'No fan side' : `${fanMfd} µF fan`;
}

function listOptions(job: KitJob, mfd: number, unitFanMfd: number | undefined): OptionPlan[] {
  const minVolts = job.compressor.runCapacitorVolts ?? DEFAULT_CAPACITOR_VOLTS;
  const capacitors = readParts(job, 'run_capacitor', readCapacitor).filter(
    (capacitor) => capacitor.mfd === mfd && capacitor.volts >= minVolts,
  );
  const fanMfds = uniq([
    NO_FAN_MFD,
    ...(unitFanMfd === undefined ? COMMON_FAN_MFDS : [unitFanMfd]),
    ...capacitors.map((capacitor) => capacitor.fanMfd),
  ]).sort((left, right) => left - right);
  return fanMfds.map((fanMfd) => {
    const size = `${compact([mfd, fanMfd]).join('/')} µF`;
    const parts = sortBy(
      capacitors.filter((capacitor) => capacitor.fanMfd === fanMfd),
      ['volts'],
    );
    return {
      label: formatOptionLabel(fanMfd),
      request: `${size} ${minVolts} V run capacitor`,
      parts: parts.map(({ id, volts }) => ({ id, detail: `${size} · ${volts} V` })),
    };
  });
}

export function planRunCapacitor(job: KitJob): SlotPlan[] {
  const { usesRunCapacitor, runCapacitorMfd, model } = job.compressor;
  if (usesRunCapacitor === false) return [];
  const slot = { category: 'run_capacitor', title: 'Run capacitor', inclusion: 'required' } as const;
  const fanMfd = findFanMfd(job);
  if (runCapacitorMfd === null) {
    const request = compact([
      `run capacitor for ${model}`,
      fanMfd && `with a ${fanMfd} µF fan side`,
      !usesRunCapacitor && 'if it takes one',
    ]);
    const options = [{ label: slot.title, request: request.join(' '), parts: [] }];
    return [createSlotPlan({ ...slot, advice: 'Its size is not on file', options })];
  }
  const isNewSize = job.originalCapacitorMfd !== null && job.originalCapacitorMfd !== runCapacitorMfd;
  return [
    createSlotPlan({
      ...slot,
      advice: isNewSize
        ? `Required: replaces the ${job.originalCapacitorMfd} µF`
        : 'Replace at every change-out',
      prompt: 'What is the fan side of the old capacitor?',
      options: listOptions(job, runCapacitorMfd, fanMfd),
      defaultOptionLabel: fanMfd === undefined ? undefined : formatOptionLabel(fanMfd),
    }),
  ];
}
