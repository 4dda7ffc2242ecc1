import { formatDiscount, getCalendarDate, type ProductAvailability } from '@coilside/domain';
import type { ReactElement, ReactNode } from 'react';
import { Banner, useCurrentMinute } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePromotionTerms } from './usePromotionTerms';

type StoreOffer = NonNullable<ProductAvailability['offers']>[number];

function OfferBanner({ offer, isApplied }: { offer: StoreOffer; isApplied: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { shortScope, endText } = usePromotionTerms(offer);
  const bannerProps = { tone: 'accent', icon: 'local-offer' } as const;
  return isApplied ? (
    <Banner
      {...bannerProps}
      title={offer.title}
      message={`Included in the price through ${endText}`}
      onPress={() => navigation.navigate('PromotionDetail', { id: offer.promotionId }, { pop: true })}
    />
  ) : (
    <Banner
      {...bannerProps}
      title={`${formatDiscount(offer)} at ${shortScope}`}
      message={`For pickup there, ordered by ${endText}`}
    />
  );
}

/** Shows the offer that the price of `product` includes, or else the best one that another store gives. */
export function OfferNotice({ product }: { product: ProductAvailability }): ReactNode {
  const today = getCalendarDate(useCurrentMinute());
  // A cached product can outlast its offers.
  const offers = product.offers?.filter(({ validTo }) => validTo >= today) ?? [];
  const appliedOffer = offers.find(({ promotionId }) => promotionId === product.offer?.promotionId);
  const offer = appliedOffer ?? offers[0];
  return offer && <OfferBanner offer={offer} isApplied={offer === appliedOffer} />;
}
