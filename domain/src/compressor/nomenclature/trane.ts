import {
  AC_DUTY,
  CAPACITY,
  ELECTRICAL,
  FAMILY,
  UNCONFIRMED_REFRIGERANT,
  UNCONFIRMED_SUPPLY,
  UNLISTED_CODE,
  defineAcFamilyCode,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  defineSeriesField,
  defineSizeField,
  defineSuffixField,
  defineSupplyCode,
  shareCode,
} from './fields';
import type { BrandNomenclature, FieldCode, FormatDefinition, ModelField } from './modelFormat';

const COMMERCIAL_SCROLL: FieldCode = { ...AC_DUTY, meaning: 'Scroll, A/C', modulation: null };

/** Defines `CSHW052K0A00`: family, size, voltage, unloading and options. It names no refrigerant. */
function defineCommercialFormat(
  families: Record<string, FieldCode>,
  sizeField: ModelField,
): FormatDefinition {
  return {
    type: 'scroll',
    minimumFieldCount: 2,
    isPermissive: true,
    fields: [
      defineCodeField(FAMILY, families),
      sizeField,
      defineCodeField(ELECTRICAL, {
        J: defineSupplyCode(3, ['200-230']),
        K: defineSupplyCode(3, ['460'], ['380-415']),
        D: defineSupplyCode(3, ['575']),
        X: defineSupplyCode(3, ['380']),
        ...shareCode('A F R', UNLISTED_CODE),
      }),
      defineCodeField(
        { ...ELECTRICAL, label: 'Unloading', presence: 'optional' },
        {
          0: { meaning: 'Single stage', modulation: 'single_stage' },
          2: { meaning: 'Two stage', modulation: 'two_stage' },
        },
      ),
      defineSuffixField(/[A-Z]\w{0,7}/),
    ],
  };
}

export const TRANE: BrandNomenclature = {
  name: 'Trane',
  aliases: [],
  isEquipmentMaker: true,
  defineFormats: () => [
    defineCommercialFormat(
      { CSHW: COMMERCIAL_SCROLL },
      definePatternField(CAPACITY, /0[4-9]\d/, (text) => defineCapacityCode(Number(text) * 1_000)),
    ),
    defineCommercialFormat(
      shareCode('CSHA CSHD CSHL CSHN', { ...COMMERCIAL_SCROLL, ...UNCONFIRMED_SUPPLY }),
      defineSizeField(/[0-3]\d\d/),
    ),
  ],
};

/** The residential scroll in Trane and American Standard units: `SXA036B1BPA`. No source confirms any of its codes. */
export const ALLIANCE: BrandNomenclature = {
  name: 'Alliance',
  aliases: [],
  defineFormats: () => [
    {
      type: 'scroll',
      minimumFieldCount: 3,
      isPermissive: true,
      fields: [
        definePatternField(FAMILY, /S[XPS][AR]/, (text) =>
          defineAcFamilyCode('Scroll', text.startsWith('SX') ? 'R-410A' : 'R-22', {
            ...UNCONFIRMED_REFRIGERANT,
            modulation: null,
          }),
        ),
        defineSizeField(/0[1-8]\d/),
        defineSeriesField(/[A-F]/),
        defineCodeField(ELECTRICAL, {
          1: defineSupplyCode(1, ['208-230'], [], UNCONFIRMED_SUPPLY),
          3: defineSupplyCode(3, ['208-230'], [], UNCONFIRMED_SUPPLY),
          4: defineSupplyCode(3, ['460'], [], UNCONFIRMED_SUPPLY),
          ...shareCode('2 5 7 W', UNLISTED_CODE),
        }),
        defineSuffixField(/[A-Z]\w{1,3}/),
      ],
    },
  ],
};
