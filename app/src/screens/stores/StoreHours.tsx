import {
  formatHoursOnDate,
  formatMonthAndDay,
  listUpcomingClosures,
  listWeeklyHours,
  type Store,
} from '@coilside/domain';
import { compact, difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Row, Section, Stack, useCurrentMinute } from '../../components';

const MAX_LATER_CLOSURE_COUNT = 3;

interface HoursRowProps {
  title: string;
  hoursText: string;
  isToday?: boolean;
  note?: string | null;
}

function HoursRow({ title, hoursText, isToday, note }: HoursRowProps): ReactElement {
  const variant = isToday ? 'bodyStrong' : 'body';
  return (
    <Stack accessible role="listitem" gap="none">
      <Row wrap gap="none" justify="space-between">
        <Row wrap style={styles.day}>
          <AppText variant={variant}>{title}</AppText>
          {isToday && <Badge label="Today" />}
        </Row>
        <AppText variant={variant} tabular>
          {hoursText}
        </AppText>
      </Row>
      {!!note && (
        <AppText variant="bodySmall" weight="bold" color="warning">
          {note}
        </AppText>
      )}
    </Stack>
  );
}

/** The hours of the next seven days, and the closures after them. */
export function StoreHours({ store }: { store: Store }): ReactElement {
  const now = useCurrentMinute();
  const days = store.hours.length > 0 ? listWeeklyHours(store, now) : [];
  const shownClosures = compact(days.map(({ closure }) => closure));
  const laterClosures = difference(listUpcomingClosures(store, now), shownClosures);
  return (
    <>
      {days.length > 0 && (
        <Section title="Hours" trailing="Store's local time">
          <Card role="list">
            {days.map(({ dayName, label, isToday, closure }) => (
              <HoursRow
                key={dayName}
                title={dayName}
                hoursText={label}
                isToday={isToday}
                note={closure && (closure.name ?? formatMonthAndDay(closure.date))}
              />
            ))}
          </Card>
        </Section>
      )}
      {laterClosures.length > 0 && (
        <Section title="Coming up">
          <Card role="list">
            {laterClosures.slice(0, MAX_LATER_CLOSURE_COUNT).map((closure) => (
              <HoursRow
                key={closure.date}
                title={formatMonthAndDay(closure.date)}
                note={closure.name}
                hoursText={formatHoursOnDate(store, closure.date)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ day: { flexShrink: 1 } });
