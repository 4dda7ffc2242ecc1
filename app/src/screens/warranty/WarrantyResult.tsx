import {
  formatCalendarDate,
  getCalendarDate,
  type WarrantyLookup,
  type WarrantyQuery,
} from '@coilside/domain';
import { isOtherUnitModel } from '@coilside/domain/lookup';
import { compact, orderBy } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { Banner, Card, ListRow, Screen, Section, Timeline, useCurrentMinute } from '../../components';
import { CacheBanner } from '../../features/query/QueryState';
import type { QueryResult } from '../../features/query/useCacheNotice';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import { addRecentLookup } from '../../state/recentLookups';
import { CoverageRow } from './CoverageRow';
import { WarrantyActions } from './WarrantyActions';
import { WarrantyHeader } from './WarrantyHeader';

interface WarrantyResultProps {
  lookup: WarrantyQuery;
  record: WarrantyLookup;
  query: QueryResult<WarrantyLookup>;
  onEditLookup: () => void;
  onNewLookup: () => void;
}

function ServiceHistory({ history }: Pick<WarrantyLookup, 'history'>): ReactElement {
  if (history.length === 0) {
    return (
      <Card divided>
        <ListRow icon="history" title="No service on record" subtitle="Only reported work shows here." />
      </Card>
    );
  }
  const steps = orderBy(history, ['date'], ['desc']).map(({ date, work, dealer }) => ({
    title: work,
    description: compact([formatCalendarDate(date), dealer]).join(' · '),
  }));
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}

export function WarrantyResult({
  lookup,
  record,
  query,
  onEditLookup,
  onNewLookup,
}: WarrantyResultProps): ReactElement {
  const today = getCalendarDate(useCurrentMinute());
  const { serial, model } = lookup;
  const { catalogModel, coverages } = record;
  const subtitle = compact([record.model, catalogModel?.match === 'exact' && catalogModel.description]).join(
    ' · ',
  );

  useEffect(
    () => addRecentLookup({ kind: 'serial', query: serial, subtitle, params: { model } }),
    [serial, model, subtitle],
  );

  return (
    <Screen
      {...usePullToRefresh(query.refetch)}
      header={<WarrantyHeader record={record} onNewLookup={onNewLookup} />}
      footer={<WarrantyActions record={record} serialParams={{ serial, serialModel: model }} />}
    >
      {isOtherUnitModel(model ?? '', record.model) && (
        <Banner
          tone="warning"
          title={`This serial is on record for ${record.model}, not ${model}`}
          message="Check both numbers before you rely on this coverage."
          action={{ label: 'Edit', onPress: onEditLookup }}
        />
      )}
      <CacheBanner query={query} />
      <Section title="Coverage">
        <Card divided>
          {coverages.map((coverage, index) => (
            <CoverageRow key={index} coverage={coverage} today={today} />
          ))}
          {coverages.length === 0 && (
            <ListRow
              icon="info"
              title="No coverage on file"
              subtitle="Ask the store before you quote the job."
            />
          )}
        </Card>
      </Section>
      <Section title="Service history">
        <ServiceHistory history={record.history} />
      </Section>
    </Screen>
  );
}
