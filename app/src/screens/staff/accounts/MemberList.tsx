import { type AccountMember, MAX_QUERY_LENGTH } from '@coilside/domain';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useAccountMembersQuery } from '../../../api/accountAccess';
import { Button, Card, EmptyState, ListRow, SearchField } from '../../../components';
import { QueryList } from '../../../features/query/QueryList';

function MemberRow({ member, onRevoke }: { member: AccountMember; onRevoke(): void }): ReactElement {
  const { name, email, accountName, accountNo } = member;
  return (
    <Card divided role="group" aria-label={`${name ?? email}, ${accountName}`}>
      <ListRow
        title={name ?? email}
        subtitle={compact([name && email, `${accountName} · ${accountNo}`]).join('\n')}
        trailing={<Button variant="text" color="danger" label="Revoke" onPress={onRevoke} />}
      />
    </Card>
  );
}

export function MemberList({ onRevoke }: { onRevoke(member: AccountMember): void }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useAccountMembersQuery(searchText.trim());
  return (
    <>
      <SearchField
        label="Name, email or account"
        maxLength={MAX_QUERY_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryList
        query={query}
        keyExtractor={({ userId, accountNo }) => `${userId}:${accountNo}`}
        renderItem={({ item }) => <MemberRow member={item} onRevoke={() => onRevoke(item)} />}
        empty={
          <EmptyState
            icon="person-search"
            tone="neutral"
            title="No one found"
            message="Only people who have signed in and have an account are listed."
          />
        }
      />
    </>
  );
}
