import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { PartDetailLayout } from './PartDetailLayout';

export function PartDetailScreen({ route }: RootScreenProps<'PartDetail'>): ReactElement {
  const { id } = route.params;
  return <PartDetailLayout key={id} productId={id} />;
}
