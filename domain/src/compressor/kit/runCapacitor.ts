import { compact, sortBy, uniq } from 'es-toolkit';
import { type CapacitorRatings, DEFAULT_CAPACITOR_VOLTS, readPartRatings } from '../../catalog/ratings';
import { readNumbers, readSpec } from '../matching/attributes/specs';
import {
  createPartChoice,
  createPartReader,
  createSlotPlan,
  type KitJob,
  type OptionPlan,
  type SlotPlan,
  suitsRatings,
} from './slotPlan';

/** The fan side of a capacitor that has none. */
const NO_FAN_MFD = 0;
const COMMON_FAN_MFDS = [5, 7.5, 10];

const listCapacitors = createPartReader('run_capacitor', (part) => {
  const ratings = readPartRatings(part);
  return ratings?.family === 'capacitor' ? { fanMfd: ratings.mfds[1] ?? NO_FAN_MFD, ...ratings } : null;
});

/** Returns the fan side of the unit's capacitor, or undefined when only the user can tell. */
function findFanMfd(job: KitJob): number | undefined {
  const componentFanMfds = listCapacitors(job.equipment?.components).map((capacitor) => capacitor.fanMfd);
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
  const getRequiredRatings = (fanMfd: number): CapacitorRatings => ({
    family: 'capacitor',
    kind: 'run',
    mfds: compact([mfd, fanMfd]),
    volts: minVolts,
  });
  const capacitors = listCapacitors(job.parts).filter(
    (capacitor) => capacitor.mfds[0] === mfd && suitsRatings(getRequiredRatings(capacitor.fanMfd), capacitor),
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
      parts: parts.map((part) => createPartChoice(part, `${size} · ${part.volts} V`)),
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
