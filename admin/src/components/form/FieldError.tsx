import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

/** Shows the error of the form value `name`, for a control that is not one of `fields`. */
export function FieldError({ name }: { name: string }): ReactNode {
  const message = useFormContext().getFieldState(name, useFormState({ name })).error?.message;
  return (
    message && (
      <p role="alert" className="text-sm font-semibold text-danger">
        {message}
      </p>
    )
  );
}
