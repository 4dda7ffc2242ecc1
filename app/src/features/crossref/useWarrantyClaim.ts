import {
  type Coverage,
  findActiveCompressorCoverage,
  getCalendarDate,
  type ProductSummary,
} from '@coilside/domain';
import { useWarrantyQuery } from '../../api/warranty';
import { useCurrentMinute } from '../../components';
import type { CrossRefParams } from '../../navigation/routes';
import { NOTE_PREFIXES } from '../../state/generatedNotes';

export interface WarrantyClaim {
  coverage: Coverage;
  /** The compressor on the unit's parts list. */
  originalPart: ProductSummary | null;
  /** The line for the order's note. */
  note: string;
}

/** Returns null unless `params.serial` has active compressor coverage. It shares the warranty screen's cache. */
export function useWarrantyClaim({ serial, serialModel }: CrossRefParams): WarrantyClaim | null {
  const today = getCalendarDate(useCurrentMinute());
  const { data: record } = useWarrantyQuery({ serial, model: serialModel });
  const coverage = record && findActiveCompressorCoverage(record.coverages, today);
  if (!coverage) return null;

  return {
    coverage,
    originalPart: record.catalogModel?.compressor ?? null,
    note: `${NOTE_PREFIXES.warrantyClaim} serial ${record.serial}, model ${record.model}.`,
  };
}
