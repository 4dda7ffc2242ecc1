import {
  FAMILY,
  UNCONFIRMED_REFRIGERANT,
  defineOpaqueMotorField,
  definePatternField,
  defineRefrigerantCode,
  defineSeriesField,
  defineSizeField,
} from './fields';
import type { BrandNomenclature, FieldCode } from './modelFormat';

/** The first letter of the family is the refrigerant. The letter after the size keeps these apart from Secop's GS and NL. */
const ROWS: [familyPattern: RegExp, family: FieldCode, seriesPattern: RegExp][] = [
  [/G[DLPXSU][TYM]?/, defineRefrigerantCode('R-134a'), /[AMPRT]/],
  [/M[LPXSU][TY]?/, defineRefrigerantCode('R-404A'), /[FLRT]/],
  [/N[BLPXSU][CTY]/, defineRefrigerantCode('R-290', UNCONFIRMED_REFRIGERANT), /[LRT]/],
];

/** `GP12TB`: family, size, an application letter and a motor letter. No source explains the last two. */
export const CUBIGEL: BrandNomenclature = {
  name: 'Cubigel',
  aliases: ['huayi'],
  defineFormats: () =>
    ROWS.map(([familyPattern, family, seriesPattern]) => ({
      type: 'reciprocating',
      minimumFieldCount: 4,
      isPermissive: true,
      fields: [
        definePatternField(FAMILY, familyPattern, () => ({
          ...family,
          applications: ['low', 'medium', 'high'],
        })),
        defineSizeField(/[1-9]\d/),
        defineSeriesField(seriesPattern, { isCritical: true }),
        defineOpaqueMotorField(/[ABDEGJ3]/),
      ],
    })),
};
