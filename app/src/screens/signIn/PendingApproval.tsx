import type { User } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Banner, Button, Card, Row } from '../../components';
import { usePendingApproval } from '../../features/account/usePendingApproval';
import { DefaultStoreRow } from '../../features/stores/DefaultStoreRow';
import { SignInLayout } from './SignInLayout';

interface PendingApprovalProps {
  user: User;
  accountNo: string;
  onChangeAccount: () => void;
  onClose: () => void;
}

export function PendingApproval({
  user,
  accountNo,
  onChangeAccount,
  onClose,
}: PendingApprovalProps): ReactElement {
  const { title, callAction } = usePendingApproval();
  return (
    <SignInLayout
      overline="Request sent"
      title={title}
      description={
        <>
          The counter will confirm that you buy on account{' '}
          <AppText weight="bold" color="textHeading">
            {accountNo}
          </AppText>
          . We&apos;ll tell you here and by email. In a hurry?{' '}
          {callAction ? 'Call the store.' : 'Choose your store, then call it.'}
        </>
      }
      actions={
        <>
          {callAction && <Button {...callAction} />}
          <Button variant="outline" label="Keep working" onPress={onClose} />
        </>
      }
      onBack={onClose}
    >
      <Card divided>
        <DefaultStoreRow />
      </Card>
      <Banner
        title="While you wait"
        message={
          user.accountStatus === 'approved'
            ? `Your prices and orders stay on ${user.accountName}.`
            : "Search, cross-reference, documents and the calculator all work. Prices, stock, warranty and orders open once you're confirmed."
        }
      />
      <Row>
        <Button variant="text" label="Use a different account" onPress={onChangeAccount} />
      </Row>
    </SignInLayout>
  );
}
