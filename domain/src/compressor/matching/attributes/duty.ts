import type { CompressorApplication, Phase } from '../../../schemas';
import type { MotorSupply } from './profile';
import { overlapsVoltage } from './voltage';

/** What the system asks of its compressor. A null member is unknown, and excludes nothing. */
export interface Duty {
  refrigerant: string | null;
  application: CompressorApplication | null;
  voltage: string | null;
  phase: Phase | null;
  frequencyHz: number | null;
  isHeatPump: boolean | null;
  /** A class whose compressors are offered too, unverified, because the original's data does not tell the two apart. */
  siblingApplication?: CompressorApplication;
}

export const MAINS_FREQUENCY_HZ = 60;

/** The choices when nothing says which supply a compressor runs on. */
export const STANDARD_SUPPLIES: readonly MotorSupply[] = (
  [
    ['115', 1],
    ['208-230', 1],
    ['208-230', 3],
    ['265', 1],
    ['460', 3],
    ['575', 3],
  ] as const
).map(([voltage, phase]) => ({ voltage, phase, frequencyHz: MAINS_FREQUENCY_HZ }));

/** Returns the entries of `supplies` for `frequencyHz`, or all of them when the motor has no such rating. */
export function preferFrequency(
  supplies: readonly MotorSupply[],
  frequencyHz: number | null = null,
): MotorSupply[] {
  const matchingSupplies = supplies.filter(
    (supply) => supply.frequencyHz === (frequencyHz ?? MAINS_FREQUENCY_HZ),
  );
  return matchingSupplies.length > 0 ? matchingSupplies : [...supplies];
}

/** True when `supply` contradicts neither member of `stated`. */
export function agreesWithSupply(
  supply: MotorSupply,
  stated: { voltage?: string | null; phase?: Phase | null },
): boolean {
  return (
    (!stated.phase || stated.phase === supply.phase) &&
    (!stated.voltage || overlapsVoltage(stated.voltage, supply.voltage))
  );
}
