import type { Promotion } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { usePromotions } from '../../features/promotions/usePromotions';
import { usePromotionTerms } from '../../features/promotions/usePromotionTerms';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function UnreadBanner({ promotion }: { promotion: Promotion }): ReactElement {
  const navigation = useAppNavigation();
  const { summary } = usePromotionTerms(promotion);
  return (
    <Banner
      tone="accent"
      icon="local-offer"
      title={promotion.title}
      message={summary}
      onPress={() => navigation.navigate('Promotions')}
    />
  );
}

/** Shows the newest unread promotion, or nothing if all are read. */
export function PromotionBanner(): ReactElement | null {
  const [promotion] = usePromotions().unreadPromotions;
  return promotion ? <UnreadBanner promotion={promotion} /> : null;
}
