import { type AccountDetail, emailParamsSchema, type Membership } from '@coilside/domain/admin';
import { Plus, Users } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useEditForm } from '../../lib/useEditForm';
import { PERSON_COLUMN } from './personColumn';

const STATUS_BADGES: Record<Membership['status'], ReactElement> = {
  contact: <Badge tone="success">Contact</Badge>,
  approved: <Badge tone="success">Approved</Badge>,
  pending: <Badge tone="warning">Waiting for approval</Badge>,
  revoked: <Badge tone="danger">Removed</Badge>,
};

interface MemberDialogProps {
  account: AccountDetail;
  email: string;
  onClose(): void;
}

function buildMemberPath(account: AccountDetail, email: string): string {
  return `/admin/accounts/${account.id}/members/${encodeURIComponent(email)}`;
}

function AddMemberDialog({ account, email, onClose }: MemberDialogProps): ReactElement {
  const form = useEditForm({
    schema: emailParamsSchema,
    defaultValues: { email },
    save: (member) => api.put(buildMemberPath(account, member.email)),
    successMessage: (_, member) => `Added ${member.email}`,
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Add a member" form={form} submitLabel="Add member" onClose={onClose}>
      <TextField
        name="email"
        label="Email"
        type="email"
        data-autofocus
        hint="They sign in to the app with it, and need no approval."
      />
      <ImportNotice kind="accounts">
        that lists this account's contacts without this email removes it.
      </ImportNotice>
    </FormDialog>
  );
}

function RemoveMemberDialog({ account, email, onClose }: MemberDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title={`Remove ${email}?`}
      confirmLabel="Remove member"
      successMessage={`Removed ${email}`}
      onConfirm={() => api.delete(buildMemberPath(account, email))}
      onClose={onClose}
    >
      <p>
        They can no longer order for {account.name} or see its prices, and the counter is warned about their
        open orders. Imports do not bring them back.
      </p>
    </ConfirmDialog>
  );
}

export function AccountMembers({ account }: { account: AccountDetail }): ReactElement {
  const [addedEmail, setAddedEmail] = useState<string>();
  const [removedEmail, setRemovedEmail] = useState<string>();

  function renderAction({ email, status }: Membership): ReactElement {
    if (status === 'pending')
      return (
        <ButtonLink variant="link" to="/people" aria-label={`Review ${email}`}>
          Review
        </ButtonLink>
      );
    const [label, openDialog] =
      status === 'revoked' ? (['Restore', setAddedEmail] as const) : (['Remove', setRemovedEmail] as const);
    return (
      <Button variant="link" aria-label={`${label} ${email}`} onClick={() => openDialog(email)}>
        {label}
      </Button>
    );
  }

  return (
    <Card
      isFlush
      title="Members"
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setAddedEmail('')}>
          Add a member
        </Button>
      }
    >
      {account.members.length === 0 ? (
        <EmptyState icon={Users} title="No members yet">
          Add a technician's email, or have them ask for account {account.accountNo} in the app.
        </EmptyState>
      ) : (
        <Table<Membership>
          label="Members"
          rows={account.members}
          getRowKey={({ email }) => email}
          columns={[
            PERSON_COLUMN,
            { header: 'Status', renderCell: ({ status }) => STATUS_BADGES[status] },
            createActionColumn(renderAction),
          ]}
        />
      )}
      {addedEmail !== undefined && (
        <AddMemberDialog account={account} email={addedEmail} onClose={() => setAddedEmail(undefined)} />
      )}
      {removedEmail && (
        <RemoveMemberDialog
          account={account}
          email={removedEmail}
          onClose={() => setRemovedEmail(undefined)}
        />
      )}
    </Card>
  );
}
