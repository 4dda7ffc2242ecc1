import { formatHoursOnDate, getCalendarDate, type Store, storeSchema } from '@coilside/domain';
import { Store as StoreIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { CellNote, Table } from '../../components/Table';
import { useApiList } from '../../lib/queries';
import { ClosuresCard } from './ClosuresCard';

function formatHoursToday(store: Store): string {
  return store.hours.length > 0
    ? formatHoursOnDate(store, getCalendarDate(new Date(), store.timeZone))
    : 'No hours on file';
}

export function StoresPage(): ReactElement {
  const stores = useApiList('/stores', storeSchema);
  return (
    <Page
      title="Stores"
      subtitle="Hours, closures, phones and curbside pickup"
      actions={<ButtonLink to="/imports/new?kind=stores">Import stores</ButtonLink>}
    >
      <Card isFlush title="All stores">
        <QueryState
          query={stores}
          empty={
            <EmptyState icon={StoreIcon} title="No stores yet">
              Import your stores with their addresses. You can then edit them here.
            </EmptyState>
          }
        >
          {(rows) => (
            <Table
              label="Stores"
              rows={rows}
              getRowKey={({ id }) => id}
              columns={[
                {
                  header: 'Store',
                  renderCell: ({ id, name, code, street, city }) => (
                    <>
                      <CellLink to={`/stores/${id}`}>{name}</CellLink>
                      <CellNote>
                        {code} · {street}, {city}
                      </CellNote>
                    </>
                  ),
                },
                { header: 'Today', className: 'whitespace-nowrap', renderCell: formatHoursToday },
                {
                  header: 'Phone',
                  className: 'whitespace-nowrap',
                  renderCell: ({ phone, afterHoursPhone }) => (
                    <>
                      {phone}
                      {afterHoursPhone && <CellNote>After hours {afterHoursPhone}</CellNote>}
                    </>
                  ),
                },
                {
                  header: 'Curbside',
                  align: 'right',
                  renderCell: ({ curbsideEnabled }) =>
                    curbsideEnabled ? <Badge tone="success">On</Badge> : <Badge>Off</Badge>,
                },
              ]}
            />
          )}
        </QueryState>
      </Card>
      <ClosuresCard />
    </Page>
  );
}
