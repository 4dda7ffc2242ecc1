import {
  ANY_TEXT,
  ELECTRICAL,
  UNCONFIRMED_VOLTAGE,
  UNLISTED_CODE,
  defineMotorField,
  defineSuffixField,
  defineSupplyCode,
  shareCode,
  type MotorRow,
} from '../fields';
import type { FieldCode } from '../modelFormat';

/** The motor letter states the phase, and no source gives the voltage. */
const UNLISTED_SINGLE_PHASE: FieldCode = { ...UNLISTED_CODE, meaning: 'Single phase', phase: 1 };
const UNLISTED_THREE_PHASE: FieldCode = {
  ...UNLISTED_CODE,
  meaning: 'Three phase',
  phase: 3,
  usesRunCapacitor: false,
};

const SINGLE_PHASE_VOLTAGES: Record<string, FieldCode> = {
  A: defineSupplyCode(1, ['115'], ['100']),
  V: defineSupplyCode(1, ['208-230'], ['200']),
  J: defineSupplyCode(1, ['265'], ['220-240']),
  B: defineSupplyCode(1, ['230']),
  H: defineSupplyCode(1, ['208'], [], UNCONFIRMED_VOLTAGE),
  Z: defineSupplyCode(1, [], ['220-240'], UNCONFIRMED_VOLTAGE),
  // PFS and TFP are motors for Asia. Before a US wholesaler's 8xx or 9xx suffix they are typing errors.
  S: { ...UNLISTED_SINGLE_PHASE, followedBy: /^(?![89])/ },
};
const RECIPROCATING_VOLTAGES = { ...SINGLE_PHASE_VOLTAGES, ...shareCode('F G S T', UNLISTED_SINGLE_PHASE) };
const THREE_PHASE_VOLTAGES: Record<string, FieldCode> = {
  5: defineSupplyCode(3, ['200-230'], ['200-220']),
  C: defineSupplyCode(3, ['208-230'], ['200-220']),
  D: defineSupplyCode(3, ['460'], ['380-420']),
  K: defineSupplyCode(3, ['208-230', '460']),
  N: { ...defineSupplyCode(3, ['230', '460']), isRare: true },
  U: { ...defineSupplyCode(3, ['200']), isRare: true },
  E: defineSupplyCode(3, ['575'], ['500'], UNCONFIRMED_VOLTAGE),
  7: defineSupplyCode(3, ['380'], [], UNCONFIRMED_VOLTAGE),
  M: defineSupplyCode(3, [], ['380-420'], UNCONFIRMED_VOLTAGE),
  P: { ...UNLISTED_THREE_PHASE, followedBy: /^(?![89])/ },
  ...shareCode('R W Y', UNLISTED_THREE_PHASE),
};

const THREE_PHASE_SCROLL_MOTORS: MotorRow = ['TF TW TE TS', THREE_PHASE_VOLTAGES, {}];
const CAPACITOR_START_MOTORS: MotorRow[] = [
  ['CA CF', RECIPROCATING_VOLTAGES, { usesRunCapacitor: true, startingTorque: 'high' }],
  ['IA IF', RECIPROCATING_VOLTAGES, { usesRunCapacitor: false, startingTorque: 'high' }],
];

export const ELECTRICAL_CODE = { ...ELECTRICAL, hyphenAfter: ANY_TEXT };
export const ELECTRICAL_FIELDS = {
  scroll: defineMotorField(ELECTRICAL_CODE, [
    ['PF', SINGLE_PHASE_VOLTAGES, { usesRunCapacitor: true }],
    THREE_PHASE_SCROLL_MOTORS,
  ]),
  largeScroll: defineMotorField(ELECTRICAL_CODE, [THREE_PHASE_SCROLL_MOTORS]),
  reciprocating: defineMotorField(ELECTRICAL_CODE, [
    ['PF PA', RECIPROCATING_VOLTAGES, { usesRunCapacitor: true }],
    ...CAPACITOR_START_MOTORS,
    ['SA SF', RECIPROCATING_VOLTAGES, { usesRunCapacitor: false, startingTorque: 'low' }],
    ['TF TA', THREE_PHASE_VOLTAGES, {}],
  ]),
  semiHermetic: defineMotorField(ELECTRICAL_CODE, [
    ...CAPACITOR_START_MOTORS,
    ['TF TA TS TH TE TW FS ES', THREE_PHASE_VOLTAGES, {}],
  ]),
};

// A letter that resembles a digit is valid only in 5L0 to 5L9 and after 13, so `83O` is repaired to `830`.
export const BILL_OF_MATERIAL = defineSuffixField(/\d[\dX][^BDGILOQSZ]|5L\d|13[BDGS]|\d{3}DM|\d{3}WB/, {
  hyphenAfter: ANY_TEXT,
});
