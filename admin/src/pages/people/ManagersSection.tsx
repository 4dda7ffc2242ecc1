import { emailParamsSchema, type Manager, managerSchema } from '@coilside/domain/admin';
import { Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { QueryState } from '../../components/QueryState';
import { CellNote, createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { useSession } from '../../lib/session';
import { signOut } from '../../lib/signOut';
import { useEditForm } from '../../lib/useEditForm';
import { PERSON_COLUMN } from './personColumn';

function buildManagerPath(email: string): string {
  return `/admin/managers/${encodeURIComponent(email)}`;
}

function AddManagerDialog({ onClose }: { onClose(): void }): ReactElement {
  const form = useEditForm({
    schema: emailParamsSchema,
    defaultValues: { email: '' },
    save: ({ email }) => api.put(buildManagerPath(email)),
    successMessage: (_, { email }) => `${email} is a manager`,
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Add a manager" form={form} submitLabel="Add manager" onClose={onClose}>
      <TextField
        name="email"
        label="Email"
        type="email"
        data-autofocus
        hint="They sign in here with a code sent to this address."
      />
    </FormDialog>
  );
}

export function ManagersSection(): ReactElement {
  const managers = useApiList('/admin/managers', managerSchema);
  const ownEmail = useSession(({ manager }) => manager?.email);
  const [isAdding, setIsAdding] = useState(false);
  const [removedManager, setRemovedManager] = useState<Manager>();

  async function removeManager(email: string): Promise<void> {
    await api.delete(buildManagerPath(email));
    if (email === ownEmail) signOut();
  }

  return (
    <Card
      isFlush
      title="Managers"
      description="They can change everything in this admin."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setIsAdding(true)}>
          Add a manager
        </Button>
      }
    >
      <QueryState query={managers}>
        {(rows) => (
          <Table<Manager>
            label="Managers"
            rows={rows}
            getRowKey={({ email }) => email}
            columns={[
              PERSON_COLUMN,
              createActionColumn((manager) => (
                <>
                  {manager.email === ownEmail && <Badge>You</Badge>}
                  {rows.length === 1 ? (
                    <CellNote>The last manager cannot be removed</CellNote>
                  ) : (
                    <Button
                      variant="link"
                      aria-label={`Remove ${manager.email}`}
                      onClick={() => setRemovedManager(manager)}
                    >
                      Remove
                    </Button>
                  )}
                </>
              )),
            ]}
          />
        )}
      </QueryState>
      {isAdding && <AddManagerDialog onClose={() => setIsAdding(false)} />}
      {removedManager && (
        <ConfirmDialog
          title={`Remove ${removedManager.email}?`}
          confirmLabel="Remove manager"
          successMessage={`${removedManager.email} is no longer a manager`}
          onConfirm={() => removeManager(removedManager.email)}
          onClose={() => setRemovedManager(undefined)}
        >
          <p>{removedManager.email === ownEmail ? 'You' : 'They'} lose access to this admin at once.</p>
          <ImportNotice kind="managers">that lists this email adds it again.</ImportNotice>
        </ConfirmDialog>
      )}
    </Card>
  );
}
