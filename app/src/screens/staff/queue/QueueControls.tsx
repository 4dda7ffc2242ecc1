import { MAX_QUERY_LENGTH } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useStoreById } from '../../../api/stores';
import { AppText, Icon, PageHeading, Row, SearchField, SegmentedControl, Stack } from '../../../components';
import { useAuth } from '../../../context/useAuth';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { QueueFilter, QueueView } from './useQueueView';

const STAGE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'new', label: 'New' },
  { value: 'preparing', label: 'Preparing' },
  { value: 'ready', label: 'Ready' },
] as const;

interface QueueControlsProps {
  view: QueueView;
  text: string;
  /** Null while search results are listed. */
  filter: QueueFilter | null;
  onChangeText: (text: string) => void;
  onChangeFilter: (filter: QueueFilter) => void;
}

function SyncStatus({ isStale }: { isStale: boolean }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={isStale ? 'sync-disabled' : 'sync'} size={18} color={isStale ? 'danger' : 'success'} />
      <AppText variant="bodySmall" color={isStale ? 'danger' : 'textSupporting'}>
        {isStale ? 'Not updating' : 'Updated just now'}
      </AppText>
    </Row>
  );
}

export function QueueControls({
  view,
  text,
  filter,
  onChangeText,
  onChangeFilter,
}: QueueControlsProps): ReactElement {
  const { user } = useAuth();
  const navigation = useAppNavigation();
  const storeName = useStoreById(user?.staffStoreId)?.name ?? 'Store';
  const { stageCounts, staleReason } = view;
  return (
    <Stack>
      <Row wrap justify="space-between">
        <PageHeading overline={`${storeName} counter`} title="Staff queue" />
        {stageCounts && <SyncStatus isStale={staleReason !== null} />}
      </Row>
      <SearchField
        label="Order, name, PO or part"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        onScan={() => navigation.navigate('Scan', { returnTo: 'order' })}
      />
      {stageCounts && (
        <SegmentedControl<QueueFilter>
          label="Show orders"
          value={filter}
          onChange={onChangeFilter}
          options={STAGE_OPTIONS.map((option) => ({ ...option, count: stageCounts[option.value] ?? 0 }))}
        />
      )}
    </Stack>
  );
}
