import { formatCalendarDate, type ProductSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useWarrantyClaim } from '../../../features/crossref/useWarrantyClaim';
import type { CrossRefParams } from '../../../navigation/routes';

interface WarrantyClaimBannerProps {
  params: CrossRefParams;
  /** The product of the looked-up model, used when the catalog has no parts list for the unit. */
  sourcePart: ProductSummary | null;
  onOpenPart: (productId: string) => void;
}

export function WarrantyClaimBanner({
  params,
  sourcePart,
  onOpenPart,
}: WarrantyClaimBannerProps): ReactElement | null {
  const claim = useWarrantyClaim(params);
  if (!claim) return null;

  const part = claim.originalPart ?? sourcePart;
  const bannerProps = {
    tone: 'success',
    icon: 'verified-user',
    title: `Under warranty until ${formatCalendarDate(claim.coverage.endDate)}`,
  } as const;

  return part ? (
    <Banner
      {...bannerProps}
      message={`${part.partNo} is the original part to claim. Ask the store before you substitute.`}
      onPress={() => onOpenPart(part.id)}
    />
  ) : (
    <Banner
      {...bannerProps}
      message="A claim needs the original part. Ask the store before you substitute."
    />
  );
}
