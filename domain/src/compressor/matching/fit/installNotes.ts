import { compact } from 'es-toolkit';
import type { Caution } from '../../../schemas';
import type { Duty } from '../attributes/duty';
import { type CompressorProfile, isSameModel, needsStartComponents } from '../attributes/profile';
import { getFlammabilityClass } from '../attributes/refrigerantGroups';

function lacksHeatPumpRating(
  candidate: CompressorProfile,
  duty: Pick<Duty, 'application' | 'isHeatPump'>,
): boolean {
  return duty.application === 'ac' && duty.isHeatPump !== false && !candidate.heatPumpRated;
}

/** Returns the caution for putting `candidate` into a unit that is, or may be, a heat pump. */
export function listHeatPumpCautions(
  candidate: CompressorProfile,
  duty: Pick<Duty, 'application' | 'isHeatPump'>,
): Caution[] {
  const text = candidate.heatPumpRated === false ? 'Not rated for heat pumps' : 'No heat-pump rating on file';
  return lacksHeatPumpRating(candidate, duty) ? [{ kind: 'heat_pump', text }] : [];
}

function listSubstitutionNotes(
  original: CompressorProfile,
  candidate: CompressorProfile,
  duty: Duty,
): string[] {
  const isTorqueRelevant =
    duty.phase !== 3 && candidate.type !== 'scroll' && original.startingTorque !== 'low';
  return compact([
    isTorqueRelevant &&
      candidate.startingTorque === 'low' &&
      'Low starting torque: use it only where pressures equalize, as with a cap tube.',
    isTorqueRelevant &&
      candidate.startingTorque === null &&
      'Its starting torque is not on file. An expansion valve needs high torque or a start kit.',
    lacksHeatPumpRating(candidate, duty) &&
      'No heat-pump rating is on file. Confirm one before you put it in a heat pump.',
    needsStartComponents(candidate) && 'Use the relay, start capacitor and overload of the new model.',
    candidate.modelKey.startsWith('ZF') && 'The liquid or vapor injection hardware must suit the new model.',
    'If the unit has a crankcase heater, keep one and check its size and voltage.',
  ]);
}

/** Returns the notes for installing `candidate` that no comparison row covers. */
export function listInstallNotes(
  original: CompressorProfile,
  candidate: CompressorProfile,
  duty: Duty,
): string[] {
  return compact([
    ...(isSameModel(original, candidate) ? [] : listSubstitutionNotes(original, candidate, duty)),
    original.isTandem && 'Replace a tandem as a set.',
    candidate.type === 'scroll' &&
      duty.phase === 3 &&
      'A three-phase scroll pumps in one direction. If suction does not fall, cut the power and swap two leads.',
    getFlammabilityClass(duty.refrigerant) &&
      `${duty.refrigerant} is flammable: use rated tools, purge with nitrogen, and cut the tubes instead of unbrazing.`,
  ]);
}
