import type { Promotion } from '@coilside/domain';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ActionBar, AppText, Badge, Button, Card, EmptyState, Row, Screen, Stack } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { ViewOrderBar } from '../../features/product/list/ViewOrderBar';
import { usePromotions } from '../../features/promotions/usePromotions';
import { usePromotionTerms } from '../../features/promotions/usePromotionTerms';
import { CacheBanner, QueryState } from '../../features/query/QueryState';
import { useCallAction } from '../../features/stores/useCallAction';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import type { RootScreenProps } from '../../navigation/routes';
import { markPromotionsRead } from '../../state/readPromotions';
import { PromotionImage } from './PromotionImage';
import { PromotionProducts } from './PromotionProducts';
import { PromotionSkeleton } from './PromotionSkeleton';

function PromotionContent({ promotion }: { promotion: Promotion }): ReactElement {
  const { scope, shortScope, endText } = usePromotionTerms(promotion);
  useEffect(() => markPromotionsRead([promotion.id]), [promotion.id]);
  return (
    <>
      <Card padding="none">
        <PromotionImage imageUrl={promotion.imageUrl} />
      </Card>
      <Stack>
        <AppText headingLevel={2} variant="title">
          {promotion.title}
        </AppText>
        <AppText selectable color="textSupporting">
          {promotion.body}
        </AppText>
        <Row wrap>
          <Badge tone="accent" icon="event" label={`Ends ${endText}`} />
          <Badge icon="storefront" label={shortScope} />
        </Row>
        {scope !== shortScope && <AppText variant="bodySmall">At {scope}</AppText>}
      </Stack>
      {!!promotion.productCount && <PromotionProducts promotion={promotion} />}
    </>
  );
}

/** The footer of a promotion that lists no parts, such as a class or a deal at the counter. */
function CallStoreBar(): ReactNode {
  const { myStore } = useNearbyStores();
  const createCallAction = useCallAction();
  return (
    myStore && (
      <ActionBar>
        <Button {...createCallAction(myStore, 'Call store')} />
      </ActionBar>
    )
  );
}

/** Reads the promotion from the list, so it opens without a request and works offline. */
export function PromotionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PromotionDetail'>): ReactElement {
  const { query } = usePromotions();
  const promotion = query.data?.find(({ id }) => id === route.params.id);
  const hasProducts = !!promotion?.productCount;
  const skeleton = <PromotionSkeleton count={1} />;
  // A cached list can predate the promotion that a notification opened.
  const fallback = query.isFetching ? (
    skeleton
  ) : (
    <EmptyState
      icon="event-busy"
      tone="neutral"
      title="This offer isn't available"
      message="It may have ended, or it may be for another store."
      action={{ label: 'See current offers', onPress: () => navigation.popTo('Promotions') }}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Promotion" showPriceToggle={hasProducts} />}
      footer={hasProducts ? <ViewOrderBar showSavings /> : promotion && <CallStoreBar />}
      width="form"
    >
      {/* The list of parts has an offline banner of its own. */}
      {promotion && !hasProducts && <CacheBanner query={query} />}
      {promotion ? (
        <PromotionContent promotion={promotion} />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {() => fallback}
        </QueryState>
      )}
    </Screen>
  );
}
