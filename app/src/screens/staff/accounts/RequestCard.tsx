import type { AccountDecision, AccountRequest } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  ControlRow,
  formatEventTime,
  IconButton,
  IconTile,
  Row,
  Stack,
  useBreakpoint,
  useCurrentMinute,
} from '../../../components';
import { useExternalActions } from '../../../features/stores/useExternalActions';

interface RequestCardProps {
  request: AccountRequest;
  onDecide(decision: AccountDecision): void;
}

export function RequestCard({ request, onDecide }: RequestCardProps): ReactElement {
  const now = useCurrentMinute();
  const { callPhone } = useExternalActions();
  const { hasLargeText } = useBreakpoint();
  const { name, email, phone, accountNo, accountName, wasRevoked, createdAt } = request;
  const requestTime = `Asked ${formatEventTime(createdAt, now)}`;
  return (
    <Card gap="md" role="group" aria-label={name ?? email}>
      <Row wrap gap="md">
        <IconTile icon="person-add" tone="accent" />
        <Stack flex gap="none" style={hasLargeText && { minWidth: '100%' }}>
          <AppText variant="heading">{name ?? email}</AppText>
          <AppText variant="bodySmall" selectable>
            {compact([name && email, phone]).join('\n') || 'No name or phone given'}
          </AppText>
        </Stack>
        {!!phone && (
          <IconButton variant="tonal" icon="call" label={`Call ${phone}`} onPress={() => callPhone(phone)} />
        )}
      </Row>
      {accountName === null ? (
        <Banner tone="warning" title={`No account has number ${accountNo}`} message={requestTime} />
      ) : (
        <Banner
          tone="neutral"
          icon="business"
          title={accountName}
          message={`Account ${accountNo} · ${requestTime}`}
        />
      )}
      {wasRevoked && (
        <Banner tone="warning" message="This person's access to the account was revoked before." />
      )}
      <ControlRow>
        <Button flex variant="outline" size="small" label="Decline" onPress={() => onDecide('decline')} />
        {accountName !== null && (
          <Button flex variant="filled" size="small" label="Approve" onPress={() => onDecide('approve')} />
        )}
      </ControlRow>
    </Card>
  );
}
