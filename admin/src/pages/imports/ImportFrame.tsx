import { formatCount } from '@coilside/domain';
import type { ImportJob } from '@coilside/domain/admin';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { api } from '../../lib/api';
import { describeError } from '../../lib/describeError';
import { formatImportTitle } from './labels';
import { Steps } from './Steps';

/** Why the latest request for the import failed, as it does while the server restarts. */
export const PollErrorContext = createContext<Error | null>(null);

export function DiscardButton({ job }: { job: ImportJob }): ReactElement {
  const navigate = useNavigate();
  const [isConfirming, setIsConfirming] = useState(false);
  async function discardImport(): Promise<void> {
    await api.delete(`/admin/imports/${job.id}`);
    await navigate('/imports', { replace: true });
  }
  return (
    <>
      <Button onClick={() => setIsConfirming(true)}>{job.state === 'importing' ? 'Stop' : 'Discard'}</Button>
      {isConfirming && (
        <ConfirmDialog
          title={`Discard ${job.fileName}?`}
          confirmLabel="Discard import"
          successMessage="Discarded. Nothing was imported."
          onConfirm={discardImport}
          onClose={() => setIsConfirming(false)}
        >
          <p>None of its rows are imported, and the upload is deleted.</p>
        </ConfirmDialog>
      )}
    </>
  );
}

interface ImportFrameProps {
  job: ImportJob;
  /** Absent once the import has ended. */
  step?: number;
  actions: ReactNode;
  children: ReactNode;
}

export function ImportFrame({
  job: { kind, fileName, summary },
  step,
  actions,
  children,
}: ImportFrameProps): ReactElement {
  const pollError = use(PollErrorContext);
  const subtitle = [step && `Step ${step} of 3`, fileName, summary && formatCount(summary.rowCount, 'row')];
  return (
    <Page title={formatImportTitle(kind)} subtitle={subtitle.filter(Boolean).join(' · ')} actions={actions}>
      {step && <Steps step={step} />}
      {pollError && <Notice tone="warning">This may be out of date. {describeError(pollError)}</Notice>}
      {children}
    </Page>
  );
}
