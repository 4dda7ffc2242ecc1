import { type StockAge, stockAgeSchema } from '@coilside/domain/admin';
import clsx from 'clsx';
import { CircleCheck, Store, TriangleAlert } from 'lucide-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { formatAge } from '../../lib/format';
import { useApiList } from '../../lib/queries';

const COLLAPSED_STORE_COUNT = 4;
const REFETCH_INTERVAL_MS = 60_000;

function needsImport({ isStale, countedAt }: StockAge): boolean {
  return isStale || countedAt === null;
}

function StockAgeRow({ store }: { store: StockAge }): ReactElement {
  const { storeName, countedAt, isStale } = store;
  return (
    <li className="flex min-h-11 items-center gap-2 border-t px-5 py-1">
      <span className="min-w-0 flex-1 font-bold wrap-anywhere text-heading">{storeName}</span>
      <span className={clsx('text-sm whitespace-nowrap', isStale && 'font-bold text-warning')}>
        {countedAt && formatAge(countedAt)}
      </span>
      {needsImport(store) ? (
        <Badge tone="warning" icon={TriangleAlert}>
          {isStale ? 'Stale' : 'No count'}
        </Badge>
      ) : (
        <Badge tone="success" icon={CircleCheck}>
          Fresh
        </Badge>
      )}
    </li>
  );
}

function ImportPrompt({ stores }: { stores: StockAge[] }): ReactNode {
  const [store, ...otherStores] = stores;
  if (!store) return null;
  const isOnlyStore = otherStores.length === 0;
  const params = new URLSearchParams({ kind: 'inventory', ...(isOnlyStore && { store: store.storeCode }) });
  return (
    <div className="m-2 flex items-center justify-between gap-2 rounded-xl bg-warning-tint py-1.5 pr-1.5 pl-3">
      <p className="text-sm font-bold wrap-anywhere text-warning">
        {isOnlyStore ? `${store.storeName} needs` : `${stores.length} stores need`} a file
      </p>
      <ButtonLink to={`/imports/new?${params}`}>Import stock</ButtonLink>
    </div>
  );
}

export function StockAgeCard(): ReactElement {
  const stockAges = useApiList(
    '/admin/stock-ages',
    stockAgeSchema,
    {},
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const storeCount = stockAges.data?.length ?? 0;
  return (
    <Card
      isFlush
      title="Stock freshness"
      actions={
        storeCount > COLLAPSED_STORE_COUNT && (
          <Button variant="link" aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
            {isExpanded ? 'Show fewer' : `All ${storeCount} stores`}
          </Button>
        )
      }
    >
      <QueryState
        query={stockAges}
        empty={
          <EmptyState
            icon={Store}
            title="No stores yet"
            action={
              <ButtonLink variant="primary" to="/imports/new?kind=stores">
                Import stores
              </ButtonLink>
            }
          >
            Start with your stores. Products and stock come next.
          </EmptyState>
        }
      >
        {(stores) => (
          <>
            {/* The key renews the ages after a refetch that returns the same times. */}
            <ul key={stockAges.dataUpdatedAt}>
              {stores.slice(0, isExpanded ? undefined : COLLAPSED_STORE_COUNT).map((store) => (
                <StockAgeRow key={store.storeCode} store={store} />
              ))}
            </ul>
            <ImportPrompt stores={stores.filter(needsImport)} />
          </>
        )}
      </QueryState>
    </Card>
  );
}
