import { compact, sortBy, uniq } from 'es-toolkit';
import { type ProductSpecs, readNumbers, readSpec } from '../matching/attributes/specs';
import { createSlotPlan, type KitJob, listComponentSpecs, readParts, type SlotPlan } from './slotPlan';

/** The same margin over rated load amps as the circuit's minimum ampacity. */
const AMPACITY_FACTOR = 1.25;
const COIL_CLASSES = [
  { maxVolts: 30, label: '24 V coil' },
  { maxVolts: 130, label: '120 V coil' },
  { maxVolts: 250, label: '208-240 V coil' },
];

function readCoilLabel(text: string): string | undefined {
  const [volts] = readNumbers(text);
  if (volts === undefined) return undefined;
  const coilClass = volts >= 24 ? COIL_CLASSES.find(({ maxVolts }) => volts <= maxVolts) : undefined;
  return coilClass?.label ?? `${volts} V coil`;
}

function readContactor(specs: ProductSpecs): {
  poleCount: number;
  amps: number;
  coilLabel: string | undefined;
} {
  const [poles = 0] = readNumbers(readSpec(specs, 'Poles'));
  const [amps = 0] = readNumbers(readSpec(specs, 'Amps', 'FLA', 'Full load amps'));
  // A "1.5-pole" contactor switches one pole and shunts the other.
  return {
    poleCount: Math.floor(poles),
    amps,
    coilLabel: readCoilLabel(readSpec(specs, 'Coil voltage', 'Coil')),
  };
}

export function planContactor(job: KitJob): SlotPlan {
  const { rla, supplies, model } = job.compressor;
  const [unitContactor] = sortBy(listComponentSpecs(job, 'contactor').map(readContactor), [
    ({ amps }) => -amps,
  ]);
  const minAmps = Math.max(Math.ceil((rla ?? 0) * AMPACITY_FACTOR), unitContactor?.amps ?? 0);
  const singlePhasePoleCounts = unitContactor?.poleCount ? [unitContactor.poleCount] : [2, 1];
  const poleCounts = supplies[0]?.phase === 3 ? [3] : singlePhasePoleCounts;
  const contactors = sortBy(
    readParts(job, 'contactor', readContactor).filter(
      ({ poleCount, amps }) => poleCounts.includes(poleCount) && minAmps > 0 && amps >= minAmps,
    ),
    [({ poleCount }) => poleCounts.indexOf(poleCount), 'amps'],
  );
  const unitCoilLabel =
    unitContactor?.coilLabel ?? readCoilLabel(readSpec(job.equipment?.specs ?? {}, 'Control voltage'));
  const coilLabels = uniq([
    ...(unitCoilLabel ? [unitCoilLabel] : COIL_CLASSES.map(({ label }) => label)),
    ...compact(contactors.map((contactor) => contactor.coilLabel)),
  ]);
  const size =
    minAmps > 0 ? `${poleCounts[0]}-pole contactor, ${minAmps} A or more` : `contactor for ${model}`;
  return createSlotPlan({
    category: 'contactor',
    title: 'Contactor',
    advice: 'Add if the contacts are pitted',
    inclusion: 'optional',
    prompt: 'Which coil does the old contactor have?',
    defaultOptionLabel: unitCoilLabel,
    options: coilLabels.map((label) => ({
      label,
      request: `${size}, ${label}`,
      parts: contactors
        .filter((contactor) => contactor.coilLabel === label)
        .map((part) => ({ id: part.id, detail: `${part.poleCount} pole · ${part.amps} A · ${label}` })),
    })),
  });
}
