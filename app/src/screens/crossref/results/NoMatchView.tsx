import { formatClosedTitle, getOpeningStatus, getStorePhone, isStoreClosed } from '@coilside/domain';
import { CAPACITY_LIMIT_PERCENT, formatSourceName } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  IconTile,
  joinIdentifiers,
  Row,
  Screen,
  Section,
  Stack,
  useBreakpoint,
  useCurrentMinute,
} from '../../../components';
import { AskCounterBar } from '../../../features/questions/AskCounter';
import { useContactStore, useCrossRefActions } from '../useCrossRefActions';
import { LookupNotices } from './LookupNotices';
import { ResultsHeader } from './ResultsHeader';
import type { ResultsViewProps } from './resultsViewProps';
import { NotRatedList, renderRuledOutRows } from './RuledOutLists';
import { SourceFacts } from './SourceFacts';
import { SavedStatusStrip } from './StatusStrip';

function ContactStoreSection(): ReactElement {
  const { store, callStore } = useContactStore();
  const now = useCurrentMinute();
  const { hasLargeText } = useBreakpoint();
  if (!store) return <Button variant="outline" size="small" {...callStore} />;

  const isClosed = isStoreClosed(store, now);
  const { number, isAfterHours } = getStorePhone(store, now);
  const callLabel = isAfterHours && !hasLargeText ? `After hours ${number}` : callStore.label;
  return (
    <Section title="Your store">
      <Card>
        <Row gap="md">
          <IconTile
            icon={isClosed ? 'bedtime' : 'storefront'}
            tone={isClosed ? 'warning' : 'success'}
            size={48}
          />
          <Stack flex gap="none">
            <AppText variant="bodyStrong">{isClosed ? formatClosedTitle(store, now) : store.name}</AppText>
            <AppText variant="bodySmall">{getOpeningStatus(store, now).label}</AppText>
          </Stack>
        </Row>
        <Button variant="outline" size="small" {...callStore} label={callLabel} />
      </Card>
    </Section>
  );
}

/** Says why nothing fits, lists the nearest sizes with the reason against each, and names someone to ask. */
export function NoMatchView(viewProps: ResultsViewProps): ReactElement {
  const { lookup } = viewProps;
  const { params } = viewProps.lookupParams;
  const { response, source } = lookup;
  const { editSearch, searchBySpecs } = useCrossRefActions(params);
  const isSizedByCapacity = source.capacityBtuh !== null && source.modulation !== 'inverter';

  return (
    <Screen
      header={
        <ResultsHeader
          params={params}
          overline={formatSourceName(source)}
          title={
            isSizedByCapacity ? `No match within ${CAPACITY_LIMIT_PERCENT}%` : 'No safe replacement found'
          }
          strip={<SavedStatusStrip lookup={lookup} />}
        >
          <SourceFacts {...viewProps} placement="header" />
        </ResultsHeader>
      }
      footer={<AskCounterBar params={params} warrantySerial={lookup.claim?.serial} />}
    >
      <AppText role="status">{joinIdentifiers(response.noMatchReason ?? '')}</AppText>
      <SourceFacts {...viewProps} placement="body" />
      <LookupNotices {...viewProps} />
      <NotRatedList response={response} />
      {response.excluded.length > 0 && (
        <Section title={isSizedByCapacity ? 'Nearest sizes, ruled out' : 'Ruled out'}>
          <Card divided>{renderRuledOutRows(response.excluded)}</Card>
        </Section>
      )}
      <ContactStoreSection />
      <Button
        variant="text"
        {...(params.model ? searchBySpecs : { ...editSearch, label: 'Try other specs' })}
      />
    </Screen>
  );
}
