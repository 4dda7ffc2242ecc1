import { formatCalendarDate, formatTimeRange } from '@coilside/domain';
import { type ManagedClosure, managedClosureSchema } from '@coilside/domain/admin';
import { format, parseISO } from 'date-fns';
import { CalendarOff, Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ImportNotice } from '../../components/ImportNotice';
import { QueryState } from '../../components/QueryState';
import { createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { ClosureDialog } from './ClosureDialog';

function describeClosure({ date, storeName }: ManagedClosure): string {
  return `the closure of ${storeName ?? 'all stores'} on ${formatCalendarDate(date)}`;
}

/** Lists the coming closures that affect `storeId`, or all of them. */
export function ClosuresCard({ storeId }: { storeId?: string }): ReactElement {
  const closures = useApiList('/admin/closures', managedClosureSchema, { storeId });
  const [isAdding, setIsAdding] = useState(false);
  const [editedClosure, setEditedClosure] = useState<ManagedClosure>();
  const [removedClosure, setRemovedClosure] = useState<ManagedClosure>();
  return (
    <Card
      isFlush
      title="Closures"
      description="A store's own closure overrides the one for all stores."
      actions={
        <Button icon={Plus} onClick={() => setIsAdding(true)}>
          Add a closure
        </Button>
      }
    >
      <QueryState
        query={closures}
        empty={
          <EmptyState icon={CalendarOff} title="No closures ahead">
            Add holidays and short days, so that nobody drives to a closed store.
          </EmptyState>
        }
      >
        {(rows) => (
          <Table<ManagedClosure>
            label="Closures"
            rows={rows}
            getRowKey={({ id }) => id}
            columns={[
              {
                header: 'Date',
                className: 'whitespace-nowrap',
                renderCell: ({ date }) => format(parseISO(date), 'EEE, MMM d, yyyy'),
              },
              { header: 'For', className: 'wrap-anywhere', renderCell: ({ name }) => name },
              { header: 'Store', renderCell: ({ storeName }) => storeName ?? 'All stores' },
              { header: 'Hours', renderCell: ({ hours }) => formatTimeRange(hours) },
              createActionColumn((closure) => (
                <>
                  <Button
                    variant="link"
                    aria-label={`Edit ${describeClosure(closure)}`}
                    onClick={() => setEditedClosure(closure)}
                  >
                    Edit
                  </Button>
                  <Button
                    variant="link"
                    aria-label={`Remove ${describeClosure(closure)}`}
                    onClick={() => setRemovedClosure(closure)}
                  >
                    Remove
                  </Button>
                </>
              )),
            ]}
          />
        )}
      </QueryState>
      {isAdding && <ClosureDialog storeId={storeId} onClose={() => setIsAdding(false)} />}
      {editedClosure && <ClosureDialog closure={editedClosure} onClose={() => setEditedClosure(undefined)} />}
      {removedClosure && (
        <ConfirmDialog
          title="Remove this closure?"
          confirmLabel="Remove closure"
          successMessage={`Removed ${describeClosure(removedClosure)}`}
          onConfirm={() => api.delete(`/admin/closures/${removedClosure.id}`)}
          onClose={() => setRemovedClosure(undefined)}
        >
          <p>The app will no longer show {describeClosure(removedClosure)}.</p>
          <ImportNotice kind="closures">that lists it adds it again.</ImportNotice>
        </ConfirmDialog>
      )}
    </Card>
  );
}
