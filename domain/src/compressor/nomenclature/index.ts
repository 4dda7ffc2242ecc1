import { once } from 'es-toolkit';
import { BRISTOL } from './bristol';
import { COPELAND } from './copeland';
import { DANFOSS } from './danfoss';
import { EMBRACO } from './embraco';
import { LG } from './lg';
import type { BrandNomenclature, ModelFormat } from './modelFormat';
import { TECUMSEH } from './tecumseh';

const BRANDS: BrandNomenclature[] = [COPELAND, TECUMSEH, BRISTOL, DANFOSS, EMBRACO, LG];

function listBrandWords({ name, aliases }: BrandNomenclature): string[] {
  return [name.toLowerCase(), ...aliases];
}

/** The makers whose model numbers decode, the most common in the US first. */
export const COMPRESSOR_BRAND_NAMES: readonly string[] = BRANDS.map(({ name }) => name);

/** Every word that names one of those makers, in lower case: `copeland`, `emerson`, `lg`. Match whole words only. */
export const COMPRESSOR_BRAND_WORDS: readonly string[] = BRANDS.flatMap(listBrandWords);

/** Returns the makers that `text` names: `Copeland` for `Emerson scroll`. */
export function listNamedBrands(text: string): string[] {
  const words = text.toLowerCase().split(/[^a-z]+/);
  return BRANDS.filter((brand) => listBrandWords(brand).some((word) => words.includes(word))).map(
    ({ name }) => name,
  );
}

export const getModelFormats = once((): ModelFormat[] =>
  BRANDS.flatMap(({ name, defineFormats }) => defineFormats().map((format) => ({ ...format, brand: name }))),
);
