import type { ReactElement } from 'react';
import { useComparisonLayout } from '../../features/crossref/comparison/useComparisonLayout';
import { useWarrantyClaims } from '../../features/crossref/useWarrantyClaims';
import type { RootScreenProps } from '../../navigation/routes';
import { PartDetailLayout } from './PartDetailLayout';

export function PartDetailScreen({ route }: RootScreenProps<'PartDetail'>): ReactElement {
  const { id } = route.params;
  const comparisonLayout = useComparisonLayout(route.params);
  const findClaim = useWarrantyClaims(route.params);
  return <PartDetailLayout key={id} productId={id} findClaim={findClaim} {...comparisonLayout} />;
}
