/** `body` is a filled outline, `line` an unfilled detail and `accent` an orange connection. */
type LayerStyle = 'body' | 'line' | 'accent';
type Layer = readonly [style: LayerStyle, pathData: string, rotationDegrees?: number];

function createRectPath(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}z`
  );
}

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  return createRectPath(centerX - radius, centerY - radius, 2 * radius, 2 * radius, radius);
}

const FAN_BLADE_PATH = 'M29 27C22 22 19 14 23 8c6-4 16-3 21 2-1 8-4 13-9 17z';

/** The layers of each illustration on a 64 × 64 grid, back to front. */
export const ILLUSTRATIONS = {
  capacitor: [
    ['accent', 'M25 15V8M32 15V6M39 15V8'],
    ['body', 'M21 19h22v34a4 4 0 0 1-4 4H25a4 4 0 0 1-4-4z'],
    ['body', createRectPath(19, 15, 26, 5, 2)],
    ['line', 'M25 38h4.5M29.5 33v10M34.5 33v10M34.5 38H39'],
  ],
  compressor: [
    ['accent', 'M44 12h6a3 3 0 0 0 3-3V6M20 27h-8M20 31h-8M12 25.5v7'],
    ['body', 'M20 52V14c0-6 5-9 12-9s12 3 12 9v38z'],
    ['body', createRectPath(18.5, 16, 27, 3.5, 1.5) + createRectPath(37, 25, 11, 11, 2)],
    ['accent', createRectPath(24.5, 39, 10, 7, 1)],
    ['body', 'M19 51h26l6 4.5H13z'],
    ['line', 'M41 30.5h3M16 56v3h5v-3M43 56v3h5v-3'],
  ],
  condenser: [
    ['accent', 'M18 13c3-6 25-6 28 0M32 9v4M25 10l-1 3M39 10l1 3'],
    ['body', createRectPath(11, 16, 42, 38, 3)],
    ['body', createRectPath(9, 13, 46, 6, 2)],
    ['line', 'M16 25h21M16 31h21M16 37h21M16 43h21M16 49h21M42 19v35M16 54v3h6v-3M42 54v3h6v-3'],
    ['accent', 'M48 43h11M48 48h11M46 25h3'],
  ],
  contactor: [
    ['accent', 'M23 15V8M41 15V8M23 49v7M41 49v7'],
    ['line', 'M15 27H9v10h6M49 27h6v10h-6'],
    ['body', createRectPath(15, 15, 34, 34, 4)],
    ['line', createRectPath(25, 28, 14, 8, 1.5)],
    ['line', createCirclePath(23, 21.5, 2) + createCirclePath(41, 21.5, 2)],
    ['line', createCirclePath(23, 42.5, 2) + createCirclePath(41, 42.5, 2)],
  ],
  drier: [
    ['accent', 'M13 30H3v4h10M51 30h10v4H51', -35],
    ['body', createRectPath(13, 21, 38, 22, 9), -35],
    ['line', 'M21 21.5v21M43 21.5v21M26.5 32h11M34 28.5l3.5 3.5-3.5 3.5', -35],
  ],
  motor: [
    ['accent', 'M47 30h13v4H47'],
    ['body', 'M42 26h5v12h-5'],
    ['body', createRectPath(7, 17, 35, 30, 6)],
    ['line', 'M14 17v30M35 17v30M20 26h9M20 32h9M20 38h9M22 47v3a6 6 0 0 1-6 6h-5'],
  ],
  furnace: [
    ['accent', 'M36 11V5h6v6M48 26h5a3 3 0 0 1 3 3v8'],
    ['body', createRectPath(16, 11, 32, 47, 3)],
    ['line', 'M16 34h32M22 18h20M22 23h20M22 28h20' + createCirclePath(32, 46, 7)],
    ['accent', createCirclePath(32, 46, 2)],
  ],
  condensingUnit: [
    ['accent', 'M49 27v-5a3 3 0 0 0-3-3h-8M56 38h5'],
    ['body', createRectPath(6, 14, 32, 35, 3) + 'M42 49V33c0-4 3-6 7-6s7 2 7 6v16z'],
    ['body', createRectPath(4, 48, 55, 4, 1.5)],
    [
      'line',
      createCirclePath(22, 31, 11) + 'M22 20v8M22 34v8M11 31h8M25 31h8M42 35h14M10 52v3h5v-3M48 52v3h5v-3',
    ],
    ['accent', createCirclePath(22, 31, 3)],
  ],
  controlBoard: [
    ['accent', 'M19 49v7M28 49v7M36 49v7M45 49v7'],
    ['body', createRectPath(8, 11, 48, 38, 3)],
    [
      'line',
      createRectPath(16, 21, 14, 11, 1.5) + 'M20 21v-4M26 21v-4M20 32v4M26 32v4M30 27h5l5 7h9M14 49v-7h36v7',
    ],
    ['accent', createCirclePath(46, 21, 3.5)],
  ],
  valve: [
    ['accent', 'M21 35H9v5h12M35 35h10v5H35M25.5 48v10h5V48M28 13v-2c0-6 26-8 26 3v8'],
    ['body', 'M24 20h8v9h-8z' + createRectPath(51, 22, 6, 20, 3)],
    ['body', createRectPath(14, 13, 28, 8, 4) + createRectPath(21, 28, 14, 20, 3)],
    ['line', 'M28 34v8M25.5 39.5 28 42l2.5-2.5'],
  ],
  coil: [
    [
      'accent',
      'M14 19H4M50 19h3a4.3 4.3 0 0 1 0 8.6h-3M14 27.7h-3a4.3 4.3 0 0 0 0 8.6h3M50 36.4h3a4.3 4.3 0 0 1 0 8.6h-3M14 45H4',
    ],
    ['body', createRectPath(14, 12, 36, 40, 2)],
    ['line', 'M20 17v30M26 17v30M32 17v30M38 17v30M44 17v30'],
  ],
  fanBlade: [
    ['body', FAN_BLADE_PATH],
    ['body', FAN_BLADE_PATH, 120],
    ['body', FAN_BLADE_PATH, 240],
    ['body', createCirclePath(32, 32, 7)],
    ['accent', createCirclePath(32, 32, 2.5)],
  ],
  thermostat: [
    ['body', createRectPath(7, 14, 50, 36, 6)],
    ['line', createRectPath(13, 20, 27, 18, 2) + 'M19 25h5l-3 8M28 25h5v4h-5v4h5M15 44h5M25 44h5'],
    ['accent', 'M45 27l3.5-4 3.5 4M45 35l3.5 4 3.5-4'],
  ],
  transformer: [
    ['accent', 'M27 16v-3a5 5 0 0 0-5-5h-5M37 16v-3a5 5 0 0 1 5-5h5'],
    ['body', createRectPath(12, 21, 40, 30, 2)],
    ['body', createRectPath(22, 16, 20, 35, 4)],
    ['body', createRectPath(7, 50, 50, 5, 2)],
    ['line', 'M12 28h10M12 35h10M12 42h10M42 28h10M42 35h10M42 42h10'],
    ['accent', 'M34 25l-6 9h8l-6 9'],
  ],
  relay: [
    ['accent', 'M20 46v10h4V46M30 46v10h4V46M40 46v10h4V46'],
    ['body', createRectPath(15, 11, 34, 32, 4)],
    ['body', createRectPath(12, 41, 40, 5, 2)],
    ['line', 'M21 30h5l11-8M38 30h5' + createCirclePath(26, 30, 1) + createCirclePath(38, 30, 1)],
  ],
  cylinder: [
    ['line', 'M22 22l-3-12a3 3 0 0 1 3-4h3M42 22l3-12a3 3 0 0 0-3-4h-3M23 55v3h18v-3'],
    ['accent', 'M32 20v-9M28 11h8M32 15.5h5'],
    ['body', createRectPath(15, 20, 34, 35, 10)],
    ['line', 'M15 31h34M15 45h34'],
    ['accent', 'M27 38h10M29.5 34.5l5 7M34.5 34.5l-5 7'],
  ],
  airFilter: [
    ['body', createRectPath(11, 8, 42, 48, 3)],
    ['line', createRectPath(16, 13, 32, 31, 1) + 'M19 13l4.3 31 4.4-31L32 44l4.3-31 4.4 31L45 13'],
    ['accent', 'M26 50h12M35.5 47.5 38 50l-2.5 2.5'],
  ],
  bottle: [
    ['accent', createRectPath(18, 8, 14, 7, 1.5) + createRectPath(44, 20, 10, 5, 1.5)],
    [
      'body',
      'M20 15h10v4c5 1 8 4 8 8v26a4 4 0 0 1-4 4H16a4 4 0 0 1-4-4V27c0-4 3-7 8-8zM45 25h8v28a4 4 0 0 1-8 0z',
    ],
    ['line', 'M12 30h26M12 50h26M45 41h8'],
    ['accent', 'M25 34.5c2 3 3.5 5 3.5 7a3.5 3.5 0 0 1-7 0c0-2 1.5-4 3.5-7z'],
  ],
  carton: [
    ['body', 'M32 8l22 11v26L32 56 10 45V19z'],
    ['line', 'M10 19l22 11 22-11M32 30v26M15 40l7 3.5'],
    ['accent', 'M21 13.5l22 11v9'],
  ],
} as const satisfies Record<string, readonly Layer[]>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
