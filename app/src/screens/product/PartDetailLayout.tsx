import type { ReactElement, ReactNode } from 'react';
import { ActionBar, type AppHeaderProps, Screen } from '../../components';
import type { WarrantyClaim } from '../../features/crossref/useWarrantyClaims';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { AddToOrderRow } from '../../features/product/AddToOrderRow';
import { PartContent } from '../../features/product/PartContent';
import { usePartDetail } from '../../features/product/usePartDetail';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';

interface PartDetailLayoutProps extends Pick<AppHeaderProps, 'title' | 'actions'> {
  productId: string;
  /** Precedes the part's own sections. */
  leading?: ReactNode;
  /** An `ActionBar` in place of the one with "Add to order". */
  footer?: ReactNode;
  /** Returns the warranty claim that "Add to order" attaches to the part. */
  findClaim: (partNo: string) => WarrantyClaim | null;
}

export function PartDetailLayout({
  productId,
  title = 'Part',
  actions,
  leading,
  footer,
  findClaim,
}: PartDetailLayoutProps): ReactElement {
  const { query, hasOrderControls } = usePartDetail(productId);
  const orderControls = hasOrderControls && (
    <AddToOrderRow product={query.data} claim={query.data && findClaim(query.data.partNo)} />
  );
  return (
    <Screen
      {...usePullToRefresh(query.refetch)}
      header={<ScreenHeader title={title} actions={actions} showCart showPriceToggle />}
      footer={footer || (orderControls && <ActionBar>{orderControls}</ActionBar>)}
    >
      {leading}
      <PartContent query={query} />
    </Screen>
  );
}
