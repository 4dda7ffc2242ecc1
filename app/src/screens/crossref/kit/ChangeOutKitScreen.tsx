import {
  buildKitQuery,
  DEFAULT_KIT_SELECTION,
  evaluateKit,
  type KitCategory,
  type KitSelection,
} from '@coilside/domain';
import { formatMeasurements, formatSourceName, MATCH_GRADE_LABELS } from '@coilside/domain/lookup';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useKitQuery } from '../../../api/crossref';
import {
  AppText,
  Banner,
  Card,
  EmptyState,
  PageHeading,
  Screen,
  Section,
  SkeletonList,
  useCurrentMinute,
  useScrollTargets,
} from '../../../components';
import { AccessGate } from '../../../features/account/AccessGate';
import { CautionPanel } from '../../../features/crossref/CautionList';
import { type Replacement, useReplacement } from '../../../features/crossref/comparison/useReplacement';
import { getLookupKey, omitUnitParams } from '../../../features/crossref/crossRefParams';
import { useLookupParams } from '../../../features/crossref/lookup/useLookupParams';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { QueryState } from '../../../features/query/QueryState';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';
import type { RootScreenProps } from '../../../navigation/routes';
import { saveDraft, useDraft } from '../../../state/lookupDrafts';
import { UnitChip } from '../facts/UnitChip';
import { AddKitBar } from './AddKitBar';
import { KitItems } from './KitItems';
import { KitStoreSection } from './KitStoreSection';

const HEADER = <ScreenHeader title="Change-out kit" showCart showPriceToggle />;

interface KitViewProps {
  replacement: Replacement;
  onRemoveUnit: () => void;
}

function KitView({
  replacement: { params, lookup, source, match },
  onRemoveUnit,
}: KitViewProps): ReactElement {
  const query = useKitQuery(buildKitQuery(source, match.productId, params.equipmentId));
  const { stores } = useNearbyStores();
  const now = useCurrentMinute();
  const { screenProps, registerTarget, scrollToTarget } = useScrollTargets();
  const [showsErrors, setShowsErrors] = useState(false);
  const draftKey = `${getLookupKey(params)}|${match.productId}`;
  const selection = useDraft('kitSelections', draftKey)?.value ?? DEFAULT_KIT_SELECTION;

  const summary = query.data && evaluateKit(query.data, selection, stores, now);
  const noteLines = compact([lookup.claim?.note, summary?.note]);
  const measurements = lookup.request && formatMeasurements(lookup.request);
  const updateSelection = (changes: Partial<KitSelection>): void =>
    saveDraft('kitSelections', draftKey, { ...selection, ...changes });

  function revealSlot(category: KitCategory): void {
    setShowsErrors(true);
    scrollToTarget(category);
  }

  return (
    <Screen
      {...screenProps}
      width="form"
      header={HEADER}
      footer={summary && <AddKitBar summary={summary} lookup={lookup} onBlocked={revealSlot} />}
    >
      <PageHeading overline={`Replacing ${formatSourceName(source)}`} title="Get it all in one trip" />
      <UnitChip params={params} modelNo={lookup.response?.equipmentModelNo} onRemove={onRemoveUnit} />
      {match.compatibility === 'unverified' && (
        <Banner tone="warning" title={MATCH_GRADE_LABELS.unverified} message={match.changeSummary} />
      )}
      <CautionPanel cautions={match.cautions} refrigerant={match.refrigerant} />
      <QueryState query={query} cacheMessage="Stock and prices may have changed.">
        {(_kit, { isCached }) =>
          summary && (
            <>
              <KitItems
                summary={summary}
                selection={selection}
                showsErrors={showsErrors}
                registerRow={registerTarget}
                onChange={updateSelection}
              />
              <AccessGate inline purpose="see which store has it all">
                <KitStoreSection
                  summary={summary}
                  isChosenByUser={selection.storeId !== null}
                  isCached={isCached}
                  onStoreChange={(storeId) => updateSelection({ storeId })}
                />
              </AccessGate>
              {!!measurements && (
                <Section title="Measurements for the counter">
                  <Card>
                    <AppText>{measurements}</AppText>
                  </Card>
                </Section>
              )}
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
  const { id } = route.params;
  const { params, setParams } = useLookupParams(route.params);
  const { lookup, replacement, isLoading } = useReplacement(id, params);
  const { request, query, response } = lookup;
  if (replacement) {
    return (
      <KitView key={id} replacement={replacement} onRemoveUnit={() => setParams(omitUnitParams(params))} />
    );
  }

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
      {isLoading && <SkeletonList />}
      {!isLoading &&
        (request && !response ? <QueryState query={query}>{() => noMatch}</QueryState> : noMatch)}
    </Screen>
  );
}
