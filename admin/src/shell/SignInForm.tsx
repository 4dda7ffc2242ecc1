import {
  type RequestCodeRequest,
  requestCodeSchema,
  sessionSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Button } from '../components/Button';
import { TextField } from '../components/form/fields';
import { Form } from '../components/form/Form';
import { api } from '../lib/api';
import { InputError } from '../lib/describeError';
import { useSession } from '../lib/session';
import { useAction } from '../lib/useAction';
import { useEditForm } from '../lib/useEditForm';

/** A code that is copied from an email often has spaces around or inside it. */
const codeFormSchema = verifyCodeSchema.extend({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .pipe(verifyCodeSchema.shape.code),
});

function requestCode(request: RequestCodeRequest): Promise<void> {
  return api.post('/auth/request-code', request);
}

async function signIn(request: VerifyCodeRequest): Promise<void> {
  const { token, user } = await api.post('/auth/verify', request, sessionSchema);
  if (!user.isManager) {
    await api.revokeToken(token);
    throw new InputError(`${user.email} is not a manager. Ask a manager to add you under People.`);
  }
  useSession.setState({ token, manager: { email: user.email, name: user.name } });
}

function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactElement {
  const form = useEditForm({
    schema: requestCodeSchema,
    defaultValues: { email },
    isGuarded: false,
    save: requestCode,
    onSuccess: (_, request) => onSent(request.email),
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
    </Form>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactElement {
  const form = useEditForm({
    schema: codeFormSchema,
    defaultValues: { email, code: '' },
    isGuarded: false,
    save: signIn,
  });
  const resend = useAction(requestCode, { successMessage: 'Sent a new code' });
  return (
    <Form form={form}>
      <TextField
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        hint={`Sent to ${email}`}
      />
      <Button type="submit" variant="primary" isPending={form.isSaving}>
        Sign in
      </Button>
      <div className="flex flex-wrap justify-between">
        <Button variant="link" onClick={onBack}>
          Use another email
        </Button>
        <Button variant="link" isPending={resend.isPending} onClick={() => resend.run({ email })}>
          Send a new code
        </Button>
      </div>
    </Form>
  );
}

export function SignInForm({ defaultEmail = '' }: { defaultEmail?: string }): ReactElement {
  const [{ email, isSent }, setState] = useState({ email: defaultEmail, isSent: false });
  return isSent ? (
    <CodeStep email={email} onBack={() => setState({ email, isSent: false })} />
  ) : (
    <EmailStep email={email} onSent={(sentEmail) => setState({ email: sentEmail, isSent: true })} />
  );
}
