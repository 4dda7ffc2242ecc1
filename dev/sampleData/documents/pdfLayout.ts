import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { EquipmentFamily } from '../equipment/types';

export type Pdf = PDFKit.PDFDocument;
export type DrawContent = (pdf: Pdf, family: EquipmentFamily) => void;

interface PdfHeader {
  brand: string;
  title: string;
  subtitle: string;
}

export const MARGIN = 48;
const CONTENT_WIDTH = 516;
export const TEXT_COLOR = '#111827';
export const BRAND_COLOR = '#14467A';

function drawHeaderAndFooter(pdf: Pdf, { brand, title, subtitle }: PdfHeader, pageLabel: string): void {
  // An explicit height keeps text in the bottom margin from starting a new page.
  const line = { width: CONTENT_WIDTH, height: 30 };
  const rightLine = { ...line, align: 'right' } as const;
  pdf.rect(0, 0, pdf.page.width, 72).fill(BRAND_COLOR);
  pdf.fillColor('white').font('Helvetica-Bold').fontSize(22);
  pdf.text(brand.toUpperCase(), MARGIN, 28, { ...line, characterSpacing: 2 });
  pdf.fontSize(13).text(title, MARGIN, 23, rightLine);
  pdf.font('Helvetica').fontSize(10).text(subtitle, MARGIN, 41, rightLine);
  pdf.fillColor('#6B7280').fontSize(8);
  pdf.text(
    'Sample data for a fictional product. Do not use it to install or service equipment.',
    MARGIN,
    756,
    line,
  );
  pdf.text(pageLabel, MARGIN, 756, rightLine);
}

export function renderPdf(header: PdfHeader, drawContent: (pdf: Pdf) => void): Promise<Buffer> {
  const pdf = new PDFDocument({
    margins: { top: 96, bottom: 56, left: MARGIN, right: MARGIN },
    bufferPages: true,
    // A fixed date keeps the bytes, and so the stored file's name, the same on every run.
    info: { Title: `${header.title}: ${header.subtitle}`, CreationDate: new Date('2025-01-01T00:00:00Z') },
  });
  drawContent(pdf);
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    drawHeaderAndFooter(pdf, header, `Page ${pageIndex + 1} of ${pageCount}`);
  }
  pdf.end();
  return buffer(pdf);
}

export function drawHeading(pdf: Pdf, text: string, fontSize = 14): void {
  pdf.font('Helvetica-Bold').fontSize(fontSize).fillColor(BRAND_COLOR);
  pdf.text(text, MARGIN, pdf.y + 12).moveDown(0.4);
  pdf.font('Helvetica').fontSize(11).fillColor(TEXT_COLOR);
}

export function drawSection(pdf: Pdf, heading: string, items: string[]): void {
  drawHeading(pdf, heading);
  pdf.list(items, { bulletRadius: 1.8, textIndent: 14, lineGap: 2, paragraphGap: 5 });
}

/** The first of `rows` is the header. */
export function drawTable(pdf: Pdf, heading: string, rows: string[][]): void {
  drawHeading(pdf, heading);
  pdf.fontSize(8).table({
    data: rows,
    defaultStyle: { padding: [4, 3], border: [0, 0, 0.5, 0], borderColor: '#CBD5E1' },
    columnStyles: (index) => (index === 0 ? { width: 110 } : {}),
    rowStyles: (index) => (index === 0 ? { backgroundColor: '#DCE8F5' } : {}),
  });
}
