import {
  describeImportCounts,
  IMPORT_HISTORY_RETENTION_DAYS,
  IMPORT_KIND_LABELS,
  type ImportHeader,
  importHeaderSchema,
  importKindSchema,
  type ImportState,
} from '@coilside/domain/admin';
import { FileUp, Search } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { renderOptions, Select } from '../../components/form/controls';
import { QueryState } from '../../components/QueryState';
import { formatActor, SourceSelect, useSourceFilter } from '../../components/SourceSelect';
import { CellNote, Table, type TableColumn } from '../../components/Table';
import { formatDateTime } from '../../lib/format';
import { useApiList } from '../../lib/queries';
import { useUrlParam } from '../../lib/useUrlParam';
import { REFRESH_INTERVAL_MS } from './useImportKinds';

const STATE_BADGES: Record<ImportState, ReactElement> = {
  checking: <Badge tone="info">Checking</Badge>,
  checked: <Badge tone="warning">Not imported yet</Badge>,
  importing: <Badge tone="info">Importing</Badge>,
  imported: <Badge tone="success">Imported</Badge>,
  refused: <Badge tone="danger">Refused</Badge>,
};

const COLUMNS: TableColumn<ImportHeader>[] = [
  {
    header: 'File',
    className: 'min-w-40 wrap-anywhere',
    renderCell: ({ id, kind, fileName }) => (
      <>
        <CellLink to={`/imports/${id}`}>{fileName}</CellLink>
        <CellNote>{IMPORT_KIND_LABELS[kind]}</CellNote>
      </>
    ),
  },
  {
    header: 'When',
    className: 'min-w-40 wrap-anywhere',
    renderCell: ({ updatedAt, actor }) => (
      <>
        {formatDateTime(updatedAt)}
        <CellNote>{formatActor(actor)}</CellNote>
      </>
    ),
  },
  {
    header: 'Rows',
    className: 'min-w-40',
    renderCell: ({ kind, counts }) => counts && describeImportCounts(kind, counts),
  },
  {
    header: 'Result',
    align: 'right',
    renderCell: ({ state, counts }) =>
      counts?.refusalCount ? <Badge tone="warning">Partly imported</Badge> : STATE_BADGES[state],
  },
];

export function ImportHistory(): ReactElement {
  const [kindParam, setKind] = useUrlParam('kind');
  const kind = importKindSchema.safeParse(kindParam).data;
  const source = useSourceFilter();
  const imports = useApiList(
    '/admin/imports',
    importHeaderSchema,
    { kind, source, limit: 10 },
    { refetchInterval: REFRESH_INTERVAL_MS },
  );
  const emptyState =
    kind || source ? (
      <EmptyState icon={Search} title="No import matches">
        Change the filters to see the others.
      </EmptyState>
    ) : (
      <EmptyState icon={FileUp} title="No imports yet">
        Import a CSV or Excel file as your ERP exports it. You match its columns and see the effect first.
      </EmptyState>
    );
  return (
    <Card
      isFlush
      title="History"
      description={`The last ${IMPORT_HISTORY_RETENTION_DAYS} days`}
      actions={
        <>
          <Select aria-label="Kind" value={kindParam} onChange={({ target }) => setKind(target.value)}>
            <option value="">All kinds</option>
            {renderOptions(IMPORT_KIND_LABELS)}
          </Select>
          <SourceSelect />
        </>
      }
    >
      <QueryState query={imports} empty={emptyState}>
        {(rows) => <Table label="Imports" rows={rows} getRowKey={({ id }) => id} columns={COLUMNS} />}
      </QueryState>
    </Card>
  );
}
