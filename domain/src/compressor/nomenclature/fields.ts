import type { PowerSupply } from '../decodedModel';
import type { FieldCode, FieldOptions, ModelFacts, ModelField } from './modelFormat';

export const DIGIT = '0123456789';
export const LETTER = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const ALPHANUMERIC = DIGIT + LETTER;
export const ANY_TEXT = /./;

export const AC_DUTY: ModelFacts = {
  applications: ['ac'],
  ratingPoint: { evaporatingTempF: 45, condensingTempF: 130 },
};
export const HIGH_DUTY: ModelFacts = {
  applications: ['high'],
  ratingPoint: { evaporatingTempF: 45, condensingTempF: null },
};
export const MEDIUM_DUTY: ModelFacts = {
  applications: ['medium'],
  ratingPoint: { evaporatingTempF: 20, condensingTempF: null },
};
export const LOW_DUTY: ModelFacts = {
  applications: ['low'],
  ratingPoint: { evaporatingTempF: -10, condensingTempF: null },
};

export const UNCONFIRMED_REFRIGERANT: ModelFacts = { unconfirmedFacts: ['refrigerant'] };
export const UNCONFIRMED_VOLTAGE: ModelFacts = { unconfirmedFacts: ['voltage'] };
export const UNCONFIRMED_SUPPLY: ModelFacts = { unconfirmedFacts: ['voltage', 'phase'] };

export const UNLISTED_CODE: FieldCode = { meaning: 'Unknown', isUnlisted: true };

type Options = Pick<FieldOptions, 'label'> & Partial<FieldOptions>;

export const FAMILY: Options = { label: 'Family' };
export const CAPACITY: Options = { label: 'Capacity' };
export const REFRIGERANT: Options = { label: 'Refrigerant' };
export const APPLICATION: Options = { label: 'Application' };
export const SERIES: Options = { label: 'Series', isCritical: false };
export const ELECTRICAL: Options = { label: 'Motor, voltage', role: 'electrical' };
export const SUFFIX: Options = { label: 'Suffix', role: 'suffix', presence: 'optional', isCritical: false };

/** Defines a field whose meaning is computed from its text. */
export function definePatternField(
  options: Options,
  shapes: string[][],
  decodeText: ModelField['decodeText'],
): ModelField {
  return { role: 'frame', presence: 'required', isCritical: true, ...options, shapes, decodeText };
}

/** Defines a field from a table of its codes. */
export function defineCodeField(options: Options, codes: Record<string, FieldCode>): ModelField {
  const shapes = Object.keys(codes).map((code) => code.split(''));
  return definePatternField(options, shapes, (text) => codes[text] ?? null);
}

/** Defines a one-character design generation. */
export function defineSeriesField(characters: string, options: Partial<FieldOptions> = {}): ModelField {
  return definePatternField({ ...SERIES, ...options }, [[characters]], (text) => ({
    meaning: `Series ${text}`,
  }));
}

/** Defines a suffix that selects connections, feet and accessories. */
export function defineSuffixField(shapes: string[][], options: Partial<FieldOptions> = {}): ModelField {
  return definePatternField({ ...SUFFIX, ...options }, shapes, () => ({ meaning: 'Tubes, mounts' }));
}

/** Defines an electrical code from its 60 Hz and 50 Hz voltages. */
export function defineSupplyCode(
  phase: PowerSupply['phase'],
  voltages60Hz: string[],
  voltages50Hz: string[] = [],
  facts: ModelFacts = {},
): FieldCode {
  return {
    meaning:
      voltages60Hz.length > 0
        ? `${voltages60Hz.join('/')} V ${phase} ph`
        : `${voltages50Hz.join('/')} V 50 Hz`,
    supplies: [
      ...voltages60Hz.map((voltage): PowerSupply => ({ voltage, phase, frequencyHz: 60 })),
      ...voltages50Hz.map((voltage): PowerSupply => ({ voltage, phase, frequencyHz: 50 })),
    ],
    ...(phase === 3 && { usesRunCapacitor: false, startingTorque: 'high' }),
    ...facts,
  };
}

/** Defines a capacity code. It avoids `Intl`, which is too slow on Hermes for the repair search. */
export function defineCapacityCode(capacityBtuh: number): FieldCode {
  return { meaning: `${String(capacityBtuh).replace(/\B(?=(\d{3})+$)/g, ',')} Btu/h`, capacityBtuh };
}

/** Splits a space-separated table cell. */
export function splitCodes(codes: string): string[] {
  return codes.split(' ');
}

/** The motor and protection letters, the voltage characters that may follow them, and what the motor implies. */
export type MotorRow = [prefixes: string, voltages: Record<string, FieldCode>, facts: ModelFacts];

/** Defines an electrical field in which the motor letter limits the voltages to those of its phase. */
export function defineMotorField(options: Options, motors: MotorRow[]): ModelField {
  const entries = motors.flatMap(([prefixes, voltages, facts]) =>
    splitCodes(prefixes).flatMap((prefix) =>
      Object.entries(voltages).map(
        ([character, code]) => [prefix + character, { ...code, ...facts }] as const,
      ),
    ),
  );
  return defineCodeField(options, Object.fromEntries(entries));
}
