import { listWeeklyHours, type Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Badge, Card, Row, Section, useCurrentMinute } from '../../components';

export function WeeklyHours({ store }: { store: Store }): ReactElement {
  const now = useCurrentMinute();
  return (
    <Section title="Hours" trailing="Store's local time">
      <Card role="list">
        {listWeeklyHours(store, now).map(({ dayName, label, isToday }) => (
          <Row key={dayName} accessible role="listitem" wrap justify="space-between">
            <Row>
              <AppText variant={isToday ? 'bodyStrong' : 'body'}>{dayName}</AppText>
              {isToday && <Badge label="Today" />}
            </Row>
            <AppText variant={isToday ? 'bodyStrong' : 'body'} tabular>
              {label}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
