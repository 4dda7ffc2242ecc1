import type { Activity } from '@coilside/domain/admin';
import { ArrowDown, ArrowLeftRight, ArrowUp, CircleCheck, ReceiptText, Timer } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { StatCard } from '../../components/StatCard';
import { formatNumber } from '../../lib/format';

const NO_VALUE = '–';

interface TrendProps {
  activity: Activity | undefined;
  field: keyof Activity['totals'];
  isLowerBetter?: boolean;
}

function Trend({ activity, field, isLowerBetter = false }: TrendProps): ReactNode {
  const [value, previousValue] = [activity?.totals[field], activity?.previousTotals[field]];
  const percent =
    typeof value === 'number' && previousValue ? Math.round((100 * value) / previousValue - 100) : 0;
  if (percent === 0) return null;
  const isLower = percent < 0;
  const description = `${isLower ? 'lower' : 'higher'} than in the ${activity?.days.length} days before`;
  return (
    <span title={`${Math.abs(percent)}% ${description}`} className="relative">
      <Badge tone={isLower === isLowerBetter ? 'success' : 'warning'} icon={isLower ? ArrowDown : ArrowUp}>
        {formatNumber(Math.abs(percent))}%<span className="sr-only"> {description}</span>
      </Badge>
    </span>
  );
}

export function ActivityStats({ activity }: Pick<TrendProps, 'activity'>): ReactElement {
  const totals = activity?.totals;
  const missedCount = totals ? totals.lookupCount - totals.matchedCount : 0;
  const curbWaitText = totals?.curbWaitMinutes?.toFixed(1);
  return (
    <div className="grid grid-cols-2 gap-4 xl:grid-cols-[repeat(4,auto)]">
      <StatCard
        label="Orders"
        icon={ReceiptText}
        tone="info"
        value={totals ? formatNumber(totals.orderCount) : NO_VALUE}
      >
        <Trend activity={activity} field="orderCount" />
      </StatCard>
      <StatCard
        label="Curb wait"
        icon={Timer}
        tone="accent"
        value={curbWaitText ?? NO_VALUE}
        unit={curbWaitText && 'min'}
      >
        <Trend activity={activity} field="curbWaitMinutes" isLowerBetter />
      </StatCard>
      <StatCard
        label="Cross-refs"
        icon={ArrowLeftRight}
        value={totals ? formatNumber(totals.lookupCount) : NO_VALUE}
      >
        <Trend activity={activity} field="lookupCount" />
      </StatCard>
      <StatCard
        label="Found a match"
        icon={CircleCheck}
        tone="success"
        value={
          totals?.lookupCount ? `${Math.floor((100 * totals.matchedCount) / totals.lookupCount)}%` : NO_VALUE
        }
      >
        {missedCount > 0 && (
          <span className="text-sm text-secondary">{formatNumber(missedCount)} did not</span>
        )}
      </StatCard>
    </div>
  );
}
