import type { ProductSummary } from '@coilside/domain';

/** Returns the name before the first comma of every description, such as "Dual run capacitor", if all are such parts. */
export function findCommonName(products: readonly ProductSummary[]): string | undefined {
  const names = products.map(({ kind, description }) =>
    kind === 'part' ? /^[^,\d]+(?=, \S)/.exec(description)?.[0] : undefined,
  );
  return new Set(names).size === 1 ? names[0] : undefined;
}
