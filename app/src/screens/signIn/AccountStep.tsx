import type { SelectAccountRequest, User } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useSelectAccountMutation } from '../../api/auth';
import { AccountForm } from './AccountForm';
import { PendingApproval } from './PendingApproval';

interface AccountStepProps {
  user: User;
  onApproved: () => void;
  onClose: () => void;
}

function getPendingAccountNo(user: User): string | null {
  return user.accountStatus === 'pending' ? user.customerAccountNo : user.pendingAccountNo;
}

export function AccountStep({ user, onApproved, onClose }: AccountStepProps): ReactElement {
  const selectAccount = useSelectAccountMutation();
  // A user with an approved account opens this step to switch accounts, also while a request waits.
  const [isEditing, setIsEditing] = useState(user.accountStatus === 'approved');
  // The server does not return a declined request, so its number is kept here to explain the outcome.
  const [requestedAccountNo, setRequestedAccountNo] = useState<string | null>(null);
  const pendingAccountNo = getPendingAccountNo(user);
  if (pendingAccountNo && pendingAccountNo !== requestedAccountNo) setRequestedAccountNo(pendingAccountNo);

  function finishAccountSelection(updatedUser: User, request: SelectAccountRequest): void {
    if (getPendingAccountNo(updatedUser) === request.customerAccountNo) setIsEditing(false);
    else onApproved();
  }

  if (pendingAccountNo && !isEditing) {
    return (
      <PendingApproval
        user={user}
        accountNo={pendingAccountNo}
        onChangeAccount={() => setIsEditing(true)}
        onClose={onClose}
      />
    );
  }
  return (
    <AccountForm
      user={user}
      decidedAccountNo={pendingAccountNo ? null : requestedAccountNo}
      isSubmitting={selectAccount.isPending}
      error={selectAccount.error}
      onSubmit={(request) => selectAccount.mutate(request, { onSuccess: finishAccountSelection })}
      onBack={user.accountStatus === 'pending' ? () => setIsEditing(false) : onClose}
    />
  );
}
