import { normalizePartNumber } from '../../catalog/partNumber';

/** Returns "Part NEK6213GK2", which tells apart the products of one model; null when `partNo` only repeats `model`. */
export function formatPartLabel({ model, partNo }: { model: string; partNo: string }): string | null {
  return normalizePartNumber(partNo) === normalizePartNumber(model) ? null : `Part ${partNo}`;
}
