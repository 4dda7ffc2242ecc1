import { IMPORT_KIND_LABELS, type ImportKind } from '@coilside/domain/admin';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { formatImportTitle } from './labels';
import { REFRESH_INTERVAL_MS, useImportKinds } from './useImportKinds';

const FIRST_ORDER_KINDS: ImportKind[] = ['stores', 'products', 'inventory', 'accounts', 'staff'];

/** Shows nothing once the database has everything that an order needs. */
export function SetupChecklist(): ReactNode {
  const kinds =
    useImportKinds(REFRESH_INTERVAL_MS).data?.filter(({ kind }) => FIRST_ORDER_KINDS.includes(kind)) ?? [];
  if (kinds.every(({ hasRows }) => hasRows)) return null;
  return (
    <Card title="Before the first order" description="Load these, in this order.">
      <ol className="flex flex-wrap items-center gap-3">
        {kinds.map(({ kind, hasRows }) => (
          <li key={kind}>
            {hasRows ? (
              <Badge tone="success" icon={CircleCheck}>
                {IMPORT_KIND_LABELS[kind]} loaded
              </Badge>
            ) : (
              <ButtonLink to={`/imports/new?kind=${kind}`}>{formatImportTitle(kind)}</ButtonLink>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
