import {
  AC_DUTY,
  CAPACITY,
  FAMILY,
  INVERTER,
  MEDIUM_DUTY,
  UNCONFIRMED_REFRIGERANT,
  UNLISTED_CODE,
  defineCapacityCode,
  defineCodeField,
  defineOpaqueMotorField,
  defineSizeField,
  splitCodes,
} from '../fields';
import type { FieldCode, FormatDefinition } from '../modelFormat';
import { APPROVAL_INDEX, defineFormat, defineRangeField } from './layout';

const MANEUROP_FAMILIES: Record<string, FieldCode> = {
  MT: {
    ...AC_DUTY,
    ...UNCONFIRMED_REFRIGERANT,
    meaning: 'Recip R-22',
    applications: ['ac', 'medium'],
    refrigerants: ['R-22'],
    oil: 'Mineral',
  },
  MTZ: {
    ...AC_DUTY,
    meaning: 'Recip, POE oil',
    familyGroup: 'MT',
    applications: ['ac', 'medium', 'low'],
    refrigerants: splitCodes('R-407C R-404A R-507A R-134a R-502'),
    oil: 'POE',
  },
};

/**
 * Each of `sizes` has one displacement code, which the order form (`MTZ160-4`) omits. Another number between them
 * is accepted and states no capacity.
 */
function defineManeuropFormat(sizes: string, commonVoltageCodes: string): FormatDefinition {
  const sizeCodes: Record<string, FieldCode> = {};
  let previousSize = parseInt(sizes, 10);
  for (const keyText of splitCodes(sizes)) {
    const size = parseInt(keyText, 10);
    for (let unlistedSize = previousSize + 1; unlistedSize < size; unlistedSize += 1)
      sizeCodes[unlistedSize] = UNLISTED_CODE;
    for (const text of [keyText, String(size), String(size).padStart(3, '0')]) {
      sizeCodes[text] = { ...defineCapacityCode(size * 1_000), keyText };
    }
    previousSize = size;
  }
  const frameFields = [defineCodeField(FAMILY, MANEUROP_FAMILIES), defineCodeField(CAPACITY, sizeCodes)];
  return defineFormat('reciprocating', frameFields, commonVoltageCodes, /[A-D]?V[EIM]/);
}

/** Defines `NTZ048A4LR1A`, whose digits are no capacity. */
function defineRefrigerationFormat(families: Record<string, FieldCode>, sizes: string): FormatDefinition {
  const frameFields = [defineCodeField(FAMILY, families), defineRangeField(sizes), APPROVAL_INDEX];
  return defineFormat('reciprocating', frameFields, '1 3 4', /L[BR]\d[AB]?|V[IM]/);
}

export function defineReciprocatingFormats(): FormatDefinition[] {
  return [
    defineManeuropFormat('18JA 22JC 28JE 32JF 36JG 40JH 44HJ 45HJ 50HK 51HK 56HL 57HL 64HM 65HM', '1 3 4 7'),
    defineManeuropFormat('72HN 73HN 80HP 81HP 100HS 125HU 144HV 160HW', '3 4 7'),
    defineRefrigerationFormat(
      { NTZ: { meaning: 'Recip, freezer', applications: ['low'], refrigerants: ['R-404A'], oil: 'POE' } },
      '048 068 096 108 136 215 271',
    ),
    defineRefrigerationFormat(
      { MPZ: { ...MEDIUM_DUTY, meaning: 'Recip, cooler', refrigerants: ['R-404A'] } },
      '034 038 048 054 061 068 086 108 122 136',
    ),
    // VTZ086AGNR1A
    {
      type: 'reciprocating',
      minimumFieldCount: 2,
      isPermissive: true,
      fields: [
        defineCodeField(FAMILY, { VTZ: { ...INVERTER, meaning: 'Inverter' } }),
        defineSizeField(/[0-2]\d\d/),
        defineOpaqueMotorField(/[A-Z]\w{0,5}/, { presence: 'optional' }),
      ],
    },
  ];
}
