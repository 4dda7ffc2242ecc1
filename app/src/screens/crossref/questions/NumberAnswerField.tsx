import type { ComponentProps, ReactElement } from 'react';
import { NumberField } from '../../../components';
import type { NumberFieldName } from './answers';

const FIELD_PROPS = {
  capacityBtuh: { label: 'Capacity', unit: 'Btu/h', integer: true },
  evaporatingTempF: { label: 'Evaporating temperature', unit: '°F', signed: true },
};

export function NumberAnswerField({
  field,
  ...inputProps
}: { field: NumberFieldName } & Omit<ComponentProps<typeof NumberField>, 'label'>): ReactElement {
  return <NumberField {...FIELD_PROPS[field]} {...inputProps} />;
}
