import type { ReactElement } from 'react';
import { TextField } from '../../components/form/fields';

export function AccountFields(): ReactElement {
  return (
    <>
      <TextField name="name" label="Name" />
      <TextField
        name="discountPercent"
        label="Discount"
        valueType="number"
        inputMode="decimal"
        unit="%"
        hint="Off the list price, for parts without an account price."
      />
    </>
  );
}
