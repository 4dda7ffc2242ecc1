/** Returns the key by which part numbers compare: upper-case letters and digits. Mirrors SQL `normalize_key`. */
export function normalizePartNumber(partNo: string): string {
  return partNo.replace(/[^A-Za-z0-9]/g, '').toUpperCase();
}
