import {
  CAPACITY,
  FAMILY,
  OIL,
  SERIES,
  defineCapacityCode,
  defineCodeField,
  definePatternField,
  splitCodes,
} from '../fields';
import type { FieldCode, FormatDefinition, ModelField } from '../modelFormat';
import type { CopelandFamily } from './family';
import { BILL_OF_MATERIAL, ELECTRICAL_FIELDS } from './motors';

const MULTIPLIERS: Record<string, number> = { C: 100, H: 100, K: 1_000, L: 1_000, M: 10_000 };
const MIN_LARGE_SCROLL_BTUH = 100_000;
const SERIES_CHARACTERS = '12345678ACFQWX';
/** Plausible series: every other character, except the oil letter E and the letters that resemble a digit. */
const RARE_SERIES_CHARACTERS = '9DHJKMNPRTUVY';

/**
 * Series S is sold in Asia: `ZP42KSE-PFZ`, `ZP31KSE-TFD-522`. Without a 50 Hz motor or a 4xx or 5xx suffix after it,
 * an S is a misread 5.
 */
const SERIES_S: FieldCode = {
  meaning: 'Series S',
  isRare: true,
  followedBy: /^E?(PF[SZ]|T[FE][MP]|[PT]..[45]..)/,
};

function defineCapacityField(family: CopelandFamily, minimumBtuh: number, maximumBtuh: number): ModelField {
  const defaultMultiplier = family.multipliers.charAt(0);
  const commonCodes = family.commonSizes?.split(' ').map((size) => size + defaultMultiplier);
  const pattern = new RegExp(`[1-9]?\\d\\d[${family.multipliers}]${family.requiresMultiplier ? '' : '?'}`);
  return definePatternField({ ...CAPACITY, commonCodes }, pattern, (text) => {
    const multiplier = MULTIPLIERS[text.slice(-1)];
    const size = parseInt(text, 10);
    const capacityBtuh = size * (multiplier ?? MULTIPLIERS[defaultMultiplier] ?? 0);
    if (capacityBtuh < minimumBtuh || capacityBtuh > maximumBtuh) return null;
    const isTerminal = multiplier === undefined;
    return family.hasUnknownRating
      ? { meaning: `Size ${size}`, isTerminal }
      : { ...defineCapacityCode(capacityBtuh), isTerminal };
  });
}

function defineFamilySeriesField(family: CopelandFamily, characters = SERIES_CHARACTERS): ModelField {
  const codes: Record<string, FieldCode> = { S: SERIES_S, ...family.seriesCodes };
  return definePatternField(
    { ...SERIES, commonCodes: splitCodes(family.commonSeries) },
    new RegExp(`[${characters}]|[${RARE_SERIES_CHARACTERS}S]`),
    (text) => codes[text] ?? { meaning: `Series ${text}`, isRare: !characters.includes(text) },
  );
}

function defineOilField({ oil, oilCodes, mineralOilFacts, isRare }: CopelandFamily): ModelField {
  return defineCodeField(
    {
      ...OIL,
      presence: oil === 'Mineral' || isRare ? 'optional' : 'usual',
      impliedKeyText: oil === 'POE' ? 'E' : undefined,
      omittedFacts: mineralOilFacts,
      commonCodes: Object.keys(oilCodes).slice(0, 1),
    },
    oilCodes,
  );
}

/** Defines the layout of `ZP31K5E-PFV-830`, once for each capacity range of `family`. */
export function defineFamilyFormats([name, family]: [string, CopelandFamily]): FormatDefinition[] {
  const familyField = defineCodeField(FAMILY, { [name]: family });
  const oilField = defineOilField(family);
  return family.ranges.map(([minimumBtuh, maximumBtuh, commonElectricalCodes, seriesCharacters]) => ({
    type: family.design,
    minimumFieldCount: 2,
    fields: [
      familyField,
      defineCapacityField(family, minimumBtuh, maximumBtuh),
      defineFamilySeriesField(family, seriesCharacters),
      oilField,
      {
        ...ELECTRICAL_FIELDS[minimumBtuh >= MIN_LARGE_SCROLL_BTUH ? 'largeScroll' : family.design],
        commonCodes: splitCodes(commonElectricalCodes),
      },
      BILL_OF_MATERIAL,
    ],
  }));
}
