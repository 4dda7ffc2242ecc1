import type { Promotion } from '@coilside/domain';
import { type ReactElement, useEffect } from 'react';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  Row,
  Screen,
  Stack,
} from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { usePromotions } from '../../features/promotions/usePromotions';
import { usePromotionTerms } from '../../features/promotions/usePromotionTerms';
import { QueryState } from '../../features/query/QueryState';
import { useExternalActions } from '../../features/stores/useExternalActions';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import type { RootScreenProps } from '../../navigation/routes';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { markPromotionsRead } from '../../state/readPromotions';
import { PromotionImage } from './PromotionImage';
import { PromotionSkeleton } from './PromotionSkeleton';

function PromotionContent({ promotion }: { promotion: Promotion }): ReactElement {
  const { scope, validity } = usePromotionTerms(promotion);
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
      </Stack>
      <Card divided>
        <ListRow leading={<IconTile icon="event" />} title={validity} subtitle="When it runs" />
        <ListRow leading={<IconTile icon="storefront" />} title={scope} subtitle="Where it applies" />
      </Card>
    </>
  );
}

function PromotionActions(): ReactElement {
  const navigation = useAppNavigation();
  const { myStore } = useNearbyStores();
  const { callPhone } = useExternalActions();
  return (
    <ActionBar>
      <Row align="stretch">
        {myStore && (
          <Button
            flex
            variant="outline"
            icon="call"
            label="Call store"
            onPress={() => callPhone(myStore.phone)}
          />
        )}
        <Button
          flex
          icon="search"
          label="Find parts"
          onPress={() => openTab(navigation, 'Parts', { focus: 'search' })}
        />
      </Row>
    </ActionBar>
  );
}

/** Reads the promotion from the list, so it opens without a request and works offline. */
export function PromotionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PromotionDetail'>): ReactElement {
  const { query } = usePromotions();
  const promotion = query.data?.find(({ id }) => id === route.params.id);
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
      header={<ScreenHeader title="Promotion" />}
      footer={promotion && <PromotionActions />}
      width="form"
    >
      <QueryState query={query} skeleton={skeleton}>
        {() => (promotion ? <PromotionContent promotion={promotion} /> : fallback)}
      </QueryState>
    </Screen>
  );
}
