import { formatItemCount, type OrderGroup, orderGroupSchema } from '@coilside/domain';
import { useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useOrdersQuery } from '../../api/orders';
import { useQuestionsQuery } from '../../api/questions';
import { Banner, ChipGroup, EmptyState, OrderCard, Screen, SkeletonCards } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader, useCartAction } from '../../features/header/ScreenHeader';
import { getOrderRouteName } from '../../features/orders/getOrderRouteName';
import { QuestionList } from '../../features/questions/QuestionList';
import { QueryList } from '../../features/query/QueryList';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { useCartItemCount } from '../../state/cart';

const GROUP_TEXT: Record<OrderGroup, { label: string; emptyTitle: string; emptyMessage: string }> = {
  active: {
    label: 'Active',
    emptyTitle: 'No active orders',
    emptyMessage: 'Order ahead, and your parts are waiting at the curb.',
  },
  draft: {
    label: 'Drafts',
    emptyTitle: 'No drafts',
    emptyMessage: 'Tap Save draft in your cart to keep a parts list for later.',
  },
  completed: {
    label: 'Done',
    emptyTitle: 'Nothing picked up yet',
    emptyMessage: 'Past orders stay here, so you can order the same parts again.',
  },
  cancelled: {
    label: 'Cancelled',
    emptyTitle: 'No cancelled orders',
    emptyMessage: 'An order that you or the store cancels shows up here.',
  },
};
const GROUP_OPTIONS = orderGroupSchema.options.map((value) => ({ value, label: GROUP_TEXT[value].label }));

function CartBanner(): ReactNode {
  const itemCount = useCartItemCount();
  const { onPress } = useCartAction();
  if (itemCount === 0) return null;
  return (
    <Banner
      tone="accent"
      icon="shopping-cart"
      title={`${formatItemCount(itemCount)} in your cart`}
      message="Review and send to the store"
      onPress={onPress}
    />
  );
}

function OwnQuestions(): ReactElement {
  const navigation = useAppNavigation();
  const { data: questions = [] } = useQuestionsQuery('user');
  return (
    <QuestionList
      questions={questions}
      party="store"
      onOpen={(id) => navigation.navigate('Question', { id })}
    />
  );
}

function OrderList({ group }: { group: OrderGroup }): ReactElement {
  const navigation = useAppNavigation();
  const query = useOrdersQuery(group);
  const { emptyTitle, emptyMessage } = GROUP_TEXT[group];
  return (
    <QueryList
      query={query}
      header={group === 'active' && <OwnQuestions />}
      keyExtractor={(order) => order.id}
      renderItem={({ item: order }) => (
        <OrderCard
          order={order}
          onPress={() => navigation.navigate(getOrderRouteName(order), { id: order.id })}
        />
      )}
      skeleton={<SkeletonCards />}
      cacheMessage="Orders may have moved on."
      empty={
        <EmptyState
          icon="receipt-long"
          title={emptyTitle}
          message={emptyMessage}
          action={{ label: 'Find a part', icon: 'search', onPress: () => openTab(navigation, 'Parts') }}
        />
      }
    />
  );
}

export function MyOrdersScreen(): ReactElement {
  const [group, setGroup] = useState<OrderGroup>('active');
  const variant = useRoute().name === 'MyOrders' ? 'standard' : 'large';
  return (
    <Screen
      scroll={false}
      gap="md"
      header={<ScreenHeader variant={variant} title="My Orders" showPriceToggle />}
    >
      <CartBanner />
      <AccessGate level="signed_in" purpose="see your orders">
        <ChipGroup
          layout="fill"
          label="Order state"
          options={GROUP_OPTIONS}
          value={group}
          onChange={setGroup}
        />
        <OrderList key={group} group={group} />
      </AccessGate>
    </Screen>
  );
}
