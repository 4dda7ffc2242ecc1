import type { RequestCodeRequest } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { clearCodeRequest, getPendingCodeRequest, saveCodeRequest } from '../../state/codeRequest';
import { useSessionStore } from '../../state/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

type Progress = RequestCodeRequest & { step: 'email' | 'code' };

function getInitialProgress(): Progress {
  const pendingRequest = getPendingCodeRequest();
  if (pendingRequest) return { step: 'code', ...pendingRequest };
  return { step: 'email', email: useSessionStore.getState().owner?.email ?? '' };
}

export function CredentialSteps({ onClose }: { onClose: () => void }): ReactElement {
  const [{ step, email, isLong }, setProgress] = useState(getInitialProgress);

  function showCodeStep(request: RequestCodeRequest): void {
    saveCodeRequest(request);
    setProgress({ step: 'code', ...request });
  }

  function showEmailStep(): void {
    clearCodeRequest();
    setProgress({ step: 'email', email });
  }

  if (step === 'code') {
    return (
      <CodeStep
        key={String(isLong)}
        email={email}
        isLong={isLong}
        onCodeSent={showCodeStep}
        onChangeEmail={showEmailStep}
      />
    );
  }
  return <EmailStep initialEmail={email} onContinue={showCodeStep} onBack={onClose} />;
}
