import type { ContactDetails } from '@coilside/domain';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../components/input/FormTextField';

export function ContactInputs({ form }: { form: UseFormReturn<ContactDetails> }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Your name"
        placeholder="So the counter can find you"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
