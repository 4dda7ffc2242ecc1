import { type MatchDecision, matchDecisionSchema } from '@coilside/domain';
import { ListChecks } from 'lucide-react';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { CellNote, createActionColumn, Table } from '../../components/Table';
import { buildReviewPath } from '../../lib/buildReviewPath';
import { formatDateTime } from '../../lib/format';
import { useApiList } from '../../lib/queries';
import { DecisionStatus } from './DecisionStatus';

export function DecisionsSection(): ReactElement {
  const decisions = useApiList('/admin/match-decisions', matchDecisionSchema);
  return (
    <Card
      isFlush
      title="Decisions"
      description="Each holds for every spelling of its model, and no import changes it."
    >
      <QueryState
        query={decisions}
        empty={
          <EmptyState icon={ListChecks} title="No decisions yet">
            Open a model to approve, block or add its replacements.
          </EmptyState>
        }
      >
        {(rows) => (
          <Table<MatchDecision>
            label="Decisions"
            rows={rows}
            getRowKey={({ id }) => id}
            columns={[
              {
                header: 'Replacing',
                className: 'min-w-44',
                renderCell: ({ sourceModel }) => (
                  <CellLink to={buildReviewPath({ model: sourceModel })}>{sourceModel}</CellLink>
                ),
              },
              {
                header: 'Replacement',
                className: 'wrap-anywhere',
                renderCell: ({ partNo, reason }) => (
                  <>
                    <p className="font-bold text-heading">{partNo}</p>
                    {reason && <CellNote>{reason}</CellNote>}
                  </>
                ),
              },
              {
                header: 'Decided',
                className: 'whitespace-nowrap',
                renderCell: ({ updatedAt }) => formatDateTime(updatedAt),
              },
              createActionColumn((row) => <DecisionStatus matchDecision={row} />),
            ]}
          />
        )}
      </QueryState>
    </Card>
  );
}
