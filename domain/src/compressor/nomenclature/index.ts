import { once, uniq } from 'es-toolkit';
import { BITZER } from './bitzer';
import { BRISTOL } from './bristol';
import { CARLYLE } from './carlyle';
import { COPELAND } from './copeland';
import { CUBIGEL } from './cubigel';
import { DAIKIN } from './daikin';
import { DANFOSS } from './danfoss';
import { EMBRACO } from './embraco';
import { GMCC } from './gmcc';
import { HIGHLY } from './highly';
import { KULTHORN } from './kulthorn';
import { LG } from './lg';
import { MITSUBISHI } from './mitsubishi';
import type { BrandNomenclature, ModelFormat } from './modelFormat';
import { PANASONIC } from './panasonic';
import { SECOP } from './secop';
import { TECUMSEH } from './tecumseh';
import { ALLIANCE, TRANE } from './trane';

const BRANDS: BrandNomenclature[] = [
  COPELAND,
  TECUMSEH,
  BRISTOL,
  DANFOSS,
  EMBRACO,
  LG,
  CARLYLE,
  BITZER,
  ALLIANCE,
  TRANE,
  SECOP,
  GMCC,
  HIGHLY,
  PANASONIC,
  MITSUBISHI,
  DAIKIN,
  CUBIGEL,
  KULTHORN,
];

function listBrandWords({ name, aliases }: BrandNomenclature): string[] {
  return [name.toLowerCase(), ...aliases];
}

/** The makers whose model numbers decode, the most common in the US first. */
export const COMPRESSOR_BRAND_NAMES: readonly string[] = BRANDS.map(({ name }) => name);

/** Every word that names one of those makers, in lower case: `copeland`, `emerson`, `lg`. Match whole words only. */
export const COMPRESSOR_BRAND_WORDS: readonly string[] = uniq(BRANDS.flatMap(listBrandWords));

/** The makers whose name on a unit says nothing about its compressor. */
export const EQUIPMENT_BRAND_NAMES = BRANDS.flatMap(({ name, isEquipmentMaker }) =>
  isEquipmentMaker ? name : [],
);

/** Returns the makers that `text` names: `Copeland` for `Emerson scroll`. */
export function listNamedBrands(text: string): string[] {
  const words = text.toLowerCase().split(/[^a-z0-9]+/);
  return BRANDS.filter((brand) => listBrandWords(brand).some((word) => words.includes(word))).map(
    ({ name }) => name,
  );
}

export const getModelFormats = once((): ModelFormat[] =>
  BRANDS.flatMap(({ name, defineFormats }) => defineFormats().map((format) => ({ ...format, brand: name }))),
);
