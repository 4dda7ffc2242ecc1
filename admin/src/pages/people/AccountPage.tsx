import { type AccountDetail, accountDetailSchema, accountEditSchema } from '@coilside/domain/admin';
import { ArrowLeft, Pencil } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useParams } from 'react-router';
import { Badge } from '../../components/Badge';
import { Button, ButtonLink } from '../../components/Button';
import { CheckboxField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ImportNotice } from '../../components/ImportNotice';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { api } from '../../lib/api';
import { useApiQuery } from '../../lib/queries';
import { useEditForm } from '../../lib/useEditForm';
import { AccountFields } from './AccountFields';
import { AccountMembers } from './AccountMembers';

function EditAccountDialog({ account, onClose }: { account: AccountDetail; onClose(): void }): ReactElement {
  const { members, ...defaultValues } = account;
  const form = useEditForm({
    schema: accountEditSchema,
    defaultValues,
    save: (values) => api.put(`/admin/accounts/${account.id}`, values),
    successMessage: 'Saved the account',
    onSuccess: onClose,
  });
  return (
    <FormDialog title={`Edit account ${account.accountNo}`} form={form} onClose={onClose}>
      <AccountFields />
      <CheckboxField name="closed" label="Closed" hint="No member can see its prices or order on it." />
      <ImportNotice kind="accounts">
        that lists this account overwrites the fields that its file has.
      </ImportNotice>
    </FormDialog>
  );
}

export function AccountPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useApiQuery(`/admin/accounts/${encodeURIComponent(id)}`, accountDetailSchema);
  const [isEditing, setIsEditing] = useState(false);
  const { data } = query;
  return (
    <Page
      title={data?.name ?? 'Account'}
      subtitle={data && `Account ${data.accountNo} · ${data.discountPercent}% off list`}
      badge={data?.closed && <Badge tone="danger">Closed</Badge>}
      actions={
        <>
          <ButtonLink to="/people" icon={ArrowLeft}>
            All accounts
          </ButtonLink>
          {data && (
            <Button icon={Pencil} onClick={() => setIsEditing(true)}>
              Edit account
            </Button>
          )}
        </>
      }
    >
      <QueryState query={query}>
        {(account) => (
          <>
            {account.closed && (
              <Notice tone="warning">
                Nobody can order on this account until you reopen it with Edit account.
              </Notice>
            )}
            <AccountMembers account={account} />
            {isEditing && <EditAccountDialog account={account} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
