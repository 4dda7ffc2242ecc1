import { CAPACITY_LIMIT_PERCENT, formatSourceName, getOpeningStatus } from '@coilside/domain';
import type { ReactElement } from 'react';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  IconTile,
  joinIdentifiers,
  Row,
  Screen,
  Section,
  Stack,
  useCurrentMinute,
} from '../../../components';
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
  const callButton = <Button variant="outline" size="small" {...callStore} />;
  if (!store) return callButton;

  const { isOpen, label } = getOpeningStatus(store, now);
  return (
    <Section title="Your store">
      <Card>
        <Row gap="md">
          <IconTile
            icon={isOpen ? 'storefront' : 'bedtime'}
            tone={isOpen ? 'success' : 'warning'}
            size={48}
          />
          <Stack flex gap="none">
            <AppText variant="bodyStrong">{isOpen ? store.name : `${store.name} is closed`}</AppText>
            <AppText variant="bodySmall">{label}</AppText>
          </Stack>
        </Row>
        {callButton}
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
      footer={
        <ActionBar>
          <Button
            {...(params.model ? searchBySpecs : editSearch)}
            label={params.model ? searchBySpecs.label : 'Try other specs'}
          />
        </ActionBar>
      }
    >
      <AppText role="status">{joinIdentifiers(response.noMatchReason ?? '')}</AppText>
      <LookupNotices {...viewProps} />
      <NotRatedList response={response} />
      {response.excluded.length > 0 && (
        <Section title={isSizedByCapacity ? 'Nearest sizes, ruled out' : 'Ruled out'}>
          <Card divided>{renderRuledOutRows(response.excluded)}</Card>
        </Section>
      )}
      <ContactStoreSection />
    </Screen>
  );
}
