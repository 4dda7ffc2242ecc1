import { type ReactElement, useState } from 'react';
import { useSessionStore } from '../../state/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function CredentialSteps({ onClose }: { onClose: () => void }): ReactElement {
  const previousEmail = useSessionStore((state) => state.owner?.email);
  const [{ step, email }, setProgress] = useState<{ step: 'email' | 'code'; email: string }>({
    step: 'email',
    email: previousEmail ?? '',
  });
  if (step === 'code')
    return <CodeStep email={email} onChangeEmail={() => setProgress({ step: 'email', email })} />;
  return (
    <EmailStep
      initialEmail={email}
      onContinue={(enteredEmail) => setProgress({ step: 'code', email: enteredEmail })}
      onBack={onClose}
    />
  );
}
