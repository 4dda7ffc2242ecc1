import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getCalendarDate } from '@coilside/domain';
import { addDays } from 'date-fns';
import type { CsvRow } from '../sampleProduct';
import { type PromotionArtwork, renderPromotionImage } from './renderPromotionImage';

interface SamplePromotion extends PromotionArtwork {
  code: string;
  title: string;
  body: string;
  /** The first and last valid day, in days from today. */
  validDays: [number, number];
  storeCode?: string;
}

const PROMOTIONS: SamplePromotion[] = [
  {
    code: 'FAN-MOTORS',
    title: '15% off condenser fan motors',
    body: 'Restock the truck. Every Torqon condenser fan motor from 1/8 to 1/2 hp is 15% off your account price, and the matching run capacitor is free. The discount is applied at the counter.',
    validDays: [-2, 24],
    palette: 'orange',
    illustrations: ['capacitor', 'motor', 'condenser'],
  },
  {
    code: 'CHANGE-OUT',
    title: 'Free filter drier with any compressor',
    body: 'Buy any scroll or reciprocating compressor and we add a DriLine liquid line drier at no charge. Bring the old compressor back within 30 days for a $25 core credit.',
    validDays: [-9, 40],
    palette: 'navy',
    illustrations: ['drier', 'compressor', 'capacitor'],
  },
  {
    code: 'A2L-CLASS',
    title: 'R-454B training and breakfast in Garland',
    body: 'A free one-hour class on A2L handling, leak sensors and recovery, every Thursday at 7 AM. Breakfast tacos are on us. Sign up at the Garland counter.',
    validDays: [-14, 5],
    storeCode: 'GAR',
    palette: 'ice',
    illustrations: ['compressor', 'condenser', 'drier'],
  },
  {
    code: 'CONTACTORS',
    title: 'Fort Worth: buy 10 contactors, get 2 free',
    body: 'Mix and match any Voltara one-pole and two-pole contactors. Limit 4 free per account, at the Fort Worth store only.',
    validDays: [-5, 16],
    storeCode: 'FTW',
    palette: 'navy',
    illustrations: ['capacitor', 'contactor', 'motor'],
  },
  {
    code: 'CAPACITORS',
    title: '20% off capacitors by the case',
    body: 'Any 12 Voltara dual run capacitors count as a case.',
    validDays: [-45, -10],
    palette: 'orange',
    illustrations: ['contactor', 'capacitor', 'motor'],
  },
];

/** Writes each promotion's image to `directory`, and returns the import rows. */
export function writePromotions(directory: string, now: Date): Promise<CsvRow[]> {
  return Promise.all(
    PROMOTIONS.map(async ({ code, title, body, validDays, storeCode, ...artwork }) => {
      const imagePath = `${code.toLowerCase()}.png`;
      await writeFile(join(directory, imagePath), await renderPromotionImage(artwork));
      return {
        promotion_code: code,
        title,
        body,
        image_path: imagePath,
        store_codes: storeCode,
        valid_from: getCalendarDate(addDays(now, validDays[0])),
        valid_to: getCalendarDate(addDays(now, validDays[1])),
      };
    }),
  );
}
