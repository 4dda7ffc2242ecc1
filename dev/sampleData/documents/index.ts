import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EQUIPMENT_FAMILIES } from '../equipment';
import type { CsvRow } from '../sampleProduct';
import { drawInstallationGuide } from './installationGuide';
import { drawOwnerGuide, drawPartsList, drawSpecSheet } from './literature';
import { writePartDocuments } from './partDocuments';
import { type DrawContent, renderPdf } from './pdfLayout';
import { drawWiringDiagram } from './wiringDiagram';

const DOCUMENTS: [type: string, title: string, drawContent: DrawContent][] = [
  ['wiring', 'Wiring diagram', drawWiringDiagram],
  ['install', 'Installation guide', drawInstallationGuide],
  ['spec', 'Spec sheet', drawSpecSheet],
  ['consumer', 'Owner’s guide', drawOwnerGuide],
  ['other', 'Repair parts list', drawPartsList],
];

function writeEquipmentDocuments(directory: string): Promise<CsvRow[]> {
  return Promise.all(
    EQUIPMENT_FAMILIES.flatMap((family) =>
      DOCUMENTS.map(async ([type, title, drawContent]) => {
        const filePath = `${family.code.toLowerCase()}-${type}.pdf`;
        const header = { brand: family.brand, title, subtitle: `${family.code} series ${family.name}` };
        await writeFile(
          join(directory, filePath),
          await renderPdf(header, (pdf) => drawContent(pdf, family)),
        );
        return {
          title: `${family.code} ${family.name} ${title.toLowerCase()}`,
          type,
          model_nos: family.models.map(({ partNo }) => partNo).join(';'),
          file_path: filePath,
        };
      }),
    ),
  );
}

/** Writes every sample PDF to `directory`, and returns the import rows. */
export async function writeDocuments(directory: string): Promise<CsvRow[]> {
  return [...(await writeEquipmentDocuments(directory)), ...(await writePartDocuments(directory))];
}
