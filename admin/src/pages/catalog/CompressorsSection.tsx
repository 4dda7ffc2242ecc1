import { type IncompleteCompressor, incompleteCompressorSchema } from '@coilside/domain/admin';
import { CircleCheck, Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { CellNote, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { useAction } from '../../lib/useAction';

const FACT_LABELS: Record<IncompleteCompressor['missingColumns'][number], string> = {
  refrigerant: 'Refrigerant',
  voltage: 'Voltage',
  phase: 'Phase',
  capacity_btuh: 'Capacity',
  application: 'Application',
};

export function CompressorsSection(): ReactElement {
  const compressors = useApiList('/admin/incomplete-compressors', incompleteCompressorSchema);
  const download = useAction(() =>
    api.download('/admin/incomplete-compressors/file', 'compressors-to-complete.csv'),
  );
  return (
    <Card
      isFlush
      title="Compressors with missing facts"
      actions={
        !!compressors.data?.length && (
          <>
            <Button icon={Download} isPending={download.isPending} onClick={() => download.run()}>
              Download list
            </Button>
            <ButtonLink variant="primary" to="/imports/new?kind=compressors">
              Import compressors
            </ButtonLink>
          </>
        )
      }
    >
      <QueryState
        query={compressors}
        empty={
          <EmptyState icon={CircleCheck} tone="success" title="No facts are missing">
            A compressor that is imported without its refrigerant, voltage, phase, capacity or application is
            listed here.
          </EmptyState>
        }
      >
        {(rows) => (
          <>
            <p className="px-5 pb-3 text-secondary">
              Unless the model number tells them, the app cannot confirm a fit without these facts. Download
              the list, fill in the empty cells from the data sheets, and import it.
            </p>
            <Table
              label="Compressors with missing facts"
              rows={rows}
              getRowKey={({ id }) => id}
              columns={[
                {
                  header: 'Compressor',
                  renderCell: ({ id, partNo, description }) => (
                    <>
                      <CellLink to={`/catalog/products/${id}`}>{partNo}</CellLink>
                      <CellNote>{description}</CellNote>
                    </>
                  ),
                },
                {
                  header: 'Missing',
                  renderCell: ({ missingColumns }) => (
                    <div className="flex flex-wrap gap-1.5">
                      {missingColumns.map((column) => (
                        <Badge key={column} tone="warning">
                          {FACT_LABELS[column]}
                        </Badge>
                      ))}
                    </div>
                  ),
                },
              ]}
            />
          </>
        )}
      </QueryState>
    </Card>
  );
}
