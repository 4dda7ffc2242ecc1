import type { StoreEdit, TimeRange } from '@coilside/domain/admin';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/controls';
import { TimeRangeInputs } from './TimeRangeInputs';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONDAY = 1;
const TUESDAY_TO_FRIDAY = [2, 3, 4, 5];
const DEFAULT_RANGE = { open: '07:00', close: '17:00' };

export function HoursCard({ timeZone }: { timeZone: string }): ReactElement {
  const { field } = useController<StoreEdit, 'hours'>({ name: 'hours' });
  const hours = field.value;
  const mondayHours = hours.find(({ day }) => day === MONDAY);

  /** Without `range`, the store is closed on `days`. */
  function setHours(days: number[], range?: TimeRange): void {
    const otherHours = hours.filter(({ day }) => !days.includes(day));
    field.onChange(
      sortBy([...otherHours, ...(range ? days.map((day) => ({ ...range, day })) : [])], ['day']),
    );
  }

  return (
    <Card
      isFlush
      title="Hours"
      description={timeZone.replaceAll('_', ' ')}
      actions={
        mondayHours && (
          <Button variant="link" onClick={() => setHours(TUESDAY_TO_FRIDAY, mondayHours)}>
            Copy Monday to weekdays
          </Button>
        )
      }
    >
      {DAY_NAMES.map((dayName, nameIndex) => {
        const day = (MONDAY + nameIndex) % 7;
        const index = hours.findIndex((entry) => entry.day === day);
        const range = hours[index];
        return (
          <div key={day} className="flex min-h-14 flex-wrap items-center gap-x-3 border-t px-5 py-1.5">
            <Checkbox
              isSwitch
              label={dayName}
              className="w-40"
              checked={Boolean(range)}
              onChange={() => setHours([day], range ? undefined : (mondayHours ?? DEFAULT_RANGE))}
            />
            {range ? (
              <TimeRangeInputs
                name={`hours.${index}`}
                label={dayName}
                range={range}
                onChange={(editedRange) => setHours([day], editedRange)}
              />
            ) : (
              <p className="text-secondary">Closed</p>
            )}
          </div>
        );
      })}
      <p className="border-t px-5 py-3 text-sm text-secondary">
        {hours.length > 0
          ? 'For 24 hours, enter 12:00 AM to 12:00 AM.'
          : 'With no open day, the app says “Call for hours”.'}
      </p>
    </Card>
  );
}
