import { storeSchema } from '@coilside/domain';
import { type StaffMember, staffMemberSchema } from '@coilside/domain/admin';
import { Plus, Search, Users } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { useAction } from '../../lib/useAction';
import { useUrlParam } from '../../lib/useUrlParam';
import { PERSON_COLUMN } from './personColumn';
import { AddStaffDialog, buildStaffPath, MoveStaffDialog, RemoveStaffDialog } from './StaffDialogs';

type OpenDialog = { name: 'add' } | { name: 'move' | 'remove'; member: StaffMember };

function RestoreButton({ member }: { member: StaffMember }): ReactElement {
  const restore = useAction(() => api.post(`${buildStaffPath(member)}/restore`), {
    successMessage: `Restored ${member.email}`,
  });
  return (
    <Button
      variant="link"
      aria-label={`Restore ${member.email}`}
      isPending={restore.isPending}
      onClick={() => restore.run()}
    >
      Restore
    </Button>
  );
}

function StaffTable({
  members,
  onOpen,
}: {
  members: StaffMember[];
  onOpen(dialog: OpenDialog): void;
}): ReactElement {
  if (members.length === 0)
    return (
      <EmptyState icon={Search} title="Nobody matches">
        Try part of a name, an email or a store.
      </EmptyState>
    );
  return (
    <Table<StaffMember>
      label="Staff"
      rows={members}
      getRowKey={({ email }) => email}
      columns={[
        PERSON_COLUMN,
        {
          header: 'Store',
          renderCell: ({ storeName, isRevoked }) => (
            <>
              {storeName} {isRevoked && <Badge tone="danger">Removed</Badge>}
            </>
          ),
        },
        createActionColumn((member) =>
          member.isRevoked ? (
            <RestoreButton member={member} />
          ) : (
            <>
              <Button
                variant="link"
                aria-label={`Move ${member.email}`}
                onClick={() => onOpen({ name: 'move', member })}
              >
                Move
              </Button>
              <Button
                variant="link"
                aria-label={`Remove ${member.email}`}
                onClick={() => onOpen({ name: 'remove', member })}
              >
                Remove
              </Button>
            </>
          ),
        ),
      ]}
    />
  );
}

export function StaffSection(): ReactElement {
  const staff = useApiList('/admin/staff', staffMemberSchema);
  const storesQuery = useApiList('/stores', storeSchema);
  const stores = storesQuery.data ?? [];
  const [q] = useUrlParam('q');
  const [dialog, setDialog] = useState<OpenDialog>();
  const closeDialog = (): void => setDialog(undefined);
  const isMatch = ({ email, name, storeName }: StaffMember): boolean =>
    [email, name, storeName].join(' ').toLowerCase().includes(q.toLowerCase());
  const importKind = stores.length > 0 ? 'staff' : 'stores';
  const emptyState = (
    <EmptyState
      icon={Users}
      title="No staff yet"
      action={<ButtonLink to={`/imports/new?kind=${importKind}`}>Import {importKind}</ButtonLink>}
    >
      Each store needs someone to prepare its orders.
    </EmptyState>
  );
  return (
    <Card
      isFlush
      title="Counter staff"
      actions={
        <>
          <SearchInput label="Find a person or store" />
          {stores.length > 0 && (
            <Button variant="primary" icon={Plus} onClick={() => setDialog({ name: 'add' })}>
              Add staff
            </Button>
          )}
        </>
      }
    >
      <QueryState query={staff} empty={emptyState}>
        {(members) => (
          <QueryState query={storesQuery}>
            {() => <StaffTable members={members.filter(isMatch)} onOpen={setDialog} />}
          </QueryState>
        )}
      </QueryState>
      {dialog?.name === 'add' && <AddStaffDialog stores={stores} onClose={closeDialog} />}
      {dialog?.name === 'move' && (
        <MoveStaffDialog member={dialog.member} stores={stores} onClose={closeDialog} />
      )}
      {dialog?.name === 'remove' && <RemoveStaffDialog member={dialog.member} onClose={closeDialog} />}
    </Card>
  );
}
