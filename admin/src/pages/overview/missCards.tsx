import { getFlammabilityClass } from '@coilside/domain/lookup';
import {
  type MissedCompressor,
  missedCompressorSchema,
  type MissedSearch,
  missedSearchSchema,
  type MissQuery,
} from '@coilside/domain/admin';
import { CircleCheck, Flame } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { createActionColumn, Table } from '../../components/Table';
import { buildReviewPath } from '../../lib/buildReviewPath';
import { formatNumber } from '../../lib/format';
import { useApiList } from '../../lib/queries';

interface MissCardProps {
  query: MissQuery;
  actions?: ReactNode;
}

const OUTCOME_LABELS: Record<MissedCompressor['outcome'], string> = {
  no_match: 'Nothing fits',
  missing_specs: 'Specs not on file',
  unrecognized: 'Not recognized',
};

function RefrigerantCell({ refrigerant }: MissedCompressor): ReactElement {
  const flammabilityClass = refrigerant && getFlammabilityClass(refrigerant);
  return (
    <span className="flex items-center gap-1.5 whitespace-nowrap">
      {refrigerant ?? 'Unknown'}
      {flammabilityClass && (
        <Badge tone="warning" icon={Flame}>
          {flammabilityClass}
        </Badge>
      )}
    </span>
  );
}

export function MissedCompressorsCard({ query, actions }: MissCardProps): ReactElement {
  const misses = useApiList('/admin/missed-compressors', missedCompressorSchema, query);
  return (
    <Card isFlush title="Compressors not found" actions={actions}>
      <QueryState
        query={misses}
        empty={
          <EmptyState icon={CircleCheck} tone="success" title="No compressors to fix">
            A model that gets no replacement in the app is listed here.
          </EmptyState>
        }
      >
        {(rows) => (
          <Table<MissedCompressor>
            label="Compressors not found"
            rows={rows}
            getRowKey={buildReviewPath}
            columns={[
              { header: 'Model', className: 'min-w-40 wrap-anywhere', renderCell: ({ model }) => model },
              { header: 'Refrigerant', renderCell: (miss) => <RefrigerantCell {...miss} /> },
              { header: 'Why', className: 'text-sm', renderCell: ({ outcome }) => OUTCOME_LABELS[outcome] },
              {
                header: 'Count',
                align: 'right',
                className: 'font-bold',
                renderCell: ({ count }) => formatNumber(count),
              },
              createActionColumn((miss) => (
                <ButtonLink
                  variant="link"
                  aria-label={`Add match for ${miss.model}`}
                  to={buildReviewPath(miss)}
                >
                  Add match
                </ButtonLink>
              )),
            ]}
          />
        )}
      </QueryState>
    </Card>
  );
}

/** Lists the likelier fix first: an alias for a number, and a synonym for words. */
function listSearchFixes(text: string): ReactElement[] {
  const fixes = [
    { label: 'Add synonym', path: `/catalog/synonyms?phrase=${encodeURIComponent(text)}` },
    { label: 'Add alias', path: `/catalog?alias=${encodeURIComponent(text)}` },
  ];
  return (/\d/.test(text) ? fixes.reverse() : fixes).map(({ label, path }) => (
    <ButtonLink key={label} variant="link" aria-label={`${label} for ${text}`} to={path}>
      {label}
    </ButtonLink>
  ));
}

/** `isCompact` offers only the likelier fix of each search. */
export function MissedSearchesCard({
  query,
  actions,
  isCompact,
}: MissCardProps & { isCompact?: boolean }): ReactElement {
  const misses = useApiList('/admin/missed-searches', missedSearchSchema, query);
  return (
    <Card isFlush title="Searches not found" actions={actions}>
      <QueryState
        query={misses}
        empty={
          <EmptyState icon={CircleCheck} tone="success" title="No searches to fix">
            A search that finds nothing in the app is listed here.
          </EmptyState>
        }
      >
        {(rows) => (
          <Table<MissedSearch>
            label="Searches not found"
            rows={rows}
            getRowKey={({ text }) => text}
            columns={[
              { header: 'Search', className: 'wrap-anywhere', renderCell: ({ text }) => text },
              {
                header: 'Count',
                align: 'right',
                className: 'font-bold',
                renderCell: ({ count }) => formatNumber(count),
              },
              createActionColumn(({ text }) => listSearchFixes(text).slice(0, isCompact ? 1 : undefined)),
            ]}
          />
        )}
      </QueryState>
    </Card>
  );
}
