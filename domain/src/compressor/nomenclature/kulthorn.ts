import {
  ANY_TEXT,
  FAMILY,
  REFRIGERANT,
  UNCONFIRMED_REFRIGERANT,
  defineCodeField,
  defineOpaqueMotorField,
  defineRefrigerantCode,
  defineSeriesField,
  defineSizeField,
  shareCode,
} from './fields';
import type { BrandNomenclature, FormatDefinition } from './modelFormat';

/** Defines `WJ9460EK-SA`. It has Tecumseh's layout, but no source says that the digits are rated alike. */
function defineFormat(names: string): FormatDefinition {
  return {
    type: 'reciprocating',
    minimumFieldCount: 3,
    isPermissive: true,
    fields: [
      defineCodeField(FAMILY, shareCode(names, { meaning: 'Recip' })),
      defineSizeField(/\d[3-6]\d\d/),
      defineCodeField(REFRIGERANT, {
        E: defineRefrigerantCode('R-22'),
        Y: defineRefrigerantCode('R-134a', UNCONFIRMED_REFRIGERANT),
        Z: defineRefrigerantCode('R-404A', UNCONFIRMED_REFRIGERANT),
        A: defineRefrigerantCode('R-12', UNCONFIRMED_REFRIGERANT),
        U: defineRefrigerantCode('R-290', UNCONFIRMED_REFRIGERANT),
      }),
      defineSeriesField(/[A-RT-Z]{1,2}/, { presence: 'optional' }),
      defineOpaqueMotorField(/S[A-Z]|\d[A-Z]{0,2}/, { presence: 'optional', hyphenAfter: ANY_TEXT }),
    ],
  };
}

export const KULTHORN: BrandNomenclature = {
  name: 'Kulthorn',
  aliases: [],
  // Without the brand name, AE, AW and AZ are Tecumseh's.
  defineFormats: () => [
    defineFormat('WJ KA LA'),
    { ...defineFormat('AE AEA AW AZ AZA BA CA'), requiresBrandName: true },
  ],
};
