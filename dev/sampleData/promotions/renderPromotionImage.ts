import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { renderAsync } from '@resvg/resvg-js';
import { range } from 'es-toolkit';

type Illustration = 'capacitor' | 'compressor' | 'condenser' | 'contactor' | 'drier' | 'motor';

const PALETTES = {
  navy: {
    from: '#0B1E3F',
    to: '#1D3F73',
    disc: '#24497F',
    line: '#FFFFFF',
    fill: '#0B1E3F',
    ring: '#FF6B00',
  },
  orange: {
    from: '#FF6B00',
    to: '#FF9A4D',
    disc: '#FFEFEB',
    line: '#0B1E3F',
    fill: '#FFFFFF',
    ring: '#0B1E3F',
  },
  ice: { from: '#BAE6FD', to: '#E0F2FE', disc: '#FFFFFF', line: '#0B1E3F', fill: '#E0F2FE', ring: '#0369A1' },
};

export interface PromotionArtwork {
  palette: keyof typeof PALETTES;
  illustrations: [left: Illustration, center: Illustration, right: Illustration];
}

async function drawDisc(
  name: Illustration,
  palette: keyof typeof PALETTES,
  x: number,
  y: number,
  radius: number,
): Promise<string> {
  const { disc, line, fill } = PALETTES[palette];
  const source = await readFile(join(import.meta.dirname, 'illustrations', `${name}.svg`), 'utf8');
  const drawing = source.replace(/#0B1E3F|#FFFFFF/g, (color) => (color === '#FFFFFF' ? fill : line));
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${disc}"/>
    <g transform="translate(${x} ${y}) scale(${radius / 42}) translate(-32 -32)">${drawing}</g>`;
}

/** Renders a 1200 x 600 PNG: three products on a condenser coil. */
export async function renderPromotionImage({
  palette,
  illustrations: [left, center, right],
}: PromotionArtwork): Promise<Buffer> {
  const { from, to, disc, ring } = PALETTES[palette];
  const fins = range(130, 1090, 20).map((x) => `M${x} 50V550`);
  const discs = await Promise.all([
    drawDisc(left, palette, 240, 350, 112),
    drawDisc(center, palette, 600, 300, 188),
    drawDisc(right, palette, 960, 250, 112),
  ]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600" fill="none">
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
    </linearGradient>
    <rect width="1200" height="600" fill="url(#background)"/>
    <path d="${fins.join('')}" stroke="${disc}" stroke-opacity="0.3" stroke-width="3"/>
    <path d="M0 100H1090a50 50 0 0 1 0 100H110a50 50 0 0 0 0 100H1090a50 50 0 0 1 0 100H110a50 50 0 0 0 0 100H1200"
      stroke="${disc}" stroke-opacity="0.5" stroke-width="20"/>
    <path d="M600 88a212 212 0 0 1 212 212M600 512a212 212 0 0 1-212-212"
      stroke="${ring}" stroke-width="10" stroke-linecap="round"/>
    ${discs.join('')}
  </svg>`;
  return (await renderAsync(svg, { font: { loadSystemFonts: false } })).asPng();
}
