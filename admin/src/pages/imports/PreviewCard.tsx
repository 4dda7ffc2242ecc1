import type { FilePreview, SampleRow } from '@coilside/domain/admin';
import { range, uniqBy } from 'es-toolkit';
import { Pin } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Table, type TableColumn } from '../../components/Table';
import type { ColumnSources } from './columnSources';
import { formatColumnLabel } from './labels';

const RESULT_BADGES: Record<SampleRow['result'], ReactElement> = {
  added: <Badge tone="success">Added</Badge>,
  changed: <Badge tone="info">Changed</Badge>,
  unchanged: <Badge>Unchanged</Badge>,
};
const CELL_CLASSES = 'max-w-56 truncate';

const RESULT_COLUMN: TableColumn<SampleRow> = {
  header: 'Result',
  renderCell: ({ result }) => RESULT_BADGES[result],
};

function SampleTable({ rows, sources }: { rows: SampleRow[]; sources: ColumnSources }): ReactElement {
  const columns = Object.keys(rows[0]?.values ?? {}).map((name): TableColumn<SampleRow> => ({
    header: formatColumnLabel(name),
    className: CELL_CLASSES,
    renderCell: ({ values, storedValues }) => (
      <>
        {sources[name]?.constant && <Pin size={14} className="mr-1 inline text-secondary" />}
        {storedValues?.[name] ? (
          <>
            <span className="text-secondary">{storedValues[name]} →</span>{' '}
            <b className="text-heading">{values[name] || 'none'}</b>
          </>
        ) : (
          values[name]
        )}
      </>
    ),
  }));
  // The result comes second, since the end of a wide row is out of sight.
  return (
    <Table
      label="Sample rows"
      rows={rows}
      getRowKey={({ line }) => line}
      columns={columns.toSpliced(1, 0, RESULT_COLUMN)}
    />
  );
}

/** The start of the file under its own headers, from which the manager tells what each one holds. */
function FileTable({ preview: { headers } }: { preview: FilePreview }): ReactElement {
  return (
    <Table<number>
      label="First rows of the file"
      rows={range(headers[0]?.sampleValues.length ?? 0)}
      getRowKey={(rowIndex) => rowIndex}
      columns={uniqBy(headers, ({ header }) => header).map(({ header, sampleValues }) => ({
        header,
        className: CELL_CLASSES,
        renderCell: (rowIndex) => sampleValues[rowIndex],
      }))}
    />
  );
}

interface PreviewCardProps {
  preview: FilePreview;
  sources: ColumnSources;
  /** Absent until a dry run has passed. */
  sampleRows?: SampleRow[];
}

export function PreviewCard({ preview, sources, sampleRows }: PreviewCardProps): ReactElement {
  return (
    <Card
      isFlush
      title={sampleRows?.length ? 'Preview' : 'Your file'}
      actions={<p className="text-sm text-secondary">Nothing changes until step 3</p>}
    >
      {sampleRows?.length ? (
        <SampleTable rows={sampleRows} sources={sources} />
      ) : (
        <FileTable preview={preview} />
      )}
    </Card>
  );
}
