import { formatMonthAndDay } from '@coilside/domain';
import { activitySchema } from '@coilside/domain/admin';
import { lazy, type ReactElement, Suspense } from 'react';
import { useLocation } from 'react-router';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { LoadingState, QueryState } from '../../components/QueryState';
import { useApiQuery } from '../../lib/queries';
import { ActivityStats } from './ActivityStats';
import { MissedCompressorsCard, MissedSearchesCard } from './missCards';
import { PeriodFilters, usePeriodQuery } from './PeriodFilters';
import { StockAgeCard } from './StockAgeCard';

const MISS_COUNT = 5;

// The chart library is most of this page's code, and the other cards need not wait for it.
const ActivityChart = lazy(async () => ({ default: (await import('./ActivityChart')).ActivityChart }));

export function OverviewPage(): ReactElement {
  const periodQuery = usePeriodQuery();
  const { search } = useLocation();
  const activity = useApiQuery('/admin/activity', activitySchema, periodQuery);
  const { data } = activity;
  const missQuery = { ...periodQuery, limit: MISS_COUNT };
  const renderViewAll = (kind: string): ReactElement => (
    <ButtonLink variant="link" aria-label={`View all ${kind}`} to={{ pathname: `/overview/${kind}`, search }}>
      View all
    </ButtonLink>
  );
  return (
    <Page
      title="Overview"
      subtitle={data && `${formatMonthAndDay(data.firstDate)} to ${formatMonthAndDay(data.lastDate)}`}
      actions={<PeriodFilters />}
    >
      <ActivityStats activity={data} />
      <div className="grid gap-4 xl:grid-cols-[minmax(0,1fr)_21rem]">
        <Card isFlush title="Orders and curb wait">
          <Suspense fallback={<LoadingState />}>
            <QueryState query={activity}>{({ days }) => <ActivityChart days={days} />}</QueryState>
          </Suspense>
        </Card>
        <StockAgeCard />
        <MissedCompressorsCard query={missQuery} actions={renderViewAll('compressors')} />
        <MissedSearchesCard isCompact query={missQuery} actions={renderViewAll('searches')} />
      </div>
    </Page>
  );
}
