import { contactDetailsSchema, type User } from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateUserMutation } from '../../api/auth';
import { AppText, BottomSheet, Button, IconTile, ListRow, useToast } from '../../components';
import { ContactInputs } from '../../features/account/ContactInputs';
import { ErrorBanner } from '../../features/query/ErrorBanner';

/** A row of a divided `Card` that edits the name and phone. Typed text is kept when its sheet closes unsaved. */
export function ContactDetailsRow({ user }: { user: User }): ReactElement {
  const { showToast } = useToast();
  const mutation = useUpdateUserMutation();
  const [isEditing, setIsEditing] = useState(false);
  const form = useForm({
    resolver: zodResolver(contactDetailsSchema),
    values: { name: user.name ?? '', phone: user.phone ?? '' },
  });

  function closeSheet(): void {
    if (mutation.isPending) return;
    mutation.reset();
    setIsEditing(false);
  }

  function confirmSave(): void {
    setIsEditing(false);
    showToast({ message: 'Name and phone saved' });
  }

  const saveDetails = form.handleSubmit(({ name, phone }) =>
    mutation.mutate({ name, phone: phone || null }, { onSuccess: confirmSave }),
  );

  return (
    <>
      <ListRow
        leading={<IconTile icon="person-outline" />}
        title="Name and phone"
        subtitle={compact([user.name, user.phone]).join(' · ') || 'Not added yet'}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet
        visible={isEditing}
        title="Name and phone"
        onClose={closeSheet}
        footer={
          <>
            <ErrorBanner error={mutation.error} />
            <Button label="Save" loading={mutation.isPending} onPress={() => void saveDetails()} />
          </>
        }
      >
        <AppText color="textSupporting">The store sees these on your orders.</AppText>
        <ContactInputs form={form} />
      </BottomSheet>
    </>
  );
}
