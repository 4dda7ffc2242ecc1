import { verifyCodeSchema } from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ApiError } from '../../api/ApiError';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { AppText, Banner, Button, CodeInput, Row } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { ErrorBanner } from '../../features/query/ErrorBanner';
import { SignInLayout } from './SignInLayout';

const INVALID_CODE_MESSAGE = 'That code is wrong or has expired. Check the newest email, or send a new code.';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { haptics } = useServices();
  const requestCode = useRequestCodeMutation();
  const verifyCode = useVerifyCodeMutation();
  const { control, formState, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(verifyCodeSchema),
    defaultValues: { email, code: '' },
  });
  const isCodeRefused = verifyCode.error?.code === 'invalid_code';

  function clearCode(): void {
    resetField('code');
    setFocus('code');
  }

  /** After any other failure the code may still be valid, so it stays for another tap on Sign in. */
  function handleVerifyError(error: ApiError): void {
    haptics.playFeedback('error');
    if (error.code === 'invalid_code') clearCode();
  }

  const submitCode = handleSubmit((request) => {
    if (verifyCode.isPending) return;
    requestCode.reset();
    verifyCode.mutate(request, { onError: handleVerifyError });
  });

  function resendCode(): void {
    verifyCode.reset();
    requestCode.mutate({ email }, { onSuccess: clearCode });
  }

  return (
    <SignInLayout
      title="Check your email"
      description={
        <>
          Enter the six-digit code we sent to{' '}
          <AppText weight="bold" color="textHeading">
            {email}
          </AppText>
          . It works for 10 minutes.
        </>
      }
      actions={
        <Button
          label="Sign in"
          disabled={!formState.isValid}
          loading={verifyCode.isPending}
          onPress={() => void submitCode()}
        />
      }
      onBack={onChangeEmail}
    >
      <Controller
        control={control}
        name="code"
        render={({ field: { ref, value, onChange } }) => (
          <CodeInput
            ref={ref}
            label="Sign-in code"
            value={value}
            error={isCodeRefused && value === '' ? INVALID_CODE_MESSAGE : undefined}
            autoFocus
            onChangeText={onChange}
            onComplete={() => void submitCode()}
          />
        )}
      />
      <ErrorBanner error={requestCode.error ?? (isCodeRefused ? null : verifyCode.error)} />
      {requestCode.isSuccess && (
        <Banner tone="success" message="We sent a new code. The old one no longer works." />
      )}
      <Row justify="space-between">
        <Button variant="text" label="Send a new code" loading={requestCode.isPending} onPress={resendCode} />
        <Button variant="text" color="textHeading" label="Change email" onPress={onChangeEmail} />
      </Row>
    </SignInLayout>
  );
}
