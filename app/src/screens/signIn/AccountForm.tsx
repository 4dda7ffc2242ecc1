import { accountRequestFormSchema, type SelectAccountRequest, type User } from '@coilside/domain';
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
  /** The number of a request that staff approved or declined while this screen was open. */
  decidedAccountNo: string | null;
  isSubmitting: boolean;
  error: ApiError | null;
  onSubmit: (request: SelectAccountRequest) => void;
  onBack: () => void;
}

export function AccountForm({
  user,
  decidedAccountNo,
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
  const isDeclined =
    decidedAccountNo !== null &&
    !accountsQuery.isFetching &&
    accountsQuery.isSuccess &&
    !accountsQuery.data.some(({ accountNo }) => accountNo === decidedAccountNo);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(accountRequestFormSchema),
    defaultValues: {
      customerAccountNo: decidedAccountNo ?? '',
      name: user.name ?? '',
      phone: user.phone ?? '',
    },
  });

  function submitAccount(): void {
    if (selectedAccountNo !== OTHER_ACCOUNT) onSubmit({ customerAccountNo: selectedAccountNo });
    else void handleSubmit((request) => onSubmit(request))();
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
      {user.pendingAccountNo !== null && (
        <Banner
          tone="warning"
          icon="hourglass-top"
          message={`The store has yet to confirm account ${user.pendingAccountNo}.`}
        />
      )}
      {isDeclined && (
        <Banner
          tone="danger"
          title="Request declined"
          message={`The store couldn't confirm you on account ${decidedAccountNo}. Check the number or call the store.`}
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
              <>
                <FormTextField
                  control={control}
                  name="customerAccountNo"
                  label="Account number"
                  hint="It's on every invoice. Your store confirms it."
                  autoCapitalize="characters"
                  autoComplete="off"
                  autoCorrect={false}
                  enterKeyHint="next"
                  onSubmitEditing={() => setFocus('name')}
                />
                <FormTextField
                  control={control}
                  name="name"
                  label="Your name"
                  autoComplete="name"
                  autoCapitalize="words"
                  enterKeyHint="next"
                  onSubmitEditing={() => setFocus('phone')}
                />
                <FormTextField
                  control={control}
                  name="phone"
                  label="Phone"
                  inputMode="tel"
                  autoComplete="tel"
                  enterKeyHint="done"
                  onSubmitEditing={submitAccount}
                />
              </>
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
