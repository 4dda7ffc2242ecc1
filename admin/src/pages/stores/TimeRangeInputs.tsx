import type { TimeRange } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { Input } from '../../components/form/controls';
import { FieldError } from '../../components/form/FieldError';

interface TimeRangeInputsProps {
  /** The range's path in the surrounding Form, for its errors. */
  name: string;
  /** Starts the accessible name of each input, such as "Monday". */
  label: string;
  range: TimeRange;
  onChange(range: TimeRange): void;
}

/** A time input has no 24:00, so it shows the end of the day as 12:00 AM. */
export function TimeRangeInputs({
  name,
  label,
  range: { open, close },
  onChange,
}: TimeRangeInputsProps): ReactElement {
  return (
    <div className="flex flex-col gap-1">
      <div className="flex items-center gap-1 sm:gap-2">
        <Input
          type="time"
          aria-label={`${label} opens`}
          value={open}
          onChange={({ target }) => onChange({ open: target.value, close })}
        />
        to
        <Input
          type="time"
          aria-label={`${label} closes`}
          value={close.replace('24:00', '00:00')}
          onChange={({ target }) => onChange({ open, close: target.value.replace('00:00', '24:00') })}
        />
      </div>
      <FieldError name={`${name}.open`} />
      <FieldError name={`${name}.close`} />
    </div>
  );
}
