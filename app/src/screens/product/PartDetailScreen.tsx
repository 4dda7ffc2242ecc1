import type { ReactElement } from 'react';
import { useComparisonLayout } from '../../features/crossref/comparison/useComparisonLayout';
import { useWarrantyClaim } from '../../features/crossref/useWarrantyClaim';
import type { RootScreenProps } from '../../navigation/routes';
import { PartDetailLayout } from './PartDetailLayout';

export function PartDetailScreen({ route }: RootScreenProps<'PartDetail'>): ReactElement {
  const { id } = route.params;
  const comparisonLayout = useComparisonLayout(route.params);
  const claim = useWarrantyClaim(route.params);
  return <PartDetailLayout key={id} productId={id} orderNote={claim?.note} {...comparisonLayout} />;
}
