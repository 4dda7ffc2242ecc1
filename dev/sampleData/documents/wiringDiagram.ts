import { chunk, uniq } from 'es-toolkit';
import { CIRCUITS, type CircuitSymbol, type DeviceCode, DEVICES, type Rung } from './circuits';
import { type DrawContent, drawHeading, MARGIN, type Pdf, TEXT_COLOR } from './pdfLayout';

const LEFT_RAIL_X = 72;
const RIGHT_RAIL_X = 540;
const RUNG_SPACING = 52;
const WIRE_COLORS = Object.entries({ BLK: TEXT_COLOR, RED: '#B91C1C', BRN: '#92400E', BLU: '#1D4ED8' });

/** SVG paths that span x from -18 to 18 on a wire at y = 0. */
const SYMBOL_PATHS: Record<CircuitSymbol, string> = {
  contact: 'M-18 0H-5M-5 -9V9M5 -9V9M5 0H18',
  switch: 'M-18 0H-12L13 -6M12 -6V0H18M0 -3V7M-5 12A5 5 0 0 1 5 12Z',
  capacitor: 'M-18 0H-3M-3 -9V9M7 -9Q-1 0 7 9M3 0H18',
  load: 'M-18 0A18 18 0 0 1 18 0A18 18 0 0 1 -18 0',
  heater: 'M-18 0L-15 -7L-9 7L-3 -7L3 7L9 -7L15 7L18 0',
};

function drawLabel(pdf: Pdf, text: string, x: number, y: number, color = TEXT_COLOR): void {
  pdf.font('Helvetica-Bold').fontSize(8).fillColor(color);
  pdf.text(text, x - 30, y, { width: 60, align: 'center' });
}

function drawDevice(pdf: Pdf, code: DeviceCode, x: number, y: number): void {
  const [symbol] = DEVICES[code];
  pdf.save().translate(x, y);
  pdf.rect(-18, -3, 36, 6).fill('white');
  pdf.path(SYMBOL_PATHS[symbol]).stroke(TEXT_COLOR).restore();
  drawLabel(pdf, code, x, symbol === 'load' ? y - 3 : y - 21);
}

function drawLadder(
  pdf: Pdf,
  heading: string,
  [leftLabel, rightLabel]: [string, string],
  rungs: Rung[],
): void {
  drawHeading(pdf, heading, 12);
  const top = pdf.y + 14;
  const bottom = top + rungs.length * RUNG_SPACING;
  for (const [label, x] of [
    [leftLabel, LEFT_RAIL_X],
    [rightLabel, RIGHT_RAIL_X],
  ] as const) {
    drawLabel(pdf, label, x, top - 11);
    pdf.lineWidth(2.2).moveTo(x, top).lineTo(x, bottom).stroke(TEXT_COLOR);
  }
  rungs.forEach((rung, rungIndex) => {
    const y = top + (rungIndex + 0.5) * RUNG_SPACING;
    const [colorName, color] = WIRE_COLORS[rungIndex] ?? ['BLK', TEXT_COLOR];
    pdf.lineWidth(1.3).moveTo(LEFT_RAIL_X, y).lineTo(RIGHT_RAIL_X, y).stroke(color);
    pdf.circle(LEFT_RAIL_X, y, 3).circle(RIGHT_RAIL_X, y, 3).fill(TEXT_COLOR);
    drawLabel(pdf, colorName, 405, y - 11, color);
    // The load is beside the right rail, and the devices that switch it start from the left.
    rung.forEach((code, index) =>
      drawDevice(pdf, code, index === rung.length - 1 ? 470 : 140 + index * 95, y),
    );
  });
  pdf.y = bottom;
}

export const drawWiringDiagram: DrawContent = (pdf, { category, models }) => {
  const { power, control } = CIRCUITS[category];
  const supply = uniq(models.map(({ specs }) => specs.Voltage)).join(' or ');
  const controlVoltage = models[0]?.specs['Control voltage'] ?? '24 V';
  drawLadder(pdf, `Power circuit, ${supply}, 60 Hz`, ['L1', category === 'furnace' ? 'N' : 'L2'], power);
  drawLadder(
    pdf,
    `Control circuit, ${controlVoltage}`,
    controlVoltage === '24 V' ? ['R', 'C'] : ['L1', 'L2'],
    control,
  );

  drawHeading(pdf, 'Legend', 12);
  const legendTop = pdf.y;
  const entries = uniq([...power, ...control].flat())
    .sort()
    .map((code) => `${code}: ${DEVICES[code][1]}`);
  chunk(entries, Math.ceil(entries.length / 3)).forEach((column, index) =>
    pdf.fontSize(9).text(column.join('\n'), MARGIN + index * 176, legendTop, { lineGap: 3 }),
  );
  pdf.y = legendTop + 84;
  drawHeading(pdf, 'Notes', 12);
  pdf
    .fontSize(9)
    .text(
      'Disconnect all power before servicing. Use copper conductors only. Replacement wire must be rated 105 °C. Devices are shown with the power off.',
    );
};
