import { uniq } from 'es-toolkit';

/** The choices when nothing says which refrigerant a compressor runs on. */
export const COMPRESSOR_REFRIGERANTS: readonly string[] =
  'R-410A R-404A R-22 R-134a R-454B R-32 R-407C R-507A R-448A R-449A R-407A R-290 R-502 R-12'.split(' ');

/** Nonflammable refrigerants of like pressure, among which systems are retrofitted. */
const RETROFIT_GROUPS: readonly (readonly string[])[] = [
  ['R-22', 'R-407C', 'R-407A', 'R-417A', 'R-421A', 'R-422B', 'R-422D', 'R-427A', 'R-438A'],
  ['R-404A', 'R-507A', 'R-448A', 'R-449A', 'R-452A', 'R-407A', 'R-407F', 'R-502'],
  ['R-134a', 'R-513A', 'R-450A', 'R-12'],
];

/** The CFCs, each with the interim refrigerants that replaced it before those of its group did. */
const INTERIM_REFRIGERANTS_BY_CFC: Readonly<Record<string, readonly string[]>> = {
  'R-12': ['R-401A', 'R-409A'],
  'R-502': ['R-22', 'R-402A', 'R-408A'],
};

/** Few systems still hold a CFC, so one on a plate does not say what is in the system now. */
export function isCfc(refrigerant: string): boolean {
  return refrigerant in INTERIM_REFRIGERANTS_BY_CFC;
}

/** Returns `refrigerants`, followed by their retrofits. R-410A and the flammable refrigerants have none. */
export function addRetrofitRefrigerants(refrigerants: readonly string[]): string[] {
  const groups = RETROFIT_GROUPS.filter((group) => group.some((name) => refrigerants.includes(name)));
  const interimRefrigerants = refrigerants.flatMap((name) => INTERIM_REFRIGERANTS_BY_CFC[name] ?? []);
  return uniq([...refrigerants, ...groups.flat(), ...interimRefrigerants]);
}

/** Puts `refrigerants` in the order of `COMPRESSOR_REFRIGERANTS`, the others last. */
export function sortRefrigerants(refrigerants: readonly string[]): string[] {
  return uniq([...COMPRESSOR_REFRIGERANTS.filter((name) => refrigerants.includes(name)), ...refrigerants]);
}

/** Returns the ASHRAE 34 class of a flammable `refrigerant`, also of one that the calculator has no table for. */
export function getFlammabilityClass(refrigerant: string | null): 'A2L' | 'A3' | null {
  if (/^R-(290|600a?|1270)$/.test(refrigerant ?? '')) return 'A3';
  return /^R-(32|1234.+|452B|454[ABC]|455A)$/.test(refrigerant ?? '') ? 'A2L' : null;
}
