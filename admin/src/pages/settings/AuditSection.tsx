import { type AuditEntry, auditEntrySchema } from '@coilside/domain/admin';
import { History, Search } from 'lucide-react';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { formatActor, SourceSelect, useSourceFilter } from '../../components/SourceSelect';
import { Table, type TableColumn } from '../../components/Table';
import { formatDateTime } from '../../lib/format';
import { useApiList } from '../../lib/queries';
import { useUrlParam } from '../../lib/useUrlParam';

const COLUMNS: TableColumn<AuditEntry>[] = [
  {
    header: 'When',
    className: 'w-0 whitespace-nowrap',
    renderCell: ({ createdAt }) => formatDateTime(createdAt),
  },
  { header: 'Who', className: 'w-52 min-w-44 wrap-anywhere', renderCell: ({ actor }) => formatActor(actor) },
  { header: 'Change', className: 'min-w-64 wrap-anywhere', renderCell: ({ summary }) => summary },
];

export function AuditSection(): ReactElement {
  const [q] = useUrlParam('q');
  const source = useSourceFilter();
  const entries = useApiList('/admin/audit-entries', auditEntrySchema, { q, source });
  const emptyState =
    q || source ? (
      <EmptyState icon={Search} title="No change matches">
        Try part of an email, a part number or a file name.
      </EmptyState>
    ) : (
      <EmptyState icon={History} title="No changes yet">
        Every change made here or from the command line will be listed.
      </EmptyState>
    );
  return (
    <Card
      isFlush
      title="Audit log"
      actions={
        <>
          <SearchInput label="Find a change or person" />
          <SourceSelect />
        </>
      }
    >
      <QueryState query={entries} empty={emptyState}>
        {(rows) => <Table label="Changes" rows={rows} getRowKey={({ id }) => id} columns={COLUMNS} />}
      </QueryState>
    </Card>
  );
}
