import { type RequestCodeRequest, requestCodeSchema } from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRequestCodeMutation } from '../../api/auth';
import { Button, Row } from '../../components';
import { FormTextField } from '../../components/input/FormTextField';
import { useDistributorLinks } from '../../features/distributor/useDistributorLinks';
import { selectIsSessionExpired, useSessionStore } from '../../state/session';
import { SignInError } from './SignInError';
import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  onContinue: (request: RequestCodeRequest) => void;
  onBack: () => void;
}

export function EmailStep({ initialEmail, onContinue, onBack }: EmailStepProps): ReactElement {
  const isSessionExpired = useSessionStore(selectIsSessionExpired);
  const requestCode = useRequestCodeMutation();
  const links = useDistributorLinks();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { email: initialEmail },
  });

  function sendRequest(request: RequestCodeRequest): void {
    if (!requestCode.isPending) requestCode.mutate(request, { onSuccess: () => onContinue(request) });
  }

  const sendCode = handleSubmit(sendRequest);
  const sendLongCode = handleSubmit(({ email }) => sendRequest({ email, isLong: true }));
  const skipSending = handleSubmit((request) => onContinue(request));

  return (
    <SignInLayout
      title={isSessionExpired ? 'Sign in again' : "What's your email?"}
      description={
        isSessionExpired
          ? "You were signed out. We'll email you a code and take you back to where you were."
          : "Use the one your store has on file. We'll send a six-digit code, so there's no password."
      }
      actions={<Button label="Send code" loading={requestCode.isPending} onPress={() => void sendCode()} />}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@shop.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void sendCode()}
      />
      <SignInError error={requestCode.error} onRequestLongCode={() => void sendLongCode()} />
      <Row>
        <Button variant="text" label="I already have a code" onPress={() => void skipSending()} />
      </Row>
      <Row wrap gap="xl">
        {links.map(({ label, onPress }) => (
          <Button key={label} variant="text" color="textSupporting" label={label} onPress={onPress} />
        ))}
      </Row>
    </SignInLayout>
  );
}
