import type { ReactElement } from 'react';
import {
  type ComparisonLayout,
  useComparisonLayout,
} from '../../features/crossref/comparison/useComparisonLayout';
import { hasLookup } from '../../features/crossref/crossRefParams';
import { useWarrantyClaims } from '../../features/crossref/useWarrantyClaims';
import { WarrantyLink } from '../../features/product/WarrantyLink';
import type { RootScreenProps } from '../../navigation/routes';
import { PartDetailLayout } from './PartDetailLayout';

type PartProps = Pick<RootScreenProps<'PartDetail'>, 'route'>;

function Part({ route, ...comparisonLayout }: PartProps & Partial<ComparisonLayout>): ReactElement {
  const { id, ownSerial } = route.params;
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

function ComparedPart({ route }: PartProps): ReactElement {
  return <Part route={route} {...useComparisonLayout(route.params)} />;
}

/** Only a part that was opened from a cross-reference runs the lookup, which loads the device's compressor catalog. */
export function PartDetailScreen({ route }: PartProps): ReactElement {
  return hasLookup(route.params) ? <ComparedPart route={route} /> : <Part route={route} />;
}
