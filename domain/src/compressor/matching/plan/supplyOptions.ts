import { uniqBy } from 'es-toolkit';
import type { CrossRefQuery } from '../../../schemas';
import {
  agreesWithSupply,
  type Duty,
  MAINS_FREQUENCY_HZ,
  preferFrequency,
  STANDARD_SUPPLIES,
} from '../attributes/duty';
import type { CompressorProfile, MotorSupply } from '../attributes/profile';
import { parseVoltages } from '../attributes/voltage';
import { buildOriginalProfile, listOriginalEntries } from '../source/originalProfile';
import type { CrossRefSource } from '../source/source';

type SupplyAnswers = Pick<CrossRefQuery, 'voltage' | 'phase'>;

/** One supply that the old compressor may run on, and what is known about it there. */
export interface SupplyOption {
  supply: Pick<Duty, 'voltage' | 'phase' | 'frequencyHz'>;
  original: CompressorProfile;
}

/** Returns the supplies that agree with a catalog row that gives `voltage` and no phase. */
function completeSupply(voltage: string): MotorSupply[] {
  return parseVoltages(voltage).flatMap((ownVoltage) =>
    STANDARD_SUPPLIES.filter((supply) => agreesWithSupply(supply, { voltage: ownVoltage })).map((supply) => ({
      ...supply,
      voltage: ownVoltage,
    })),
  );
}

/** Returns the supplies to choose from when the plate gives none that is confirmed. */
function listPossibleSupplies(source: CrossRefSource, plateSupplies: MotorSupply[]): MotorSupply[] {
  const { partialSupply } = source.plate;
  const completedSupplies = partialSupply?.voltage ? completeSupply(partialSupply.voltage) : [];
  if (completedSupplies.length > 0) return completedSupplies;
  // NEK6213GK names no voltage and may be built for several, but its catalog rows show that it is single-phase.
  const catalogSupplies = listOriginalEntries(source).flatMap(({ profile }) =>
    profile.hasElectricalCode ? [] : preferFrequency(profile.supplies),
  );
  const phases = partialSupply?.phase ? [partialSupply.phase] : catalogSupplies.map((supply) => supply.phase);
  const standardSupplies = STANDARD_SUPPLIES.filter(
    ({ phase }) => phases.length === 0 || phases.includes(phase),
  );
  const unusualSupplies = [...plateSupplies, ...catalogSupplies].filter(
    (supply) =>
      supply.frequencyHz === 50 || !standardSupplies.some((standard) => agreesWithSupply(standard, supply)),
  );
  return [...standardSupplies, ...unusualSupplies];
}

function listSupplies(
  source: CrossRefSource,
  original: CompressorProfile,
  answers: SupplyAnswers,
): SupplyOption['supply'][] {
  const { voltage = null, phase = null } = answers;
  if (source.kind === 'listed') return [{ voltage, phase, frequencyHz: null }];
  const plateSupplies = preferFrequency(original.supplies);
  const isOnPlate = plateSupplies.length > 0 && original.isSupplyConfirmed;
  const possibleSupplies = isOnPlate ? plateSupplies : listPossibleSupplies(source, plateSupplies);
  const compatibleSupplies = possibleSupplies.filter((supply) => agreesWithSupply(supply, answers));
  if (compatibleSupplies.length === 0) {
    if (!voltage) return STANDARD_SUPPLIES.filter((supply) => supply.phase === phase);
    const knownPhase = phase ?? source.plate.partialSupply?.phase;
    const phases = knownPhase ? [knownPhase] : ([1, 3] as const);
    return phases.map((option) => ({ voltage, phase: option, frequencyHz: MAINS_FREQUENCY_HZ }));
  }
  // 220-240 V at 50 Hz overlaps 208-230 V at 60 Hz; the option that was picked decides between them.
  const pickedSupplies = compatibleSupplies.filter((supply) => supply.voltage === voltage);
  const supplies = (pickedSupplies.length > 0 ? pickedSupplies : compatibleSupplies).map((supply) => ({
    voltage: voltage ?? supply.voltage,
    phase: supply.phase,
    frequencyHz: supply.frequencyHz ?? MAINS_FREQUENCY_HZ,
  }));
  return uniqBy(supplies, (supply) => `${supply.voltage}/${supply.phase}`);
}

/** Returns the supplies that `original` and `answers` leave open; at least one. */
export function listSupplyOptions(
  source: CrossRefSource,
  original: CompressorProfile,
  answers: SupplyAnswers,
): SupplyOption[] {
  return listSupplies(source, original, answers).map((supply) => ({
    supply,
    original: buildOriginalProfile(source, supply),
  }));
}
