import { formatPrice, MAX_SEARCH_LIMIT } from '@coilside/domain';
import { catalogProductSchema } from '@coilside/domain/admin';
import { Package, Search } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { CellNote, Table } from '../../components/Table';
import { useApiList } from '../../lib/queries';
import { useUrlParam } from '../../lib/useUrlParam';
import { AliasDialog } from './AliasDialog';
import { PRODUCT_KIND_LABELS } from './labels';

export function ProductsSection(): ReactElement {
  const [q] = useUrlParam('q');
  const [missedAlias, setMissedAlias] = useUrlParam('alias');
  const products = useApiList('/admin/products', catalogProductSchema, { q });
  const emptyState = q ? (
    <EmptyState icon={Search} title="No product matches">
      Technicians find nothing for this either. Try part of the number, or what the part is.
    </EmptyState>
  ) : (
    <EmptyState
      icon={Package}
      title="No products yet"
      action={<ButtonLink to="/imports/new?kind=products">Import products</ButtonLink>}
    >
      Products come from a file of your ERP.
    </EmptyState>
  );
  return (
    <Card
      isFlush
      title="Products"
      description={q && products.data?.length === MAX_SEARCH_LIMIT && `The best ${MAX_SEARCH_LIMIT} matches.`}
      actions={<SearchInput label="Find a product" />}
    >
      <QueryState query={products} empty={emptyState}>
        {(rows) => (
          <Table
            label="Products"
            rows={rows}
            getRowKey={({ id }) => id}
            columns={[
              {
                header: 'Number',
                className: 'min-w-52',
                renderCell: ({ id, partNo }) => <CellLink to={`/catalog/products/${id}`}>{partNo}</CellLink>,
              },
              {
                header: 'Description',
                className: 'wrap-anywhere',
                renderCell: ({ description, brand }) => (
                  <>
                    {description}
                    <CellNote>{brand}</CellNote>
                  </>
                ),
              },
              {
                header: 'Kind',
                renderCell: ({ kind, discontinued }) =>
                  discontinued ? <Badge tone="danger">Discontinued</Badge> : PRODUCT_KIND_LABELS[kind],
              },
              {
                header: 'List price',
                align: 'right',
                renderCell: ({ listPriceCents }) => formatPrice(listPriceCents),
              },
            ]}
          />
        )}
      </QueryState>
      {missedAlias && <AliasDialog alias={missedAlias} onClose={() => setMissedAlias('')} />}
    </Card>
  );
}
