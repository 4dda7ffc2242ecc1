/** Renders the PNG icons in app/assets and app/public from logo.svg. Usage: `npx tsx dev/scripts/renderIcons.ts`. */
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** CSS applied to the `#background` and `#foreground` elements of logo.svg. */
  css?: string;
  foregroundScale?: number;
  cornerRadius?: number;
}

const ASSETS_DIRECTORY = new URL('../../app/assets/', import.meta.url);
const VIEW_BOX_CENTER = 512;
const CORNER_RADIUS = 232;
const HIDDEN_BACKGROUND_CSS = '#background { display: none }';

const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePx: 1024 },
  { fileName: 'adaptive-icon.png', sizePx: 1024, css: HIDDEN_BACKGROUND_CSS, foregroundScale: 0.7 },
  { fileName: 'splash-icon.png', sizePx: 1024, cornerRadius: CORNER_RADIUS },
  { fileName: 'favicon.png', sizePx: 96, cornerRadius: CORNER_RADIUS },
  { fileName: '../public/icons/apple-touch-icon.png', sizePx: 180 },
  { fileName: '../public/icons/icon-192.png', sizePx: 192, cornerRadius: CORNER_RADIUS },
  { fileName: '../public/icons/icon-512.png', sizePx: 512, cornerRadius: CORNER_RADIUS },
  { fileName: '../public/icons/icon-maskable-512.png', sizePx: 512, foregroundScale: 0.85 },
  // Android requires a white notification icon on a transparent background.
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    css: `${HIDDEN_BACKGROUND_CSS} #foreground path { stroke: white }`,
    foregroundScale: 1.3,
  },
];

function renderIcon(
  logoSvg: string,
  { sizePx, css = '', foregroundScale = 1, cornerRadius = 0 }: IconVariant,
): Buffer {
  const offset = VIEW_BOX_CENTER * (1 - foregroundScale);
  const svg = logoSvg
    .replace('id="background"', `$& rx="${cornerRadius}"`)
    .replace('id="foreground"', `$& transform="translate(${offset} ${offset}) scale(${foregroundScale})"`)
    .replace('</svg>', `<style>${css}</style>$&`);
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng();
}

const logoSvg = readFileSync(new URL('logo.svg', ASSETS_DIRECTORY), 'utf8');
for (const variant of ICON_VARIANTS) {
  writeFileSync(new URL(variant.fileName, ASSETS_DIRECTORY), renderIcon(logoSvg, variant));
}
