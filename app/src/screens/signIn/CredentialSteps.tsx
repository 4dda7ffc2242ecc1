import type { RequestCodeRequest } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useSessionStore } from '../../state/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function CredentialSteps({ onClose }: { onClose: () => void }): ReactElement {
  const previousEmail = useSessionStore((state) => state.owner?.email);
  const [{ step, email, isLong }, setProgress] = useState<{ step: 'email' | 'code' } & RequestCodeRequest>({
    step: 'email',
    email: previousEmail ?? '',
  });
  const showCodeStep = (request: RequestCodeRequest): void => setProgress({ step: 'code', ...request });
  if (step === 'code') {
    return (
      <CodeStep
        key={String(isLong)}
        email={email}
        isLong={isLong}
        onCodeSent={showCodeStep}
        onChangeEmail={() => setProgress({ step: 'email', email })}
      />
    );
  }
  return <EmailStep initialEmail={email} onContinue={showCodeStep} onBack={onClose} />;
}
