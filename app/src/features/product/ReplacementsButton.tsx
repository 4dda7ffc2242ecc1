import type { ProductSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCrossRefQuery } from '../../api/crossref';
import { Button } from '../../components';
import { parseCrossRefQuery } from '../crossref/crossRefParams';
import { useWarrantyClaims } from '../crossref/useWarrantyClaims';
import { type UnitParams, useProductNavigation } from './useProductNavigation';

interface ReplacementsButtonProps {
  compressor: ProductSummary;
  unit: UnitParams;
  /** Also loads the matches ahead of the tap, so the label has their count and the results open at once. */
  isMainAction: boolean;
}

export function ReplacementsButton({
  compressor,
  unit,
  isMainAction,
}: ReplacementsButtonProps): ReactElement {
  const { openReplacements } = useProductNavigation();
  const isUnderWarranty = useWarrantyClaims(unit)(compressor.partNo) !== null;
  const { data: response } = useCrossRefQuery(
    isMainAction ? parseCrossRefQuery({ ...unit, model: compressor.partNo }, isUnderWarranty) : null,
  );
  const isOwnMatch = response?.matches.some(({ productId }) => productId === compressor.id);
  const replacementCount = (response?.matchCount ?? 0) - (isOwnMatch ? 1 : 0);
  return (
    <Button
      size="small"
      variant={isMainAction ? 'primary' : 'text'}
      icon="swap-horiz"
      label={replacementCount > 1 ? `See ${replacementCount} replacements` : 'See replacements'}
      onPress={() => openReplacements(compressor, unit)}
      style={styles.button}
    />
  );
}

// On a phone the basis wraps the button onto a row of its own.
const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 220 } });
