import { formatCalendarDate, isLifetimeCoverage } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import type { WarrantyClaim } from '../../../features/crossref/useWarrantyClaims';

interface WarrantyClaimBannerProps {
  claim: WarrantyClaim;
  onOpenPart: (productId: string) => void;
}

export function WarrantyClaimBanner({
  claim: { coverage, originalPart },
  onOpenPart,
}: WarrantyClaimBannerProps): ReactElement {
  const bannerProps = {
    tone: 'success',
    icon: 'verified-user',
    title: isLifetimeCoverage(coverage)
      ? 'Under lifetime warranty'
      : `Under warranty until ${formatCalendarDate(coverage.endDate)}`,
  } as const;

  return originalPart ? (
    <Banner
      {...bannerProps}
      message={`Part to claim: ${originalPart.partNo}`}
      onPress={() => onOpenPart(originalPart.id)}
    />
  ) : (
    <Banner {...bannerProps} message="A claim needs the original part." />
  );
}
