import { accountSummarySchema, newAccountSchema } from '@coilside/domain/admin';
import { Building2, Plus, Search } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CellLink } from '../../components/CellLink';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { Table } from '../../components/Table';
import { api } from '../../lib/api';
import { useApiList } from '../../lib/queries';
import { useEditForm } from '../../lib/useEditForm';
import { useUrlParam } from '../../lib/useUrlParam';
import { AccountFields } from './AccountFields';
import { AccountRequests } from './AccountRequests';

function AddAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const navigate = useNavigate();
  const form = useEditForm({
    schema: newAccountSchema,
    defaultValues: { accountNo: '', name: '', discountPercent: 0 },
    save: (values) => api.post('/admin/accounts', values, accountSummarySchema),
    successMessage: ({ name }) => `Added ${name}`,
    onSuccess: ({ id }) => void navigate(`/people/accounts/${id}`),
  });
  return (
    <FormDialog title="Add an account" form={form} submitLabel="Add account" onClose={onClose}>
      <TextField
        name="accountNo"
        label="Account number"
        hint="As in your ERP. It cannot be changed later."
        data-autofocus
      />
      <AccountFields />
      <ImportNotice kind="accounts">
        that lists this number overwrites the fields that its file has.
      </ImportNotice>
    </FormDialog>
  );
}

export function AccountsSection(): ReactElement {
  const [q] = useUrlParam('q');
  const accounts = useApiList('/admin/accounts', accountSummarySchema, { q });
  const [isAdding, setIsAdding] = useState(false);
  const emptyState = q ? (
    <EmptyState icon={Search} title="No account matches">
      Try part of its number, its name or a member's email.
    </EmptyState>
  ) : (
    <EmptyState
      icon={Building2}
      title="No accounts yet"
      action={<ButtonLink to="/imports/new?kind=accounts">Import accounts</ButtonLink>}
    >
      A technician needs an account to see prices and order.
    </EmptyState>
  );
  return (
    <>
      <AccountRequests />
      <Card
        isFlush
        title="Customer accounts"
        actions={
          <>
            <SearchInput label="Find an account or member" />
            <Button variant="primary" icon={Plus} onClick={() => setIsAdding(true)}>
              Add an account
            </Button>
          </>
        }
      >
        <QueryState query={accounts} empty={emptyState}>
          {(rows) => (
            <Table
              label="Accounts"
              rows={rows}
              getRowKey={({ id }) => id}
              columns={[
                {
                  header: 'Account',
                  className: 'min-w-40 wrap-anywhere',
                  renderCell: ({ id, name }) => <CellLink to={`/people/accounts/${id}`}>{name}</CellLink>,
                },
                { header: 'Number', renderCell: ({ accountNo }) => accountNo },
                {
                  header: 'Discount',
                  align: 'right',
                  renderCell: ({ discountPercent }) => `${discountPercent}%`,
                },
                {
                  header: 'Status',
                  align: 'right',
                  renderCell: ({ closed }) =>
                    closed ? <Badge tone="danger">Closed</Badge> : <Badge tone="success">Open</Badge>,
                },
              ]}
            />
          )}
        </QueryState>
      </Card>
      {isAdding && <AddAccountDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
