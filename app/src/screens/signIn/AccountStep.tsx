import type { User } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useSelectAccountMutation } from '../../api/auth';
import { AccountForm } from './AccountForm';
import { PendingApproval } from './PendingApproval';

interface AccountStepProps {
  user: User;
  onApproved: () => void;
  onClose: () => void;
}

export function AccountStep({ user, onApproved, onClose }: AccountStepProps): ReactElement {
  const selectAccount = useSelectAccountMutation();
  const [isEditing, setIsEditing] = useState(false);
  // The server does not return a declined request, so its number is kept here to explain the outcome.
  const [requestedAccountNo, setRequestedAccountNo] = useState<string | null>(null);
  const isPending = user.accountStatus === 'pending';
  if (isPending && requestedAccountNo !== user.customerAccountNo)
    setRequestedAccountNo(user.customerAccountNo);

  function finishAccountSelection({ accountStatus }: User): void {
    setIsEditing(false);
    if (accountStatus === 'approved') onApproved();
  }

  if (isPending && !isEditing) {
    return <PendingApproval user={user} onChangeAccount={() => setIsEditing(true)} onClose={onClose} />;
  }
  return (
    <AccountForm
      user={user}
      declinedAccountNo={user.accountStatus === 'none' ? requestedAccountNo : null}
      isSubmitting={selectAccount.isPending}
      error={selectAccount.error}
      onSubmit={(accountNo) => selectAccount.mutate(accountNo, { onSuccess: finishAccountSelection })}
      onBack={isPending ? () => setIsEditing(false) : onClose}
    />
  );
}
