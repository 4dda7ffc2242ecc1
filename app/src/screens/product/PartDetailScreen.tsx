import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useComparisonLayout } from '../crossref/comparison/useComparisonLayout';
import { useWarrantyClaim } from '../crossref/useWarrantyClaim';
import { PartDetailLayout } from './PartDetailLayout';

export function PartDetailScreen({ route }: RootScreenProps<'PartDetail'>): ReactElement {
  const { id } = route.params;
  const comparisonLayout = useComparisonLayout(route.params);
  const claim = useWarrantyClaim(route.params);
  return <PartDetailLayout key={id} productId={id} orderNote={claim?.note} {...comparisonLayout} />;
}
