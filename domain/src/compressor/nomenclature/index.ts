import { BRISTOL_FORMATS } from './bristol';
import { COPELAND_FORMATS } from './copeland';
import { DANFOSS_FORMATS } from './danfoss';
import { EMBRACO_FORMATS } from './embraco';
import { LG_FORMATS } from './lg';
import type { ModelFormat } from './modelFormat';
import { TECUMSEH_FORMATS } from './tecumseh';

export const MODEL_FORMATS: ModelFormat[] = [
  ...COPELAND_FORMATS,
  ...TECUMSEH_FORMATS,
  ...BRISTOL_FORMATS,
  ...DANFOSS_FORMATS,
  ...EMBRACO_FORMATS,
  ...LG_FORMATS,
];

/** The names under which each brand appears on plates and in listings. */
export const BRAND_NAME_PATTERNS: Record<string, RegExp> = {
  Copeland: /copeland|emerson/i,
  Tecumseh: /tecumseh|hermetique/i,
  Bristol: /bristol/i,
  Danfoss: /danfoss|maneurop/i,
  Embraco: /embraco|aspera/i,
  LG: /\blg\b/i,
};
