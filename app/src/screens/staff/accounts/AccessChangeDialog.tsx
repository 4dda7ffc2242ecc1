import type { AccountDecision, AccountMember, AccountRequest } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useAccountDecisionMutation, useRevokeAccessMutation } from '../../../api/accountAccess';
import type { ApiError } from '../../../api/ApiError';
import { ConfirmDialog, type ToastOptions, useToast } from '../../../components';
import { ErrorBanner } from '../../../features/query/ErrorBanner';

export type AccessChange =
  { kind: AccountDecision; user: AccountRequest } | { kind: 'revoke'; user: AccountMember };

interface ChangeDescription {
  title: string;
  message: string;
  confirmLabel: string;
  outcome: string;
}

function describeChange({ kind, user }: AccessChange): ChangeDescription {
  const name = user.name ?? user.email;
  const account = `${user.accountName} (${user.accountNo})`;
  return {
    approve: {
      title: `Approve ${name}?`,
      message: `${user.email} will see the prices of ${account} and can order on that account.`,
      confirmLabel: 'Approve',
      outcome: `${name} approved`,
    },
    decline: {
      title: `Decline ${name}?`,
      message: "We'll tell them to check the account number or call the store.",
      confirmLabel: 'Decline',
      outcome: `${name} declined`,
    },
    revoke: {
      title: `Revoke access for ${name}?`,
      message: `${user.email} will no longer see prices or order on ${account}, unless you approve a new request. Their open orders stay in the queue.`,
      confirmLabel: 'Revoke access',
      outcome: `Access revoked for ${name}`,
    },
  }[kind];
}

/** Confirms and applies `change`. Mount it once per change. */
export function AccessChangeDialog({
  change,
  onClose,
}: {
  change: AccessChange;
  onClose(): void;
}): ReactElement {
  const { showToast } = useToast();
  const decisionMutation = useAccountDecisionMutation();
  const revokeMutation = useRevokeAccessMutation();
  const { isPending, error } = change.kind === 'revoke' ? revokeMutation : decisionMutation;
  const { outcome, ...dialogText } = describeChange(change);

  function closeWithToast(toast: ToastOptions): void {
    onClose();
    showToast(toast);
  }

  function applyChange(): void {
    const { userId, accountNo } = change.user;
    const callbacks = {
      onSuccess: () => closeWithToast({ message: outcome }),
      onError({ status }: ApiError) {
        if (status === 404) closeWithToast({ tone: 'info', message: 'That was already handled.' });
      },
    };
    if (change.kind === 'revoke') revokeMutation.mutate({ userId, accountNo }, callbacks);
    else decisionMutation.mutate({ requestId: change.user.id, decision: change.kind }, callbacks);
  }

  return (
    <ConfirmDialog
      visible
      {...dialogText}
      destructive={change.kind !== 'approve'}
      loading={isPending}
      onConfirm={applyChange}
      onCancel={() => !isPending && onClose()}
    >
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}
