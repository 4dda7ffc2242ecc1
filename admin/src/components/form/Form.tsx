import { lowerCase } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { describeError } from '../../lib/describeError';
import type { EditForm } from '../../lib/useEditForm';
import { Notice } from '../Notice';

/** The values of such fields mean nothing to a manager. */
const INTERNAL_FIELD_PATTERN = /(Id|FileName)$/;

function ConflictNotice({ values }: { values: FieldValues }): ReactElement {
  return (
    <Notice tone="danger">
      <p className="font-bold">Not saved: someone else, or an import, changed this while you were editing.</p>
      <p>Your edits are kept, and the other fields now show the latest values. Save again to apply yours.</p>
      {Object.entries(values)
        .filter(
          ([name, value]) =>
            ['string', 'number'].includes(typeof value) && !INTERNAL_FIELD_PATTERN.test(name),
        )
        .map(([name, value]) => (
          <p key={name}>
            Their {lowerCase(name)}: “{value}”
          </p>
        ))}
    </Notice>
  );
}

export interface FormProps<Values extends FieldValues, Output> {
  form: EditForm<Values, Output>;
  /** Lets a button outside the form, such as in the page header, submit it with `form={id}`. */
  id?: string;
  children: ReactNode;
}

/** A column of fields, under the reason why the last save failed. */
export function Form<Values extends FieldValues, Output>({
  form,
  id,
  children,
}: FormProps<Values, Output>): ReactElement {
  const { methods, error, conflictingValues } = form;
  return (
    <FormProvider {...methods}>
      <form
        id={id}
        noValidate
        className="flex flex-col gap-4"
        onSubmit={(event) => {
          // React also bubbles the event from a dialog's form to the form that opened the dialog.
          event.stopPropagation();
          form.submit(event);
        }}
      >
        {error && (
          <div ref={scrollIntoView}>
            {conflictingValues ? (
              <ConflictNotice values={conflictingValues} />
            ) : (
              <Notice tone="danger">{describeError(error)}</Notice>
            )}
          </div>
        )}
        {children}
      </form>
    </FormProvider>
  );
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}
