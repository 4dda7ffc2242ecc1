import type { Product, ProductAlias } from '@coilside/domain';
import { Hash, Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ImportNotice } from '../../components/ImportNotice';
import { createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { AliasDialog } from './AliasDialog';
import { ALIAS_TYPE_LABELS } from './labels';

export function AliasesCard({ product: { id, partNo, aliases = [] } }: { product: Product }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const [removedAlias, setRemovedAlias] = useState<string>();
  return (
    <Card
      isFlush
      title="Aliases"
      actions={
        <Button icon={Plus} onClick={() => setIsAdding(true)}>
          Add an alias
        </Button>
      }
    >
      {aliases.length === 0 ? (
        <EmptyState icon={Hash} title="No aliases">
          Add an OEM, competitor or barcode number by which technicians ask for it.
        </EmptyState>
      ) : (
        <Table<ProductAlias>
          label="Aliases"
          rows={aliases}
          getRowKey={({ alias }) => alias}
          columns={[
            { header: 'Number', className: 'min-w-40 wrap-anywhere', renderCell: ({ alias }) => alias },
            { header: 'Type', renderCell: ({ type }) => (type ? ALIAS_TYPE_LABELS[type] : 'Other number') },
            createActionColumn(({ alias }) => (
              <Button variant="link" aria-label={`Remove ${alias}`} onClick={() => setRemovedAlias(alias)}>
                Remove
              </Button>
            )),
          ]}
        />
      )}
      {isAdding && <AliasDialog productId={id} onClose={() => setIsAdding(false)} />}
      {removedAlias && (
        <ConfirmDialog
          title={`Remove ${removedAlias}?`}
          confirmLabel="Remove alias"
          successMessage={`Removed the alias ${removedAlias}`}
          onConfirm={() =>
            api.delete(`/admin/products/${id}/aliases?alias=${encodeURIComponent(removedAlias)}`)
          }
          onClose={() => setRemovedAlias(undefined)}
        >
          <p>It will no longer be a number of {partNo}.</p>
          <ImportNotice kind="aliases">that lists this number adds it again.</ImportNotice>
        </ConfirmDialog>
      )}
    </Card>
  );
}
