import { formatCount } from '@coilside/domain';
import { describeImportProgress, type ImportJob, type ImportKindDetails } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { describeError } from '../../lib/describeError';
import { AttachmentsCard } from './AttachmentsCard';
import { ColumnsCard } from './ColumnsCard';
import { CountCards } from './CountCards';
import { DiscardButton, ImportFrame } from './ImportFrame';
import { formatColumnLabel } from './labels';
import { OptionsCard } from './OptionsCard';
import { PreviewCard } from './PreviewCard';
import { ProgressBar } from './ProgressBar';
import { RefusalReport, SummaryReport } from './reports';
import { countValidRows } from './countValidRows';
import { useImportDraft } from './useImportDraft';

export function MatchStep({ job, details }: { job: ImportJob; details: ImportKindDetails }): ReactElement {
  const [, setSearchParams] = useSearchParams();
  const draft = useImportDraft(job, details);
  const isMatched = draft.incompleteNames.length === 0;
  const isChecking = draft.isUnsent || job.state === 'checking';
  const { summary = null, refusal = null } = isMatched && !isChecking ? job : {};
  const checkButton = <Button onClick={draft.checkAgain}>Check again</Button>;

  function renderStatus(): ReactElement | false {
    if (draft.error)
      return (
        <Notice tone="danger" action={checkButton}>
          {describeError(draft.error)}
        </Notice>
      );
    if (!isMatched)
      return (
        <Notice tone="info">
          To see the effect, match {draft.incompleteNames.map(formatColumnLabel).join(', ')}.
        </Notice>
      );
    if (isChecking) {
      const progress = !draft.isUnsent && job.progress;
      return (
        <Card>
          <ProgressBar label={progress ? describeImportProgress(progress) : 'Checking the file'} />
        </Card>
      );
    }
    if (refusal) {
      const lacksOnlyFiles =
        refusal.problems.length > 0 && refusal.problems.every(({ code }) => code === 'attachment_not_found');
      return !lacksOnlyFiles && <RefusalReport job={job} refusal={refusal} action={checkButton} />;
    }
    return (
      !summary && (
        <Notice tone="info" action={checkButton}>
          Files were added since the last check.
        </Notice>
      )
    );
  }

  return (
    <ImportFrame
      job={job}
      step={2}
      actions={
        <>
          <DiscardButton job={job} />
          <Button
            variant="primary"
            disabled={!summary}
            onClick={() => setSearchParams({ confirm: String(job.version) })}
          >
            {summary && countValidRows(summary) > 0
              ? `Continue with ${formatCount(countValidRows(summary), 'row')}`
              : 'Continue'}
          </Button>
        </>
      }
    >
      <CountCards counts={summary} />
      <div className="grid items-start gap-4 md:grid-cols-2 xl:grid-cols-[24rem_minmax(0,1fr)]">
        <div className="flex min-w-0 flex-col gap-4">
          {job.preview && <ColumnsCard preview={job.preview} details={details} draft={draft} />}
          <OptionsCard job={job} details={details} draft={draft} />
        </div>
        <div className="top-22 flex min-w-0 flex-col gap-4 md:sticky">
          {renderStatus()}
          {job.missingPaths.length > 0 && (
            <AttachmentsCard job={job} isDisabled={isChecking} onUploaded={draft.checkAgain} />
          )}
          {job.preview && (
            <PreviewCard preview={job.preview} sources={draft.sources} sampleRows={summary?.sampleRows} />
          )}
          {summary && <SummaryReport job={job} summary={summary} />}
        </div>
      </div>
    </ImportFrame>
  );
}
