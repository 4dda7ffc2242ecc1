import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { COMPRESSORS } from '../compressors';
import { PARTS } from '../parts';
import type { CsvRow } from '../sampleProduct';
import { drawHeading, drawTable, renderPdf } from './pdfLayout';

const DOCUMENTED_PART_NOS = ['APG031KAA', 'ZP31K6E-PFV-830', 'CAP-455R', 'CON-130', 'DRI-083S', 'MTR-16825'];

/** Writes the spec sheets of a few common parts to `directory`, and returns the import rows. */
export function writePartDocuments(directory: string): Promise<CsvRow[]> {
  const parts = [...COMPRESSORS, ...PARTS].filter(({ partNo }) => DOCUMENTED_PART_NOS.includes(partNo));
  return Promise.all(
    parts.map(async ({ partNo, brand, description, specs }) => {
      const filePath = `${partNo.toLowerCase()}-spec.pdf`;
      const content = await renderPdf(
        { brand: 'Sample catalog', title: 'Spec sheet', subtitle: partNo },
        (pdf) => {
          drawHeading(pdf, description, 22);
          drawTable(pdf, 'Specifications', [
            ['Part number', partNo],
            ['Brand', brand],
            ...Object.entries(specs),
          ]);
        },
      );
      await writeFile(join(directory, filePath), content);
      return { title: `${partNo} spec sheet`, type: 'spec', model_nos: partNo, file_path: filePath };
    }),
  );
}
