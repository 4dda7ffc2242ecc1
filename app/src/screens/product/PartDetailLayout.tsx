import type { ReactElement, ReactNode } from 'react';
import { ActionBar, type AppHeaderProps, Screen } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { AddToOrderRow } from '../../features/product/AddToOrderRow';
import { PartContent } from '../../features/product/PartContent';
import { usePartDetail } from '../../features/product/usePartDetail';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';

interface PartDetailLayoutProps extends Pick<AppHeaderProps, 'title' | 'actions'> {
  productId: string;
  /** Precedes the part's own sections. */
  leading?: ReactNode;
  /** An `ActionBar` with another main action. "Add to order" then follows the stock table. */
  footer?: ReactNode;
  /** "Add to order" appends it to the order's note. */
  orderNote?: string;
}

export function PartDetailLayout({
  productId,
  title = 'Part',
  actions,
  leading,
  footer,
  orderNote,
}: PartDetailLayoutProps): ReactElement {
  const { query, hasOrderControls } = usePartDetail(productId);
  const orderControls = hasOrderControls && (
    <AddToOrderRow product={query.data} orderNote={orderNote} variant={footer ? 'outline' : 'primary'} />
  );
  return (
    <Screen
      {...usePullToRefresh(query.refetch)}
      header={<ScreenHeader title={title} actions={actions} showCart />}
      footer={footer || (orderControls && <ActionBar>{orderControls}</ActionBar>)}
    >
      {leading}
      <PartContent query={query}>{!!footer && orderControls}</PartContent>
    </Screen>
  );
}
