import type { EquipmentFamily } from '../equipment/types';
import { drawCabinet } from './cabinetDrawing';
import { type DrawContent, drawHeading, drawSection, drawTable, type Pdf } from './pdfLayout';

export function drawSpecTable(pdf: Pdf, { models }: EquipmentFamily): void {
  const specNames = Object.keys(models[0]?.specs ?? {}).filter((name) => name !== 'Application');
  drawTable(pdf, 'Specifications', [
    ['Model', ...models.map(({ partNo }) => partNo)],
    ...specNames.map((name) => [name, ...models.map(({ specs }) => specs[name] ?? '')]),
  ]);
}

export const drawSpecSheet: DrawContent = (pdf, family) => {
  drawHeading(pdf, `${family.code} series ${family.name}`, 22);
  drawSection(pdf, 'Standard features', [
    'Galvanized steel cabinet with a powder-coat finish',
    'One panel gives access to all controls',
    'Factory wired and run-tested, with safety switches installed',
  ]);
  drawSpecTable(pdf, family);
  drawHeading(pdf, 'Dimensions');
  drawCabinet(pdf, family.category);
};

export const drawPartsList: DrawContent = (pdf, { models }) => {
  models.forEach(({ partNo, components }, index) => {
    if (index > 0) pdf.addPage();
    const rows = components.map(([position, componentNo, qty = 1]) => [position, componentNo, String(qty)]);
    drawTable(pdf, partNo, [['Component', 'Part number', 'Quantity'], ...rows]);
  });
};

export const drawOwnerGuide: DrawContent = (pdf, { brand, name, category }) => {
  drawHeading(pdf, `Your ${brand} ${name}`, 24);
  pdf.text('A few minutes of care each season keeps your system quiet, efficient and under warranty.');
  drawCabinet(pdf, category);
  drawSection(pdf, 'Routine care', [
    'Check filters every month, and replace them when they look gray.',
    'Keep leaves, boxes and furniture at least two feet from the cabinet.',
    'Have a licensed technician inspect the system once a year.',
  ]);
  drawSection(pdf, 'Before you call for service', [
    'Check that the thermostat is on and set to the right mode.',
    'Check the breaker. If it trips a second time, leave it off and call your dealer.',
    'Write down the model and serial numbers from the nameplate.',
  ]);
  drawSection(pdf, 'Your warranty', [
    'Register within 60 days of installation for the longest coverage.',
    'Keep your invoices. Your dealer can look up coverage by serial number.',
  ]);
};
