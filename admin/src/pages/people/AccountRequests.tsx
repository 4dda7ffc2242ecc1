import { type AccountDecision, type AccountRequest, accountRequestSchema } from '@coilside/domain';
import { Check, X } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { CellNote, createActionColumn, Table } from '../../components/Table';
import { api } from '../../lib/api';
import { formatAge } from '../../lib/format';
import { useApiList } from '../../lib/queries';
import { useAction } from '../../lib/useAction';
import { PERSON_COLUMN } from './personColumn';

function DecisionButtons({ request: { id, email, accountName } }: { request: AccountRequest }): ReactElement {
  const decide = useAction(
    (decision: AccountDecision) => api.post(`/admin/account-requests/${id}/decision`, { decision }),
    {
      successMessage: (_, decision) => `${decision === 'approve' ? 'Approved' : 'Declined'} ${email}`,
    },
  );
  return (
    <>
      {accountName !== null && (
        <Button
          icon={Check}
          aria-label={`Approve ${email}`}
          disabled={decide.isPending}
          onClick={() => decide.run('approve')}
        >
          Approve
        </Button>
      )}
      <Button
        icon={X}
        aria-label={`Decline ${email}`}
        disabled={decide.isPending}
        onClick={() => decide.run('decline')}
      >
        Decline
      </Button>
    </>
  );
}

/** Shows nothing while no request waits. */
export function AccountRequests(): ReactNode {
  const requests = useApiList('/admin/account-requests', accountRequestSchema);
  if (!requests.error && !requests.data?.length) return null;
  return (
    <Card
      isFlush
      title="Waiting for approval"
      description="Approve only someone who works for the account. Counter staff see these too."
    >
      <QueryState query={requests}>
        {(rows) => (
          <Table<AccountRequest>
            label="Account requests"
            rows={rows}
            getRowKey={({ id }) => id}
            columns={[
              PERSON_COLUMN,
              {
                header: 'Account',
                renderCell: ({ accountNo, accountName, wasRevoked, createdAt }) => (
                  <>
                    {accountName ?? <Badge tone="warning">No open account</Badge>}{' '}
                    {wasRevoked && <Badge tone="danger">Removed before</Badge>}
                    <CellNote>
                      {accountNo} · asked {formatAge(createdAt)}
                    </CellNote>
                  </>
                ),
              },
              createActionColumn((request) => <DecisionButtons request={request} />),
            ]}
          />
        )}
      </QueryState>
    </Card>
  );
}
