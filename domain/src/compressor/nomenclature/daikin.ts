import {
  AC_DUTY,
  ELECTRICAL,
  FAMILY,
  UNCONFIRMED_REFRIGERANT,
  defineCodeField,
  defineOpaqueMotorField,
  definePatternField,
  defineSizeField,
  shareCode,
} from './fields';
import type { BrandNomenclature, FieldCode } from './modelFormat';

/** How the characters after the size begin, in one seller's list. */
const SERIES_REFRIGERANTS: [seriesPattern: RegExp, refrigerant: string][] = [
  [/^(BC|GA)/, 'R-22'],
  [/^G?P8/, 'R-410A'],
];

function decodeScrollSeries(text: string): FieldCode {
  const refrigerants = SERIES_REFRIGERANTS.flatMap(([pattern, name]) => (pattern.test(text) ? name : []));
  return { ...UNCONFIRMED_REFRIGERANT, meaning: 'Series, motor', refrigerants };
}

export const DAIKIN: BrandNomenclature = {
  name: 'Daikin',
  aliases: [],
  isEquipmentMaker: true,
  defineFormats: () => [
    // JT160BCBY1L
    {
      type: 'scroll',
      minimumFieldCount: 3,
      isPermissive: true,
      fields: [
        defineCodeField(FAMILY, { JT: { ...AC_DUTY, meaning: 'Scroll', modulation: null } }),
        defineSizeField(/1|[3-9]\d|[1-4]\d\d/),
        definePatternField(ELECTRICAL, /[A-Z]\w{2,7}/, decodeScrollSeries),
      ],
    },
    // 2YC36BXD
    {
      type: 'rotary',
      minimumFieldCount: 3,
      isPermissive: true,
      fields: [
        defineCodeField(
          FAMILY,
          shareCode('1YC 2YC', { ...AC_DUTY, meaning: 'Swing rotary', modulation: null }),
        ),
        defineSizeField(/[1-9]\d/),
        defineOpaqueMotorField(/[A-Z]{1,5}/),
      ],
    },
  ],
};
