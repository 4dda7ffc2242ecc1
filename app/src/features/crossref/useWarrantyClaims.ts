import {
  type Coverage,
  findActiveCompressorCoverage,
  getCalendarDate,
  type ProductSummary,
} from '@coilside/domain';
import { findNamedCompressor } from '@coilside/domain/lookup';
import { compact } from 'es-toolkit';
import { useEquipment } from '../../api/crossref';
import { useWarrantyQuery } from '../../api/warranty';
import { useCurrentMinute } from '../../components';
import type { CrossRefParams } from '../../navigation/routes';
import { NOTE_PREFIXES } from '../../state/generatedNotes';

export interface WarrantyClaim {
  serial: string;
  coverage: Coverage;
  /** The compressor on the unit's parts list; null if the unit is not in the catalog. */
  originalPart: ProductSummary | null;
  /** The line for the order's note. */
  note: string;
}

/**
 * Returns a function that finds the claim for a compressor, given its model or part number. There is one only if
 * the unit `serial` has active compressor coverage and that compressor is its own. The own compressor of a unit
 * that is not in the catalog is the one that the user entered for it.
 */
export function useWarrantyClaims({
  serial,
  serialModel,
  equipmentId,
}: CrossRefParams): (compressorNo: string | undefined) => WarrantyClaim | null {
  const now = useCurrentMinute();
  const { data: record } = useWarrantyQuery({ serial, model: serialModel });
  const coverage = record && findActiveCompressorCoverage(record.coverages, getCalendarDate(now));
  // The record names only the first compressor of a unit with several.
  const { equipment } = useEquipment(coverage && record.catalogModel?.id);

  return (compressorNo = '') => {
    if (!coverage) return null;
    const { catalogModel } = record;
    const ownCompressors = compact([
      catalogModel?.compressor,
      ...(equipment?.components ?? []).flatMap((component) => [component, component.successor]),
    ]).filter(({ kind }) => kind === 'compressor');
    const originalPart = findNamedCompressor(ownCompressors, compressorNo) ?? null;
    if (catalogModel ? !originalPart : equipmentId) return null;

    const note = `${NOTE_PREFIXES.warrantyClaim} serial ${record.serial}, model ${record.model}.`;
    return { serial: record.serial, coverage, originalPart, note };
  };
}
