import { formatCalendarDate, storeSchema } from '@coilside/domain';
import { type ClosureEdit, closureEditSchema, type ManagedClosure } from '@coilside/domain/admin';
import { type ReactElement, useId } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox, Select } from '../../components/form/controls';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { useEditForm } from '../../lib/useEditForm';
import { TimeRangeInputs } from './TimeRangeInputs';

const DEFAULT_SHORT_DAY = { open: '07:00', close: '12:00' };

function StoreField(): ReactElement {
  const id = useId();
  const stores = useApiList('/stores', storeSchema).data ?? [];
  const { field } = useController<ClosureEdit, 'storeId'>({ name: 'storeId' });
  const isUnlisted = field.value !== null && !stores.some((store) => store.id === field.value);
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="text-sm font-bold text-heading">
        Store
      </label>
      <Select
        id={id}
        value={field.value ?? ''}
        onChange={({ target }) => field.onChange(target.value || null)}
      >
        <option value="">All stores</option>
        {isUnlisted && <option value={field.value ?? ''}>This store</option>}
        {stores.map((store) => (
          <option key={store.id} value={store.id}>
            {store.name}
          </option>
        ))}
      </Select>
    </div>
  );
}

function ShortDayField(): ReactElement {
  const { field } = useController<ClosureEdit, 'hours'>({ name: 'hours' });
  return (
    <>
      <Checkbox
        isSwitch
        label="Open for part of the day"
        hint="This shortens the usual hours, and never extends them."
        checked={Boolean(field.value)}
        onChange={({ target }) => field.onChange(target.checked ? DEFAULT_SHORT_DAY : null)}
      />
      {field.value && (
        <TimeRangeInputs name="hours" label="The store" range={field.value} onChange={field.onChange} />
      )}
    </>
  );
}

interface ClosureDialogProps {
  /** Without it, the dialog adds a closure. */
  closure?: ManagedClosure;
  /** The store that a new closure starts with. */
  storeId?: string;
  onClose(): void;
}

export function ClosureDialog({ closure, storeId, onClose }: ClosureDialogProps): ReactElement {
  const form = useEditForm({
    schema: closureEditSchema,
    defaultValues: closure ?? { date: '', storeId: storeId ?? null, name: null, hours: null, version: '' },
    save: (values) =>
      closure ? api.put(`/admin/closures/${closure.id}`, values) : api.post('/admin/closures', values),
    successMessage: (_, { date }) => `Saved the closure on ${formatCalendarDate(date)}`,
    onSuccess: onClose,
  });
  return (
    <FormDialog title={closure ? 'Edit closure' : 'Add a closure'} form={form} onClose={onClose}>
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField name="date" label="Date" type="date" data-autofocus />
        <StoreField />
      </div>
      <TextField
        name="name"
        label="Closed for (optional)"
        valueType="nullableText"
        hint="Technicians see it, such as “Thanksgiving”."
      />
      <ShortDayField />
      <ImportNotice kind="closures">that lists the same date and store overwrites this one.</ImportNotice>
    </FormDialog>
  );
}
