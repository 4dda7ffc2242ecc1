import { createRequire } from 'node:module';
import { renderAsync } from '@resvg/resvg-js';

export interface Nameplate {
  title: string;
  model: string;
  serial: string;
  /** Column headings and their values. */
  ratings: Record<string, string>;
  footer: string;
  /** The index of a character of `model` that is partly scratched off. */
  scratchIndex?: number;
}

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
);
const MODEL_LEFT = 230;
const CHARACTER_WIDTH = 46;

export function describeCompressorPlate(model: string, refrigerant: string, lra: string): Nameplate {
  const ratings = { VOLTS: '208-230', PH: '1', HZ: '60', LRA: lra };
  return { title: 'COMPRESSOR', model, serial: '04F61827B', ratings, footer: `USE WITH ${refrigerant}` };
}

function drawText(x: number, y: number, size: number, text: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}">${text}</text>`;
}

/** Renders a PNG of `plate`, 1000 by 600 pixels, centered on a compressor's shell. */
export async function renderNameplate(
  plate: Nameplate,
  { width = 1200, height = 800 } = {},
): Promise<Buffer> {
  const columns = Object.entries(plate.ratings).flatMap(([heading, value], index) => {
    const x = index === 0 ? 50 : 220 + index * 190;
    return [drawText(x, 310, 34, heading), drawText(x, 378, 50, value)];
  });
  const scratchX = MODEL_LEFT + ((plate.scratchIndex ?? 0) + 0.5) * CHARACTER_WIDTH;
  const scratch = `<path d="M${scratchX - 26} 176l56 -26" stroke="#CFC8B8" stroke-width="24" stroke-linecap="round"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Inter">
    <linearGradient id="shell">
      <stop stop-color="#14161A"/><stop offset="0.35" stop-color="#3C4148"/><stop offset="1" stop-color="#14161A"/>
    </linearGradient>
    <rect width="${width}" height="${height}" fill="url(#shell)"/>
    <g transform="translate(${width / 2} ${height / 2}) rotate(-1.5) translate(-500 -300)" fill="#1F2126">
      <rect width="1000" height="600" rx="24" fill="#E4E1D8"/>
      <path d="M0 100V24Q0 0 24 0H976Q1000 0 1000 24V100Z" fill="#B4B4B6"/>
      <path d="M50 250H950M50 420H950" stroke="#A5A39D" stroke-width="3"/>
      ${drawText(50, 68, 42, plate.title)}
      ${drawText(50, 196, 34, 'MODEL')}${drawText(MODEL_LEFT, 204, 70, plate.model)}
      ${plate.scratchIndex === undefined ? '' : scratch}
      ${columns.join('')}
      ${drawText(50, 490, 38, `S/N ${plate.serial}`)}${drawText(50, 556, 38, plate.footer)}
    </g>
  </svg>`;
  return (await renderAsync(svg, { font: { loadSystemFonts: false, fontFiles: [FONT_PATH] } })).asPng();
}
