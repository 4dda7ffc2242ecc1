import type { BrandNomenclature } from '../modelFormat';
import { defineFamilyFormats } from './hermetic';
import { defineInverterFormat } from './inverter';
import { defineLegacyWeldedFormats } from './legacyWelded';
import { SCROLL_FAMILIES } from './scrollFamilies';
import { defineSemiHermeticFormats } from './semiHermetic';
import { WELDED_FAMILIES } from './weldedFamilies';

export const COPELAND: BrandNomenclature = {
  name: 'Copeland',
  aliases: ['emerson', 'copelametic', 'copelaweld'],
  defineFormats: () => [
    ...Object.entries({ ...SCROLL_FAMILIES, ...WELDED_FAMILIES }).flatMap(defineFamilyFormats),
    ...defineLegacyWeldedFormats(),
    defineInverterFormat(),
    ...defineSemiHermeticFormats(),
  ],
};
