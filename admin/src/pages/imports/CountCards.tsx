import type { ImportCounts } from '@coilside/domain/admin';
import { ArrowRightLeft, CircleAlert, Equal, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { StatCard } from '../../components/StatCard';
import { formatNumber } from '../../lib/format';

const STATS = [
  { name: 'addedCount', label: 'Added', icon: Plus, tone: 'success' },
  { name: 'changedCount', label: 'Changed', icon: ArrowRightLeft, tone: 'info' },
  { name: 'unchangedCount', label: 'Unchanged', icon: Equal, tone: 'neutral' },
  { name: 'skippedCount', label: 'Invalid', icon: CircleAlert, tone: 'danger' },
] as const;

export function CountCards({ counts }: { counts: ImportCounts | null }): ReactElement {
  return (
    <div className="grid grid-cols-2 gap-4 xl:grid-cols-4">
      {STATS.map(({ name, ...props }) => (
        <StatCard key={name} value={counts ? formatNumber(counts[name]) : '–'} {...props} />
      ))}
    </div>
  );
}
