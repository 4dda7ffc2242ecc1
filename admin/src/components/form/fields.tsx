import clsx from 'clsx';
import { type ComponentProps, type ReactElement, type ReactNode, useId } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { Checkbox, type CheckboxProps, CONTROL_CLASSES, Input, type InputProps, Select } from './controls';

interface FieldProps {
  /** The value's path in the surrounding Form, such as "hours.0.open". */
  name: string;
  label: string;
  hint?: string;
  className?: string;
}

type ControlProps = Pick<ComponentProps<'input'>, 'id' | 'aria-invalid' | 'aria-describedby'>;

/** Puts a label above a control, and its error or hint below. */
function Field({
  name,
  label,
  hint,
  className,
  children,
}: FieldProps & { children(props: ControlProps): ReactNode }): ReactElement {
  const id = useId();
  const errorMessage = useFormContext().getFieldState(name, useFormState({ name })).error?.message;
  const note = errorMessage ?? hint;
  return (
    <div className={clsx('flex min-w-0 flex-col gap-1.5', className)}>
      <label htmlFor={id} className="text-sm font-bold text-heading">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(errorMessage), 'aria-describedby': note && `${id}-note` })}
      {note && (
        <p
          id={`${id}-note`}
          className={clsx('text-sm', errorMessage ? 'font-semibold text-danger' : 'text-secondary')}
        >
          {note}
        </p>
      )}
    </div>
  );
}

/** The comma of "5,280" and the sign of "15%". */
const NUMBER_DECORATION_PATTERN = /(?<=[1-9]\d*),(?=\d{3}\b)|%$/g;

const VALUE_PARSERS = {
  text: undefined,
  nullableText: (text: string | null) => text?.trim() || null,
  /** An empty field is null, and other text than a number is NaN, which the schema refuses. */
  number(value: string | number | null): number | null {
    const text = String(value ?? '')
      .trim()
      .replace(NUMBER_DECORATION_PATTERN, '');
    return text === '' ? null : Number(text);
  },
};

type TextFieldProps = FieldProps & InputProps & { valueType?: keyof typeof VALUE_PARSERS };

export function TextField({
  name,
  label,
  hint,
  className,
  valueType = 'text',
  ...props
}: TextFieldProps): ReactElement {
  const { register } = useFormContext();
  return (
    <Field {...{ name, label, hint, className }}>
      {(controlProps) => (
        <Input
          autoComplete="off"
          {...controlProps}
          {...props}
          {...register(name, { setValueAs: VALUE_PARSERS[valueType] })}
        />
      )}
    </Field>
  );
}

export function TextAreaField({
  name,
  label,
  hint,
  className,
  valueType = 'text',
  ...props
}: FieldProps & ComponentProps<'textarea'> & Pick<TextFieldProps, 'valueType'>): ReactElement {
  const { register } = useFormContext();
  return (
    <Field {...{ name, label, hint, className }}>
      {(controlProps) => (
        <textarea
          rows={3}
          className={clsx(CONTROL_CLASSES, 'py-2')}
          {...controlProps}
          {...props}
          {...register(name, { setValueAs: VALUE_PARSERS[valueType] })}
        />
      )}
    </Field>
  );
}

export function SelectField({
  name,
  label,
  hint,
  className,
  ...props
}: FieldProps & ComponentProps<'select'>): ReactElement {
  const { register } = useFormContext();
  return (
    <Field {...{ name, label, hint, className }}>
      {(controlProps) => <Select {...controlProps} {...props} {...register(name)} />}
    </Field>
  );
}

export function CheckboxField({ name, ...props }: CheckboxProps & { name: string }): ReactElement {
  const { register } = useFormContext();
  return <Checkbox {...props} {...register(name)} />;
}
