import type { ReactElement } from 'react';
import { useComparisonLayout } from '../../features/crossref/comparison/useComparisonLayout';
import { useWarrantyClaims } from '../../features/crossref/useWarrantyClaims';
import { WarrantyLink } from '../../features/product/WarrantyLink';
import type { RootScreenProps } from '../../navigation/routes';
import { PartDetailLayout } from './PartDetailLayout';

export function PartDetailScreen({ route }: RootScreenProps<'PartDetail'>): ReactElement {
  const { id, ownSerial } = route.params;
  const comparisonLayout = useComparisonLayout(route.params);
  const findClaim = useWarrantyClaims(route.params);
  return (
    <PartDetailLayout
      key={id}
      productId={id}
      findClaim={findClaim}
      leading={<WarrantyLink serial={ownSerial} />}
      {...comparisonLayout}
    />
  );
}
