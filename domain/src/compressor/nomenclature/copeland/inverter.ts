import {
  AC_DUTY,
  FAMILY,
  INVERTER,
  POE_OIL,
  UNCONFIRMED_REFRIGERANT,
  defineCodeField,
  definePatternField,
  defineSeriesField,
  defineSizeField,
  shareCode,
} from '../fields';
import type { FieldCode, FormatDefinition } from '../modelFormat';
import { BILL_OF_MATERIAL, ELECTRICAL_CODE } from './motors';

function defineFamilyCode(refrigerant: string): FieldCode {
  return { ...AC_DUTY, ...INVERTER, meaning: `Inverter ${refrigerant}`, refrigerants: [refrigerant] };
}

/** Defines `ZPV0382E-2E9-130`: the number is displacement, and the motor code names a drive, not a line supply. */
export function defineInverterFormat(): FormatDefinition {
  return {
    type: 'scroll',
    minimumFieldCount: 2,
    fields: [
      defineCodeField(FAMILY, {
        ...shareCode('ZPV XPV ZHV', defineFamilyCode('R-410A')),
        ZPVU: { ...defineFamilyCode('R-410A'), isRare: true },
        YPV: defineFamilyCode('R-32'),
        YAV: { ...defineFamilyCode('R-454B'), ...UNCONFIRMED_REFRIGERANT },
        ...shareCode('YHV XHV ZHW', { ...INVERTER, meaning: 'Inverter', isRare: true }),
      }),
      defineSizeField(/[0-2]\d\d/),
      defineSeriesField(/[1-8ACDFHLQRSWX]/, { commonCodes: ['2', '1'] }),
      defineCodeField(
        { label: 'Oil' },
        { E: POE_OIL, T: { meaning: 'Oil' }, ...shareCode('P U G', { meaning: 'Oil', isRare: true }) },
      ),
      definePatternField(ELECTRICAL_CODE, /\d[EX]9/, () => ({ meaning: 'Drive motor' })),
      BILL_OF_MATERIAL,
    ],
  };
}
