import type { KitCategory } from '../../schemas';

/** Holds a word of each pattern below, so that PostgreSQL can preselect the descriptions with it. */
export const KIT_WORD_PATTERN = 'dr[iy]er|acid|flush|start|relay|[0-9] ?(lb|#)';

/** Tools, spares and other products that merely mention a kit part: `Drier core`, `Refrigerant scale, 220 lb`. */
const OTHER_PRODUCT_PATTERN =
  /\b(air|adapter|bracket|cap tube|coil|compressor with|condenser|core|drain|dye|empty|gasket|gauge|gun|heater|hose|nozzle|oil|recovery|scale|shell|tankless|tool|torch|unit|valve|vent)s?\b/i;

/** The first one that matches decides, so a drier that does not say "suction" is for the liquid line. */
const CATEGORY_PATTERNS: [KitCategory, RegExp][] = [
  ['suction_line_drier', /^(?=.*\bsuc(t|tion)?\b).*dr[iy]er\b/i],
  ['liquid_line_drier', /drier\b|(filter|line)[ /-]?dryer\b/i],
  ['acid_test', /\bacid (test|check|detect)/i],
  ['flush', /\b(a\/?c|line ?set|line|system|rx-?11)[ -]flush\b|\bflush(ing)? (kit|solvent|agent)/i],
  ['start_kit', /\bstart(ing)? (kit|components)\b/i],
  ['start_relay', /\b(start|potential|current) relay\b/i],
  ['start_capacitor', /\bstart cap(acitor)?\b/i],
  ['refrigerant', /^(refrigerant\W+)?R-?\d{2,4}[a-z]{0,2}\W+(refrigerant\W+)?[\d.]+ ?(lb|#)/i],
];

/** Returns the category of a product that has none, as in most ERP exports. Run capacitors and contactors have ratings instead. */
export function inferKitCategory(description: string): KitCategory | null {
  const [category = null] = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(description)) ?? [];
  // An acid test names the oil that it is for.
  return category === 'acid_test' || !OTHER_PRODUCT_PATTERN.test(description) ? category : null;
}
