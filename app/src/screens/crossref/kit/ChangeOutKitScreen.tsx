import {
  buildKitQuery,
  DEFAULT_KIT_SELECTION,
  evaluateKit,
  formatSourceName,
  type KitSelection,
  MATCH_GRADE_LABELS,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useCrossRefQuery, useKitQuery } from '../../../api/crossref';
import {
  AppText,
  Banner,
  Card,
  EmptyState,
  PageHeading,
  Screen,
  Section,
  useCurrentMinute,
} from '../../../components';
import { AccessGate } from '../../../features/account/AccessGate';
import { type Replacement, useReplacement } from '../../../features/crossref/comparison/useReplacement';
import { parseCrossRefQuery } from '../../../features/crossref/crossRefParams';
import { useWarrantyClaim } from '../../../features/crossref/useWarrantyClaim';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { QueryState } from '../../../features/query/QueryState';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';
import type { RootScreenProps } from '../../../navigation/routes';
import { AddKitBar } from './AddKitBar';
import { KitItems } from './KitItems';
import { KitStoreSection } from './KitStoreSection';

const HEADER = <ScreenHeader title="Change-out kit" showCart />;

function KitView({ replacement: { params, source, match } }: { replacement: Replacement }): ReactElement {
  const query = useKitQuery(buildKitQuery(source, match.productId, params.equipmentId));
  const claim = useWarrantyClaim(params);
  const { stores } = useNearbyStores();
  const now = useCurrentMinute();
  const [selection, setSelection] = useState(DEFAULT_KIT_SELECTION);

  const summary = query.data && evaluateKit(query.data, selection, stores, now);
  const noteLines = compact([claim?.note, summary?.note]);
  const updateSelection = (changes: Partial<KitSelection>): void =>
    setSelection({ ...selection, ...changes });

  return (
    <Screen
      width="form"
      header={HEADER}
      footer={summary && <AddKitBar summary={summary} claimNote={claim?.note} />}
    >
      <PageHeading overline={`Replacing ${formatSourceName(source)}`} title="Get it all in one trip" />
      {match.compatibility === 'unverified' && (
        <Banner tone="warning" title={MATCH_GRADE_LABELS.unverified} message={match.changeSummary} />
      )}
      <QueryState query={query} cacheMessage="Stock and prices may have changed.">
        {(_kit, { isCached }) =>
          summary && (
            <>
              <KitItems summary={summary} selection={selection} onChange={updateSelection} />
              <AccessGate inline purpose="see which store has it all">
                <KitStoreSection
                  summary={summary}
                  isChosenByUser={selection.storeId !== null}
                  isCached={isCached}
                  onStoreChange={(storeId) => updateSelection({ storeId })}
                />
              </AccessGate>
              {noteLines.length > 0 && (
                <Section title="Goes in the order's note">
                  <Card>
                    {noteLines.map((line) => (
                      <AppText key={line}>{line}</AppText>
                    ))}
                  </Card>
                </Section>
              )}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

/** A kit is built only for a current match, so an old or edited link cannot order a compressor that does not fit. */
export function ChangeOutKitScreen({ navigation, route }: RootScreenProps<'ChangeOutKit'>): ReactElement {
  const { id, ...params } = route.params;
  const request = parseCrossRefQuery(params);
  const query = useCrossRefQuery(request);
  const replacement = useReplacement(route.params);
  if (replacement) return <KitView key={id} replacement={replacement} />;

  const noMatch = (
    <EmptyState
      icon="rule"
      title="Pick a replacement first"
      message="A kit is built around a compressor that fits the old one."
      action={{
        label: 'Find a replacement',
        onPress: () => navigation.replace(request ? 'CrossRefResults' : 'CrossRef', params),
      }}
    />
  );
  return (
    <Screen width="form" header={HEADER}>
      {request ? <QueryState query={query}>{() => noMatch}</QueryState> : noMatch}
    </Screen>
  );
}
