import { selectAccountSchema, type User } from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ApiError } from '../../api/ApiError';
import { useOwnAccountsQuery } from '../../api/auth';
import { Banner, Button, Card, RadioGroup, Section, SkeletonList } from '../../components';
import { FormTextField } from '../../components/input/FormTextField';
import { ErrorBanner } from '../../features/query/ErrorBanner';
import { QueryState } from '../../features/query/QueryState';
import { DefaultStoreRow } from '../../features/stores/DefaultStoreRow';
import { SignInLayout } from './SignInLayout';

/** The radio value that shows the number field. No account number is empty. */
const OTHER_ACCOUNT = '';

interface AccountFormProps {
  user: User;
  declinedAccountNo: string | null;
  isSubmitting: boolean;
  error: ApiError | null;
  onSubmit: (customerAccountNo: string) => void;
  onBack: () => void;
}

export function AccountForm({
  user,
  declinedAccountNo,
  isSubmitting,
  error,
  onSubmit,
  onBack,
}: AccountFormProps): ReactElement {
  const accountsQuery = useOwnAccountsQuery();
  const [pickedAccountNo, setPickedAccountNo] = useState(
    user.accountStatus === 'approved' ? user.customerAccountNo : null,
  );
  const selectedAccountNo = pickedAccountNo ?? accountsQuery.data?.[0]?.accountNo ?? OTHER_ACCOUNT;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(selectAccountSchema),
    defaultValues: { customerAccountNo: declinedAccountNo ?? '' },
  });

  function submitAccount(): void {
    if (selectedAccountNo !== OTHER_ACCOUNT) onSubmit(selectedAccountNo);
    else void handleSubmit(({ customerAccountNo }) => onSubmit(customerAccountNo))();
  }

  return (
    <SignInLayout
      overline="Customer account"
      title="Which account do you buy on?"
      description="It sets your prices, and your orders go on it."
      actions={
        <>
          <ErrorBanner error={error} />
          <Button
            label="Continue"
            disabled={!accountsQuery.data}
            loading={isSubmitting}
            onPress={submitAccount}
          />
        </>
      }
      onBack={onBack}
    >
      {declinedAccountNo !== null && (
        <Banner
          tone="danger"
          title="Request declined"
          message={`The store couldn't confirm you on account ${declinedAccountNo}. Check the number or call the store.`}
        />
      )}
      <QueryState query={accountsQuery} skeleton={<SkeletonList count={1} />}>
        {(accounts) => (
          <>
            {accounts.length > 0 && (
              <RadioGroup
                label="Customer account"
                options={[
                  ...accounts.map(({ accountNo, name }) => ({
                    value: accountNo,
                    label: name,
                    description: `Account ${accountNo}`,
                  })),
                  { value: OTHER_ACCOUNT, label: 'A different account' },
                ]}
                value={selectedAccountNo}
                onChange={setPickedAccountNo}
              />
            )}
            {selectedAccountNo === OTHER_ACCOUNT && (
              <FormTextField
                control={control}
                name="customerAccountNo"
                label="Account number"
                hint="It's on every invoice. Your store confirms it."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={submitAccount}
              />
            )}
          </>
        )}
      </QueryState>
      <Section title="My store">
        <Card divided>
          <DefaultStoreRow />
        </Card>
      </Section>
    </SignInLayout>
  );
}
