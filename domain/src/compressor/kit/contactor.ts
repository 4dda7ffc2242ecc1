import { compact, flatMap, maxBy, uniq } from 'es-toolkit';
import { getNominalCoilVolts, readPartRatings } from '../../catalog/ratings';
import { readNumbers, readSpec } from '../matching/attributes/specs';
import { createPartReader, createSlotPlan, type KitJob, type SlotPlan, suitsRatings } from './slotPlan';

/** The same margin over rated load amps as the circuit's minimum ampacity. */
const AMPACITY_FACTOR = 1.25;
const COMMON_COIL_VOLTS = [24, 120, 240];

function formatCoil(coilVolts: number): string {
  return `${coilVolts === 240 ? '208-240' : coilVolts} V coil`;
}

const listContactors = createPartReader(
  'contactor',
  (part) => {
    const ratings = readPartRatings(part);
    if (ratings?.family !== 'contactor') return null;
    const { poleCount, amps, coilVolts = 0 } = ratings;
    return { detail: `${poleCount} pole · ${amps} A · ${formatCoil(coilVolts)}`, ...ratings };
  },
  [({ amps = 0 }) => amps],
);

export function planContactor(job: KitJob): SlotPlan {
  const { rla, supplies, model } = job.compressor;
  const unitContactor = maxBy(listContactors(job.equipment?.components), ({ amps = 0 }) => amps);
  const minAmps = Math.max(Math.ceil((rla ?? 0) * AMPACITY_FACTOR), unitContactor?.amps ?? 0);
  const singlePhasePoleCounts = unitContactor?.poleCount ? [unitContactor.poleCount] : [2, 1];
  const poleCounts = supplies[0]?.phase === 3 ? [3] : singlePhasePoleCounts;
  const contactors = flatMap(minAmps > 0 ? poleCounts : [], (poleCount) =>
    listContactors(job.parts).filter(
      (part) => part.poleCount === poleCount && suitsRatings({ family: 'contactor', amps: minAmps }, part),
    ),
  );
  const [controlVolts] = readNumbers(readSpec(job.equipment?.specs ?? {}, 'Control voltage')).map(
    getNominalCoilVolts,
  );
  const unitCoilVolts = unitContactor?.coilVolts ?? controlVolts;
  const coilVoltages = uniq([
    ...(unitCoilVolts ? [unitCoilVolts] : COMMON_COIL_VOLTS),
    ...compact(contactors.map((contactor) => contactor.coilVolts)),
  ]);
  const size =
    minAmps > 0 ? `${poleCounts[0]}-pole contactor, ${minAmps} A or more` : `contactor for ${model}`;
  return createSlotPlan({
    category: 'contactor',
    title: 'Contactor',
    advice: 'Add if the contacts are pitted',
    inclusion: 'optional',
    prompt: 'Which coil does the old contactor have?',
    defaultOptionLabel: unitCoilVolts ? formatCoil(unitCoilVolts) : undefined,
    options: coilVoltages.map((coilVolts) => {
      const label = formatCoil(coilVolts);
      return {
        label,
        request: `${size}, ${label}`,
        parts: contactors.filter((contactor) => contactor.coilVolts === coilVolts),
      };
    }),
  });
}
