import { describeImportProgress, type ImportJob } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../lib/format';
import { CountCards } from './CountCards';
import { DiscardButton, ImportFrame } from './ImportFrame';
import { ProgressBar } from './ProgressBar';
import { RefusalReport, SummaryReport } from './reports';
import { SetupChecklist } from './SetupChecklist';

function RunningImport({ job }: { job: ImportJob }): ReactElement {
  const { progress, summary } = job;
  return (
    <ImportFrame job={job} step={3} actions={<DiscardButton job={job} />}>
      <Card title="Importing" description="You can close this page. The result will be under Imports.">
        <ProgressBar
          label={progress ? describeImportProgress(progress) : 'Starting'}
          ratio={
            progress?.stage === 'reading' && summary
              ? progress.count / Math.max(summary.rowCount, 1)
              : undefined
          }
        />
      </Card>
    </ImportFrame>
  );
}

export function ImportResult({ job }: { job: ImportJob }): ReactElement {
  const { state, summary, refusal, actor, updatedAt } = job;
  if (state === 'importing') return <RunningImport job={job} />;
  const origin = `${formatDateTime(updatedAt)}, ${actor ? `by ${actor}` : 'from the command line'}`;
  return (
    <ImportFrame
      job={job}
      actions={
        <>
          <ButtonLink to="/imports">All imports</ButtonLink>
          <ButtonLink to="/imports/new">Import another file</ButtonLink>
        </>
      }
    >
      {refusal && (
        <RefusalReport job={job} refusal={refusal} heading={`Nothing was imported on ${origin}.`} />
      )}
      {summary && (
        <>
          <Notice tone="success">Imported on {origin}.</Notice>
          <CountCards counts={summary} />
          <SummaryReport job={job} summary={summary} />
          <SetupChecklist />
        </>
      )}
    </ImportFrame>
  );
}
