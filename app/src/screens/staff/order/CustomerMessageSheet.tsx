import { MAX_STAFF_NOTE_LENGTH, type Order } from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { ApiError } from '../../../api/ApiError';
import { AppText, Banner, BottomSheet, Button, type ButtonProps, Chip, Row } from '../../../components';
import { FormTextField } from '../../../components/input/FormTextField';
import { describeOrderFailure } from '../describeOrderFailure';

interface CustomerMessageSheetProps {
  visible: boolean;
  orderNumber: string;
  title: string;
  description: string;
  field: { label: string; schema: z.ZodType<string, string>; value?: string | null; suggestions: string[] };
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  secondaryButton?: ReactNode;
  /** Receives the message. */
  mutation: Pick<UseMutationResult<Order, ApiError, string>, 'isPending' | 'error' | 'reset'> & {
    mutate(message: string, options: { onSuccess(): void }): void;
  };
  onClose(): void;
}

/** Asks for a message that the customer receives. Typed text is kept when the sheet closes unsent. */
export function CustomerMessageSheet({
  visible,
  orderNumber,
  title,
  description,
  field,
  submitButton,
  secondaryButton,
  mutation,
  onClose,
}: CustomerMessageSheetProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ message: field.schema })),
    values: { message: field.value ?? '' },
  });
  const text = useWatch({ control, name: 'message' });
  // A suggestion replaces the text, so it is not offered over typed text.
  const hasSuggestions = text === '' || field.suggestions.includes(text);
  const submitMessage = handleSubmit(({ message }) => mutation.mutate(message, { onSuccess: onClose }));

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
          {mutation.error && (
            <Banner tone="danger" message={describeOrderFailure(mutation.error, orderNumber)} />
          )}
          <Button {...submitButton} loading={mutation.isPending} onPress={() => void submitMessage()} />
          {secondaryButton}
        </>
      }
    >
      <AppText color="textSupporting">{description}</AppText>
      <FormTextField
        control={control}
        name="message"
        label={field.label}
        multiline
        showCounter
        maxLength={MAX_STAFF_NOTE_LENGTH}
      />
      {hasSuggestions && (
        <Row wrap>
          {field.suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => setValue('message', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </BottomSheet>
  );
}
