import { type ReactElement, useState } from 'react';
import { useAccountRequestsQuery } from '../../api/accountAccess';
import { AppText, EmptyState, Screen, SegmentedControl, SkeletonCards } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { QueryList } from '../../features/query/QueryList';
import { type AccessChange, AccessChangeDialog } from './accounts/AccessChangeDialog';
import { MemberList } from './accounts/MemberList';
import { RequestCard } from './accounts/RequestCard';

export function AccountRequestsScreen(): ReactElement {
  const query = useAccountRequestsQuery();
  const [section, setSection] = useState<'requests' | 'members'>('requests');
  const [change, setChange] = useState<AccessChange | null>(null);
  const requestCount = query.data?.length;
  return (
    <Screen scroll={false} gap="md" header={<ScreenHeader title="Account requests" />}>
      <AccessGate level="staff" purpose="manage account access">
        <SegmentedControl
          label="Show"
          value={section}
          onChange={setSection}
          options={[
            { value: 'requests', label: 'Waiting', count: requestCount },
            { value: 'members', label: 'Members' },
          ]}
        />
        {section === 'members' ? (
          <MemberList onRevoke={(user) => setChange({ kind: 'revoke', user })} />
        ) : (
          <QueryList
            query={query}
            skeleton={<SkeletonCards />}
            header={
              !!requestCount && (
                <AppText variant="bodySmall">
                  An account number is on every invoice, so check with the company before you approve.
                </AppText>
              )
            }
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <RequestCard request={item} onDecide={(kind) => setChange({ kind, user: item })} />
            )}
            empty={
              <EmptyState
                icon="how-to-reg"
                tone="success"
                title="No requests waiting"
                message="When a technician asks to use an account, it shows here."
              />
            }
          />
        )}
        {change && <AccessChangeDialog change={change} onClose={() => setChange(null)} />}
      </AccessGate>
    </Screen>
  );
}
