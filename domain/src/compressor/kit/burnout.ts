import { readRefrigerants, readSpec } from '../matching/attributes/specs';
import { getOnlyItem } from '../matching/getOnlyItem';
import { readStatedFacts } from '../matching/source/statedFacts';
import { createPartReader, createSlotPlan, type KitJob, type SlotPlan } from './slotPlan';

const listAcidTests = createPartReader('acid_test', () => ({ detail: 'Oil test kit' }));
const listFlushes = createPartReader('flush', ({ description }) => ({ detail: description || 'Line flush' }));

/** A cylinder that names two refrigerants, as in "R-407C, replaces R-22", is offered for neither. */
const listCylinders = createPartReader('refrigerant', ({ specs, description = '' }) => {
  const spec = readSpec(specs, 'Refrigerant');
  const refrigerant = getOnlyItem(spec ? readRefrigerants(spec) : readStatedFacts(description).refrigerants);
  return {
    refrigerant: spec || !/replac|substitut|alternat|drop.?in/i.test(description) ? refrigerant : null,
    detail: description,
  };
});

function planRefrigerant(job: KitJob): SlotPlan[] {
  const { refrigerant } = job;
  if (!refrigerant) return [];
  const parts = listCylinders(job.parts).filter((cylinder) => cylinder.refrigerant === refrigerant);
  return [
    createSlotPlan({
      category: 'refrigerant',
      title: `${refrigerant} refrigerant`,
      advice: 'Do not reuse a burnt charge',
      inclusion: 'burnout_optional',
      options: [{ label: refrigerant, request: `cylinder of ${refrigerant}`, parts }],
    }),
  ];
}

/** Returns the slots that a burnout adds, besides the suction drier. */
export function planBurnoutSupplies(job: KitJob): SlotPlan[] {
  return [
    createSlotPlan({
      category: 'acid_test',
      title: 'Acid test',
      advice: 'Retest the oil before you remove the suction drier',
      inclusion: 'burnout',
      options: [{ label: 'Acid test', request: 'acid test kit', parts: listAcidTests(job.parts) }],
    }),
    createSlotPlan({
      category: 'flush',
      title: 'Flush',
      advice: 'For the lines and coils, never the compressor',
      inclusion: 'burnout_optional',
      options: [{ label: 'Flush', request: 'line flush kit', parts: listFlushes(job.parts) }],
    }),
    ...planRefrigerant(job),
  ];
}
