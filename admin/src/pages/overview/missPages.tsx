import { LOOKUP_RETENTION_DAYS, MAX_MISS_COUNT } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { MissedCompressorsCard, MissedSearchesCard } from './missCards';
import { PeriodFilters, usePeriodQuery } from './PeriodFilters';

function MissesPage({ card: MissCard }: { card: typeof MissedCompressorsCard }): ReactElement {
  const periodQuery = usePeriodQuery();
  return (
    <Page
      title="Not found"
      subtitle={`The ${MAX_MISS_COUNT} most frequent. One that you fix leaves the list.`}
      actions={<PeriodFilters />}
    >
      <MissCard query={{ ...periodQuery, limit: MAX_MISS_COUNT }} />
      <Notice>
        Counts name no technician and are deleted after {LOOKUP_RETENTION_DAYS} days. An unknown number that
        could be a serial is counted only once a second customer looks for it, and if it has no warranty
        record. Lookups made offline are not counted.
      </Notice>
    </Page>
  );
}

export function MissedCompressorsPage(): ReactElement {
  return <MissesPage card={MissedCompressorsCard} />;
}

export function MissedSearchesPage(): ReactElement {
  return <MissesPage card={MissedSearchesCard} />;
}
