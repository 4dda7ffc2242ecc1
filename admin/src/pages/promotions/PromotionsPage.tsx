import { formatCalendarDate, formatCount, formatDiscount, formatMonthAndDay } from '@coilside/domain';
import { promotionSummarySchema } from '@coilside/domain/admin';
import { Plus, Tag } from 'lucide-react';
import type { ReactElement } from 'react';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { CellNote, Table } from '../../components/Table';
import { useApiList } from '../../lib/queries';
import { PromotionImage } from './PromotionImage';
import { StatusBadge } from './StatusBadge';
import { StoreScopeText } from './storeScope';

export function PromotionsPage(): ReactElement {
  const promotions = useApiList('/admin/promotions', promotionSummarySchema);
  return (
    <Page
      title="Promotions"
      subtitle="Offers and announcements in the app"
      actions={
        <ButtonLink variant="primary" icon={Plus} to="/promotions/new">
          New promotion
        </ButtonLink>
      }
    >
      <Card isFlush title="All promotions">
        <QueryState
          query={promotions}
          empty={
            <EmptyState icon={Tag} title="No promotions yet">
              Start a new promotion to discount parts or announce a class.
            </EmptyState>
          }
        >
          {(rows) => (
            <Table
              label="Promotions"
              rows={rows}
              getRowKey={({ id }) => id}
              columns={[
                {
                  header: 'Promotion',
                  renderCell: ({ id, title, imageFileName, storeIds }) => (
                    <div className="flex items-center gap-3 py-1">
                      <PromotionImage fileName={imageFileName} className="w-24 rounded-lg" />
                      <div className="min-w-32">
                        <CellLink to={`/promotions/${id}`}>{title}</CellLink>
                        <CellNote>
                          <StoreScopeText storeIds={storeIds} />
                        </CellNote>
                      </div>
                    </div>
                  ),
                },
                {
                  header: 'Offer',
                  className: 'whitespace-nowrap',
                  renderCell: ({ discountPercent, productCount }) => (
                    <>
                      {discountPercent ? formatDiscount({ discountPercent }) : 'No discount'}
                      {productCount > 0 && <CellNote>{formatCount(productCount, 'part')}</CellNote>}
                    </>
                  ),
                },
                {
                  header: 'Ends',
                  className: 'whitespace-nowrap',
                  renderCell: ({ validFrom, validTo }) => (
                    <>
                      {formatCalendarDate(validTo)}
                      <CellNote>From {formatMonthAndDay(validFrom)}</CellNote>
                    </>
                  ),
                },
                {
                  header: 'Status',
                  align: 'right',
                  renderCell: ({ status }) => <StatusBadge status={status} />,
                },
              ]}
            />
          )}
        </QueryState>
      </Card>
    </Page>
  );
}
