import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getCalendarDate } from '@coilside/domain';
import { addDays } from 'date-fns/addDays';
import { PRODUCT_ROWS } from '../products';
import type { CsvRow } from '../sampleProduct';
import { type PromotionArtwork, renderPromotionImage } from './renderPromotionImage';

interface SamplePromotion extends PromotionArtwork {
  code: string;
  title: string;
  body: string;
  /** The first and last valid day, in days from today. */
  validDays: [number, number];
  storeCode?: string;
  /** Selects the listed products by part number. */
  partNoPattern?: RegExp;
  discountPercent?: number;
}

const PROMOTIONS: SamplePromotion[] = [
  {
    code: 'FAN-MOTORS',
    title: '15% off condenser fan motors',
    body: 'Restock the truck with 1075 rpm motors. No code needed.',
    partNoPattern: /^MTR-\d+1075$/,
    discountPercent: 15,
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
    title: 'Fort Worth: 20% off contactors',
    body: 'Mix and match any Voltara contactors. The discount applies when you pick up at Fort Worth.',
    partNoPattern: /^CON-/,
    discountPercent: 20,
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
    PROMOTIONS.map(async (promotion) => {
      const { code, title, body, validDays, storeCode, partNoPattern, discountPercent } = promotion;
      const imagePath = `${code.toLowerCase()}.png`;
      await writeFile(join(directory, imagePath), await renderPromotionImage(promotion));
      return {
        promotion_code: code,
        title,
        body,
        image_path: imagePath,
        store_codes: storeCode,
        part_nos: PRODUCT_ROWS.map((row) => String(row.part_no))
          .filter((partNo) => partNoPattern?.test(partNo))
          .join(';'),
        discount_percent: discountPercent,
        valid_from: getCalendarDate(addDays(now, validDays[0])),
        valid_to: getCalendarDate(addDays(now, validDays[1])),
      };
    }),
  );
}
