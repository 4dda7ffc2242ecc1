import { MAX_STAFF_NOTE_LENGTH, type Order } from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { ApiError } from '../../api/ApiError';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  type ButtonProps,
  Chip,
  Row,
  type TextFieldProps,
} from '../../components';
import { FormTextField } from '../../components/input/FormTextField';
import { describeOrderFailure } from './describeOrderFailure';

interface OrderTextField extends Pick<
  TextFieldProps,
  'label' | 'maxLength' | 'multiline' | 'autoFocus' | 'autoCorrect'
> {
  schema: z.ZodType<string, string>;
  value?: string | null;
  suggestions?: string[];
}

interface OrderTextSheetProps {
  visible: boolean;
  orderNumber: string;
  title: string;
  description: string;
  /** By default, a multiline message to the customer. */
  field: OrderTextField;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  secondaryButton?: ReactNode;
  /** Receives the text. */
  mutation: UseMutationResult<Order, ApiError, string>;
  onClose(): void;
}

export function OrderFailureBanner({
  error,
  orderNumber,
}: {
  error: ApiError | null;
  orderNumber: string;
}): ReactNode {
  return error && <Banner tone="danger" message={describeOrderFailure(error, orderNumber)} />;
}

/** Asks staff for one text of an order. Typed text is kept when the sheet closes unsent. */
export function OrderTextSheet({
  visible,
  orderNumber,
  title,
  description,
  field: { schema, value, suggestions = [], ...fieldProps },
  submitButton,
  secondaryButton,
  mutation,
  onClose,
}: OrderTextSheetProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: value ?? '' },
  });
  const text = useWatch({ control, name: 'text' });
  // A suggestion replaces the text, so it is not offered over typed text.
  const hasSuggestions = suggestions.length > 0 && (text === '' || suggestions.includes(text));
  const submitText = (): void =>
    void handleSubmit((values) => mutation.mutate(values.text, { onSuccess: onClose }))();

  function closeSheet(): void {
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={closeSheet}
      footer={
        <>
          <OrderFailureBanner error={mutation.error} orderNumber={orderNumber} />
          <Button {...submitButton} loading={mutation.isPending} onPress={submitText} />
          {secondaryButton}
        </>
      }
    >
      <AppText color="textSupporting">{description}</AppText>
      <FormTextField
        control={control}
        name="text"
        multiline
        showCounter
        maxLength={MAX_STAFF_NOTE_LENGTH}
        {...fieldProps}
        onSubmitEditing={submitText}
      />
      {hasSuggestions && (
        <Row wrap>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue('text', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </BottomSheet>
  );
}
