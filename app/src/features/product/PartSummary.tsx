import type { Product } from '@coilside/domain';
import type { ReactElement } from 'react';
import {
  AppText,
  joinIdentifiers,
  joinUnits,
  PriceText,
  ProductTile,
  Row,
  Skeleton,
  SkeletonGroup,
  SkeletonList,
  Stack,
} from '../../components';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import { usePriceLabel } from '../account/usePriceLabel';

const TILE_SIZE = 112;

export function PartSummary({ product, isCached }: { product: Product; isCached: boolean }): ReactElement {
  const priceLabel = usePriceLabel(isCached);
  const arePricesHidden = useArePricesHidden();
  const { kind, brand, partNo, description, priceCents } = product;
  return (
    <Row gap="lg">
      <ProductTile product={product} size={TILE_SIZE} />
      <Stack flex gap="xxs">
        <AppText variant="overline" color="accentText" selectable>
          {kind === 'compressor' && brand !== '' && `${brand} `}
          <AppText>{joinIdentifiers(partNo)}</AppText>
        </AppText>
        <AppText headingLevel={2} variant="heading">
          {joinIdentifiers(joinUnits(description))}
        </AppText>
        <Row wrap align="baseline">
          <PriceText variant="figure" priceCents={priceCents} offer={product.offer} />
          {typeof priceCents === 'number' && !arePricesHidden && (
            <AppText variant="bodySmall">{priceLabel}</AppText>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

export function PartSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup label="Loading the part">
        <Row gap="lg">
          <Skeleton width={TILE_SIZE} height={TILE_SIZE} radius="card" />
          <Stack flex gap="md">
            <Skeleton width="40%" />
            <Skeleton />
            <Skeleton width="55%" height={32} />
          </Stack>
        </Row>
      </SkeletonGroup>
      <SkeletonList label="Loading stock" />
    </>
  );
}
