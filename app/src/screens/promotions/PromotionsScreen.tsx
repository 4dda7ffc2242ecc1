import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card, EmptyState, Row, Screen, Section, Stack, useBreakpoint } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { PromotionOptIn } from '../../features/promotions/PromotionOptIn';
import { usePromotions } from '../../features/promotions/usePromotions';
import { QueryState } from '../../features/query/QueryState';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import { DefaultStoreRow } from '../../features/stores/DefaultStoreRow';
import { markPromotionsRead } from '../../state/readPromotions';
import { PromotionCard } from './PromotionCard';
import { PromotionSkeleton } from './PromotionSkeleton';

export function PromotionsScreen(): ReactElement {
  const { query, unreadPromotions } = usePromotions();
  const columnCount = useBreakpoint().isTablet ? 2 : 1;
  const unreadIds = unreadPromotions.map(({ id }) => id);
  const markAllAction = { label: 'Mark all read', onPress: () => markPromotionsRead(unreadIds) };
  return (
    <Screen
      header={<ScreenHeader title="Promotions" actions={unreadIds.length > 0 ? [markAllAction] : []} />}
      {...usePullToRefresh(query.refetch)}
    >
      <QueryState
        query={query}
        skeleton={<PromotionSkeleton count={3} />}
        empty={
          <EmptyState
            icon="local-offer"
            title="No offers right now"
            message="New offers for your store show up here and on Home."
          />
        }
      >
        {(promotions) =>
          chunk(promotions, columnCount).map((row, rowIndex) => (
            <Row key={rowIndex} gap="lg" align="stretch">
              {range(columnCount).map((columnIndex) => {
                const promotion = row[columnIndex];
                return (
                  <Stack key={columnIndex} flex>
                    {promotion && (
                      <PromotionCard promotion={promotion} isUnread={unreadIds.includes(promotion.id)} />
                    )}
                  </Stack>
                );
              })}
            </Row>
          ))
        }
      </QueryState>
      <Section title="Offers depend on your store">
        <Card divided>
          <DefaultStoreRow />
        </Card>
        <PromotionOptIn />
      </Section>
    </Screen>
  );
}
