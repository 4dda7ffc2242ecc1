import { uniq } from 'es-toolkit';

/** The choices when nothing says which refrigerant a compressor runs on. */
export const COMPRESSOR_REFRIGERANTS: readonly string[] =
  'R-410A R-404A R-22 R-134a R-454B R-32 R-407C R-507A R-448A R-449A R-407A R-290 R-502 R-12'.split(' ');

/** Nonflammable refrigerants of like pressure, among which systems are retrofitted. */
const RETROFIT_GROUPS: readonly (readonly string[])[] = [
  ['R-22', 'R-407C', 'R-407A', 'R-421A', 'R-422D', 'R-427A', 'R-438A'],
  ['R-404A', 'R-507A', 'R-448A', 'R-449A', 'R-452A', 'R-407A', 'R-407F', 'R-502'],
  ['R-134a', 'R-513A', 'R-450A', 'R-12'],
];

/** Returns `refrigerants`, followed by their retrofits. R-410A and the flammable refrigerants have none. */
export function addRetrofitRefrigerants(refrigerants: readonly string[]): string[] {
  const groups = RETROFIT_GROUPS.filter((group) => group.some((name) => refrigerants.includes(name)));
  return uniq([...refrigerants, ...groups.flat()]);
}

/** Puts `refrigerants` in the order of `COMPRESSOR_REFRIGERANTS`, the others last. */
export function sortRefrigerants(refrigerants: readonly string[]): string[] {
  return uniq([...COMPRESSOR_REFRIGERANTS.filter((name) => refrigerants.includes(name)), ...refrigerants]);
}

export function isFlammableRefrigerant(refrigerant: string): boolean {
  return /^R-(32|290|600a?|1234\w+.*|452B|454[ABC]|455A)$/.test(refrigerant);
}
