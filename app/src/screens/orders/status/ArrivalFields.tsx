import { getExpectedArrivalTime, MAX_VEHICLE_LENGTH, type Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { ChipGroup, formatEventTime, Section, TextField, useCurrentMinute } from '../../../components';
import type { ArrivalReport } from './useArrivalReport';

const ETA_OPTIONS = [10, 20, 30, 45].map((value) => ({ value, label: `${value} min` }));

export function ArrivalFields({ order, report }: { order: Order; report: ArrivalReport }): ReactElement {
  const now = useCurrentMinute();
  const expectedTime = getExpectedArrivalTime(order);
  return (
    <Section
      title="Arriving in"
      trailing={expectedTime ? `Expected around ${formatEventTime(expectedTime, now)}` : 'Optional'}
    >
      <ChipGroup
        layout="fill"
        label="Arriving in"
        options={ETA_OPTIONS}
        value={report.etaMinutes}
        onChange={report.selectEta}
      />
      <TextField
        label="Vehicle (optional)"
        placeholder="Color and make"
        enterKeyHint="done"
        maxLength={MAX_VEHICLE_LENGTH}
        value={report.vehicle}
        error={report.vehicleError}
        onChangeText={report.setVehicle}
      />
    </Section>
  );
}
