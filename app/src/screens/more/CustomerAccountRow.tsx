import type { User } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Badge, IconTile, ListRow } from '../../components';
import { usePendingApproval } from '../../features/account/usePendingApproval';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A row of a divided `Card` that shows the customer account and opens the step that changes it. */
export function CustomerAccountRow({ user }: { user: User }): ReactElement {
  const navigation = useAppNavigation();
  const approval = usePendingApproval();
  const accountLabel = `Account ${user.customerAccountNo}`;
  const content = {
    approved: {
      title: user.accountName,
      subtitle: user.pendingAccountNo
        ? `${accountLabel}\n${approval.title} to confirm ${user.pendingAccountNo}`
        : accountLabel,
    },
    pending: {
      title: approval.title,
      subtitle: accountLabel,
      trailing: <Badge tone="warning" label="Pending" />,
    },
    none: { title: 'Add your customer account', subtitle: 'Needed for prices, stock, warranty and orders' },
  }[user.accountStatus];
  return (
    <ListRow
      {...content}
      leading={<IconTile icon="business" />}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
