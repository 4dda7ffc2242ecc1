import { range } from 'es-toolkit';
import type { EquipmentCategory } from '../equipment/types';
import { BRAND_COLOR, type Pdf, TEXT_COLOR } from './pdfLayout';

const POINTS_PER_INCH = 4;

const CABINET_INCHES: Record<EquipmentCategory, [width: number, height: number, depth: number]> = {
  air_conditioner: [29, 32, 29],
  heat_pump: [33, 36, 33],
  furnace: [21, 34, 29],
  air_handler: [21, 45, 22],
  package_unit: [52, 34, 40],
  condensing_unit: [38, 22, 28],
};

/** Draws the cabinet's front and top views with their dimensions. */
export function drawCabinet(pdf: Pdf, category: EquipmentCategory): void {
  const [widthIn, heightIn, depthIn] = CABINET_INCHES[category];
  const [width, height, depth] = [
    widthIn * POINTS_PER_INCH,
    heightIn * POINTS_PER_INCH,
    depthIn * POINTS_PER_INCH,
  ];
  const top = pdf.y + 14;
  const [frontX, topViewX] = [276 - width, 336];

  pdf.lineWidth(1.2).roundedRect(frontX, top, width, height, 5).roundedRect(topViewX, top, width, depth, 5);
  pdf.fillAndStroke('#F1F5F9', TEXT_COLOR).lineWidth(0.6);
  for (const offset of range(14, height - 8, 7)) {
    pdf.moveTo(frontX + 8, top + offset).lineTo(frontX + width * 0.7, top + offset);
  }
  pdf.rect(frontX + width * 0.77, top + 14, width * 0.16, height * 0.4);
  for (const radius of range(8, Math.min(width, depth) / 2 - 4, 6)) {
    pdf.circle(topViewX + width / 2, top + depth / 2, radius);
  }
  pdf.stroke(BRAND_COLOR);

  const captionY = top + Math.max(height, depth) + 8;
  pdf.font('Helvetica').fontSize(9).fillColor(TEXT_COLOR);
  pdf.text(`Front: ${widthIn} × ${heightIn} in`, frontX, captionY, { width, align: 'center' });
  pdf.text(`Top: ${widthIn} × ${depthIn} in`, topViewX, captionY, { width, align: 'center' });
}
