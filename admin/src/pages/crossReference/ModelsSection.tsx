import { formatCount } from '@coilside/domain';
import { LOOKUP_RETENTION_DAYS } from '@coilside/domain/admin';
import { ArrowLeftRight, Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Table } from '../../components/Table';
import { buildReviewPath } from '../../lib/buildReviewPath';
import { formatNumber } from '../../lib/format';
import { useReviewedModels } from './useReviewedModels';

export function ModelsSection(): ReactElement {
  const models = useReviewedModels();
  return (
    <Card
      isFlush
      title="Most looked up"
      description={`Models with matches, in the last ${LOOKUP_RETENTION_DAYS} days.`}
    >
      <QueryState
        query={models}
        empty={
          <EmptyState icon={ArrowLeftRight} title="No lookups yet">
            Models appear here as technicians look them up. To review one now, find it above.
          </EmptyState>
        }
      >
        {(rows) => (
          <Table
            label="Most looked up"
            rows={rows}
            getRowKey={({ model }) => model}
            columns={[
              {
                header: 'Model',
                renderCell: (row) => <CellLink to={buildReviewPath(row)}>{row.model}</CellLink>,
              },
              {
                header: 'Lookups',
                className: 'w-2/5',
                renderCell: ({ count }) => (
                  <span className="flex items-center gap-3 font-bold">
                    <span
                      className="h-2 min-w-2 rounded-full bg-selected"
                      style={{ width: `${(80 * count) / (rows[0]?.count ?? count)}%` }}
                    />
                    {formatNumber(count)}
                  </span>
                ),
              },
              {
                header: 'Review',
                align: 'right',
                renderCell: ({ decisionCount }) =>
                  decisionCount > 0 ? (
                    <Badge tone="success" icon={Check}>
                      {formatCount(decisionCount, 'decision')}
                    </Badge>
                  ) : (
                    <Badge>To review</Badge>
                  ),
              },
            ]}
          />
        )}
      </QueryState>
    </Card>
  );
}
