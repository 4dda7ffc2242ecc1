import {
  getCodeLifetimeMinutes,
  LONG_CODE_DIGIT_COUNT,
  LONG_CODE_INTERVAL_MINUTES,
  type RequestCodeRequest,
  verifyCodeSchema,
} from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ApiError } from '../../api/ApiError';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { addEmailBreaks, AppText, Banner, Button, CodeInput, Row, TextField } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { SignInError } from './SignInError';
import { SignInLayout } from './SignInLayout';

const INVALID_CODE_MESSAGE = 'That code is wrong or has expired. Check the newest email, or send a new code.';

interface CodeStepProps extends RequestCodeRequest {
  onCodeSent: (request: RequestCodeRequest) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, isLong, onCodeSent, onChangeEmail }: CodeStepProps): ReactElement {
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

  function resendCode(request: RequestCodeRequest): void {
    verifyCode.reset();
    requestCode.mutate(request, {
      onSuccess() {
        clearCode();
        onCodeSent(request);
      },
    });
  }

  return (
    <SignInLayout
      title="Check your email"
      description={
        <>
          Enter the {isLong ? LONG_CODE_DIGIT_COUNT : 'six'}-digit code we sent to{' '}
          <AppText weight="bold" color="textHeading">
            {addEmailBreaks(email)}
          </AppText>
          . It works for {getCodeLifetimeMinutes({ isLong })} minutes.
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
        render={({ field: { ref, value, onChange } }) => {
          const error = isCodeRefused && value === '' ? INVALID_CODE_MESSAGE : undefined;
          const inputProps = {
            ref,
            label: 'Sign-in code',
            value,
            error,
            autoFocus: true,
            onChangeText: onChange,
          };
          return isLong ? (
            <TextField {...inputProps} inputMode="numeric" onSubmitEditing={() => void submitCode()} />
          ) : (
            <CodeInput {...inputProps} onComplete={() => void submitCode()} />
          );
        }}
      />
      <SignInError
        error={requestCode.error ?? (isCodeRefused ? null : verifyCode.error)}
        onRequestLongCode={() => resendCode({ email, isLong: true })}
      />
      {requestCode.isSuccess && (
        <Banner
          tone="success"
          message={
            isLong
              ? `Use the newest ${LONG_CODE_DIGIT_COUNT}-digit code. We send one every ${LONG_CODE_INTERVAL_MINUTES} minutes at most.`
              : 'We sent a new code. The old one no longer works.'
          }
        />
      )}
      <Row wrap justify="space-between">
        <Button
          variant="text"
          label="Send a new code"
          loading={requestCode.isPending}
          onPress={() => resendCode({ email, isLong })}
        />
        <Button variant="text" color="textHeading" label="Change email" onPress={onChangeEmail} />
      </Row>
    </SignInLayout>
  );
}
