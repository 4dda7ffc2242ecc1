import { once } from 'es-toolkit';
import type { PowerSupply } from '../decodedModel';
import { formatBtuh } from '../formatBtuh';
import type { FieldCode, FieldOptions, ModelFacts, ModelField } from './modelFormat';
import { listPatternShapes } from './shapes';

export const ANY_TEXT = /./;

export const AC_DUTY = {
  applications: ['ac'],
  ratingPoint: { evaporatingTempF: 45, condensingTempF: 130 },
} satisfies ModelFacts;
export const HIGH_DUTY = {
  applications: ['high'],
  ratingPoint: { evaporatingTempF: 45, condensingTempF: null },
} satisfies ModelFacts;
export const MEDIUM_DUTY = {
  applications: ['medium'],
  ratingPoint: { evaporatingTempF: 20, condensingTempF: null },
} satisfies ModelFacts;
export const LOW_DUTY = {
  applications: ['low'],
  ratingPoint: { evaporatingTempF: -10, condensingTempF: null },
} satisfies ModelFacts;

export const INVERTER: ModelFacts = { modulation: 'inverter', usesRunCapacitor: false };
export const UNCONFIRMED_REFRIGERANT: ModelFacts = { unconfirmedFacts: ['refrigerant'] };
export const UNCONFIRMED_VOLTAGE: ModelFacts = { unconfirmedFacts: ['voltage'] };
export const UNCONFIRMED_SUPPLY: ModelFacts = { unconfirmedFacts: ['voltage', 'phase'] };

export const UNLISTED_CODE: FieldCode = { meaning: 'Unknown', isRare: true, isUnlisted: true };
export const POE_OIL: FieldCode = { meaning: 'POE oil', oil: 'POE' };

type Options = Pick<FieldOptions, 'label'> & Partial<FieldOptions>;

export const FAMILY: Options = { label: 'Family' };
export const CAPACITY: Options = { label: 'Capacity' };
export const SIZE: Options = { label: 'Size' };
export const REFRIGERANT: Options = { label: 'Refrigerant' };
export const APPLICATION: Options = { label: 'Application' };
export const SERIES: Options = { label: 'Series', isCritical: false };
export const OIL: Options = { label: 'Oil', isCritical: false };
export const ELECTRICAL: Options = { label: 'Motor, voltage', role: 'electrical' };
export const SUFFIX: Options = { label: 'Suffix', role: 'suffix', presence: 'optional', isCritical: false };

const FIELD_DEFAULTS = { role: 'frame', presence: 'required', isCritical: true } as const;

/** Splits a space-separated table cell. */
export function splitCodes(codes: string): string[] {
  return codes.split(' ');
}

/** Returns a table in which each of the space-separated `texts` means `code`. */
export function shareCode<Code>(texts: string, code: Code): Record<string, Code> {
  return Object.fromEntries(splitCodes(texts).map((text) => [text, code]));
}

/** Defines a field whose meaning is computed from its text. `listPatternShapes` states what `pattern` may hold. */
export function definePatternField(
  options: Options,
  pattern: RegExp,
  decodeText: ModelField['decodeText'],
): ModelField {
  return { ...FIELD_DEFAULTS, ...options, listShapes: once(() => listPatternShapes(pattern)), decodeText };
}

/** Defines a field from a table of its codes. */
export function defineCodeField(options: Options, codes: Record<string, FieldCode>): ModelField {
  return {
    ...FIELD_DEFAULTS,
    ...options,
    listShapes: () => Object.keys(codes).map((text) => text.split('')),
    decodeText: (text) => codes[text] ?? null,
  };
}

/** Defines a design generation. */
export function defineSeriesField(pattern: RegExp, options: Partial<FieldOptions> = {}): ModelField {
  return definePatternField({ ...SERIES, ...options }, pattern, (text) => ({ meaning: `Series ${text}` }));
}

/** Defines a size that states no capacity. */
export function defineSizeField(pattern: RegExp): ModelField {
  return definePatternField(SIZE, pattern, (text) => ({ meaning: `Size ${text.replace(/^0+/, '')}` }));
}

/** Defines a rotary's displacement in tenths of a cm³ per revolution, which states no capacity. */
export function defineDisplacementField(pattern: RegExp): ModelField {
  return definePatternField(SIZE, pattern, (text) => ({ meaning: `${Number(text) / 10} cc` }));
}

/** Defines a suffix that selects connections, feet and accessories. */
export function defineSuffixField(pattern: RegExp, options: Partial<FieldOptions> = {}): ModelField {
  return definePatternField({ ...SUFFIX, ...options }, pattern, () => ({ meaning: 'Tubes, mounts' }));
}

/** Defines characters that select the motor in a way that no source explains. They belong to `modelKey`. */
export function defineOpaqueMotorField(pattern: RegExp, options: Partial<FieldOptions> = {}): ModelField {
  return definePatternField({ ...ELECTRICAL, ...options }, pattern, () => ({ meaning: 'Motor, design' }));
}

/** Defines a code that names `refrigerants`, which are space-separated. The first is its meaning. */
export function defineRefrigerantCode(refrigerants: string, facts: ModelFacts = {}): FieldCode {
  const names = splitCodes(refrigerants);
  return { meaning: names[0] ?? '', refrigerants: names, ...facts };
}

/** Defines a family of air conditioning compressors: `Rotary R-410A`. */
export function defineAcFamilyCode(
  typeName: 'Scroll' | 'Rotary',
  refrigerant: string,
  facts: ModelFacts = {},
): FieldCode {
  return { ...AC_DUTY, meaning: `${typeName} ${refrigerant}`, refrigerants: [refrigerant], ...facts };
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

export function defineCapacityCode(capacityBtuh: number): FieldCode {
  return { meaning: formatBtuh(capacityBtuh), capacityBtuh };
}

/** The motor and protection letters, the voltage characters that may follow them, and what the motor implies. */
export type MotorRow = [prefixes: string, voltages: Record<string, FieldCode>, facts: ModelFacts];

/** Defines an electrical field in which the motor letter limits the voltages to those of its phase. */
export function defineMotorField(options: Options, motors: MotorRow[]): ModelField {
  const getField = once(() => {
    const entries = motors.flatMap(([prefixes, voltages, facts]) =>
      splitCodes(prefixes).flatMap((prefix) =>
        Object.entries(voltages).map(
          ([character, code]) => [prefix + character, { ...code, ...facts }] as const,
        ),
      ),
    );
    return defineCodeField(options, Object.fromEntries(entries));
  });
  return {
    ...FIELD_DEFAULTS,
    ...options,
    listShapes: () => getField().listShapes(),
    decodeText: (text) => getField().decodeText(text),
  };
}
