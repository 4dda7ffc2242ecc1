import { filterReadings, type Reading } from '@coilside/domain';
import { FlashList } from '@shopify/flash-list';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Screen, SearchField, SectionHeader, Stack, useCurrentMinute } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { openTab } from '../../../navigation/useAppNavigation';
import { setNoteDraft, useReadingsStore } from '../../../state/readings';
import { DeleteReadingDialog } from './DeleteReadingDialog';
import { EditReadingSheet } from './EditReadingSheet';
import { ReadingCard } from './ReadingCard';

const MIN_SEARCHABLE_COUNT = 5;

function formatDay(timestamp: string, now: Date): string {
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, timestamp)] ?? format(timestamp, 'MMM d, yyyy');
}

export function ReadingHistoryScreen({ navigation }: RootScreenProps<'ReadingHistory'>): ReactElement {
  const now = useCurrentMinute();
  const readings = useReadingsStore((state) => state.readings);
  const [query, setQuery] = useState('');
  const [editedId, setEditedId] = useState(useReadingsStore.getState().noteDraft?.readingId);
  const readingToEdit = readings.find(({ id }) => id === editedId);
  const [readingToDelete, setReadingToDelete] = useState<Reading | null>(null);
  const rows = filterReadings(readings, query).map((reading, index, matches) => {
    const previous = matches[index - 1];
    const startsDay = !previous || !isSameDay(previous.createdAt, reading.createdAt);
    return { reading, dayTitle: startsDay ? formatDay(reading.createdAt, now) : null };
  });

  function closeEditSheet(): void {
    setEditedId(undefined);
    setNoteDraft(null);
  }

  return (
    <Screen header={<ScreenHeader title="History" />} scroll={readings.length === 0} gap="sm">
      {(readings.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          label="Search readings"
          placeholder="Job note or refrigerant"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {readings.length === 0 ? (
        <EmptyState
          icon="history"
          title="No saved readings yet"
          message="Tap Save reading in the calculator to keep a result with a job note."
          action={{ label: 'Open calculator', onPress: () => openTab(navigation, 'Calculator') }}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ reading }) => reading.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState icon="search-off" title="No matches" message="Check the spelling or type less." />
          }
          renderItem={({ item: { reading, dayTitle } }) => (
            <Stack style={[styles.row, dayTitle !== null && styles.firstOfDay]}>
              {dayTitle !== null && <SectionHeader title={dayTitle} />}
              <ReadingCard
                reading={reading}
                onEdit={() => setEditedId(reading.id)}
                onDelete={() => setReadingToDelete(reading)}
              />
            </Stack>
          )}
        />
      )}
      {readingToEdit && <EditReadingSheet reading={readingToEdit} onClose={closeEditSheet} />}
      {readingToDelete && (
        <DeleteReadingDialog reading={readingToDelete} onClose={() => setReadingToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.sm },
  firstOfDay: { paddingTop: SPACE.sm },
});
