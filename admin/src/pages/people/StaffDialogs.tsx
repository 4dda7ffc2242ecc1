import type { Store } from '@coilside/domain';
import { newStaffMemberSchema, type StaffMember, staffMoveSchema } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SelectField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { api } from '../../lib/api';
import { useEditForm } from '../../lib/useEditForm';

interface StaffDialogProps {
  member: StaffMember;
  stores: Store[];
  onClose(): void;
}

export function buildStaffPath({ email }: StaffMember): string {
  return `/admin/staff/${encodeURIComponent(email)}`;
}

function StoreField({ stores }: { stores: Store[] }): ReactElement {
  return (
    <>
      <SelectField name="storeId" label="Store" hint="They see this store's orders in the app.">
        <option value="">Choose a store</option>
        {stores.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </SelectField>
      <ImportNotice kind="staff">that lists this email overwrites the store.</ImportNotice>
    </>
  );
}

export function AddStaffDialog({ stores, onClose }: Omit<StaffDialogProps, 'member'>): ReactElement {
  const form = useEditForm({
    schema: newStaffMemberSchema,
    defaultValues: { email: '', storeId: '' },
    save: (values) => api.post('/admin/staff', values),
    successMessage: (_, { email }) => `Added ${email}`,
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Add a staff member" form={form} submitLabel="Add staff member" onClose={onClose}>
      <TextField name="email" label="Email" type="email" data-autofocus />
      <StoreField stores={stores} />
    </FormDialog>
  );
}

export function MoveStaffDialog({ member, stores, onClose }: StaffDialogProps): ReactElement {
  const form = useEditForm({
    schema: staffMoveSchema,
    defaultValues: { storeId: member.storeId, version: member.version },
    save: (values) => api.put(buildStaffPath(member), values),
    successMessage: `Saved the store of ${member.email}`,
    onSuccess: onClose,
  });
  return (
    <FormDialog title={`Move ${member.email}`} form={form} onClose={onClose}>
      <StoreField stores={stores} />
    </FormDialog>
  );
}

export function RemoveStaffDialog({ member, onClose }: Omit<StaffDialogProps, 'stores'>): ReactElement {
  return (
    <ConfirmDialog
      title={`Remove ${member.email}?`}
      confirmLabel="Remove from staff"
      successMessage={`Removed ${member.email}`}
      onConfirm={() => api.delete(buildStaffPath(member))}
      onClose={onClose}
    >
      <p>
        They lose the orders of {member.storeName} at once. Imports do not bring them back, but you can
        restore them here.
      </p>
    </ConfirmDialog>
  );
}
