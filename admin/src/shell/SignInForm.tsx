import {
  LONG_CODE_DIGIT_COUNT,
  type RequestCodeRequest,
  requestCodeSchema,
  sessionSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '../components/Button';
import { TextField } from '../components/form/fields';
import { Form } from '../components/form/Form';
import { api, getProblem } from '../lib/api';
import { clearCodeRequest, getPendingCodeRequest, saveCodeRequest } from '../lib/codeRequest';
import { InputError } from '../lib/describeError';
import { useSession } from '../lib/session';
import { useAction } from '../lib/useAction';
import { useEditForm } from '../lib/useEditForm';

interface StepProps extends RequestCodeRequest {
  onSent(request: RequestCodeRequest): void;
}

async function requestCode(request: RequestCodeRequest): Promise<void> {
  await api.post('/auth/request-code', request);
  saveCodeRequest(request);
}

async function signIn(request: VerifyCodeRequest): Promise<void> {
  const { token, user } = await api.post('/auth/verify', request, sessionSchema);
  clearCodeRequest();
  if (!user.isManager) {
    await api.revokeToken(token);
    throw new InputError(`${user.email} is not a manager. Ask a manager to add you under People.`);
  }
  useSession.setState({ token, manager: { email: user.email, name: user.name } });
}

/** A stranger can use up an email's limits on six-digit codes, but those limits do not apply to a long code. */
function LongCodeButton({
  email,
  errors,
  onSent,
}: StepProps & { errors: (Error | null)[] }): ReactElement | null {
  const send = useAction(requestCode, { onSuccess: (_, request) => onSent(request) });
  if (!errors.some((error) => getProblem(error)?.code === 'rate_limited')) return null;
  return (
    <Button isPending={send.isPending} onClick={() => send.run({ email, isLong: true })}>
      Email me a longer code now
    </Button>
  );
}

function EmailStep({ email, onSent }: StepProps): ReactElement {
  const form = useEditForm({
    schema: requestCodeSchema,
    defaultValues: { email },
    isGuarded: false,
    save: requestCode,
    onSuccess: (_, request) => onSent(request),
  });
  return (
    <Form form={form}>
      <TextField
        name="email"
        label="Email"
        type="email"
        autoComplete="email"
        autoFocus
        hint="We email you a six-digit code."
      />
      <Button type="submit" variant="primary" isPending={form.isSaving}>
        Send code
      </Button>
      <LongCodeButton email={form.methods.watch('email')} errors={[form.error]} onSent={onSent} />
    </Form>
  );
}

function CodeStep({ email, isLong, onSent, onBack }: StepProps & { onBack(): void }): ReactElement {
  const form = useEditForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: '' },
    isGuarded: false,
    save: signIn,
  });
  const resend = useAction(requestCode, {
    successMessage: isLong ? `Use the newest ${LONG_CODE_DIGIT_COUNT}-digit code` : 'Sent a new code',
  });
  return (
    <Form form={form}>
      <TextField
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        hint={isLong ? `${LONG_CODE_DIGIT_COUNT} digits, sent to ${email}` : `Sent to ${email}`}
      />
      <Button type="submit" variant="primary" isPending={form.isSaving}>
        Sign in
      </Button>
      <LongCodeButton email={email} errors={[form.error, resend.error]} onSent={onSent} />
      <div className="flex flex-wrap justify-between">
        <Button variant="link" onClick={onBack}>
          Use another email
        </Button>
        <Button variant="link" isPending={resend.isPending} onClick={() => resend.run({ email, isLong })}>
          Send a new code
        </Button>
      </div>
    </Form>
  );
}

export function SignInForm({ defaultEmail = '' }: { defaultEmail?: string }): ReactElement {
  const [{ email, isLong, isSent }, setState] = useState<RequestCodeRequest & { isSent: boolean }>(() => {
    const pendingRequest = getPendingCodeRequest();
    return { email: defaultEmail, ...pendingRequest, isSent: pendingRequest !== null };
  });
  const showCodeStep = (request: RequestCodeRequest): void => setState({ ...request, isSent: true });

  function showEmailStep(): void {
    clearCodeRequest();
    setState({ email, isSent: false });
  }

  return isSent ? (
    <CodeStep
      key={String(isLong)}
      email={email}
      isLong={isLong}
      onSent={showCodeStep}
      onBack={showEmailStep}
    />
  ) : (
    <EmailStep email={email} onSent={showCodeStep} />
  );
}
