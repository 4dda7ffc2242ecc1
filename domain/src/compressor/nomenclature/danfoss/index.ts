import type { BrandNomenclature } from '../modelFormat';
import { defineReciprocatingFormats } from './reciprocating';
import { defineScrollFormats } from './scroll';

export const DANFOSS: BrandNomenclature = {
  name: 'Danfoss',
  aliases: ['maneurop'],
  defineFormats: () => [...defineScrollFormats(), ...defineReciprocatingFormats()],
};
