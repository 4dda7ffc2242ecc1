import { formatCount } from '@coilside/domain';
import type { ImportJob, ReportedProblem, ReportedRefusal, ReportedSummary } from '@coilside/domain/admin';
import { partition } from 'es-toolkit';
import { Download } from 'lucide-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, ShowMoreButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { api } from '../../lib/api';
import { formatNumber } from '../../lib/format';
import { useAction } from '../../lib/useAction';
import { describeProblem, describeRefusal } from './labels';

const COLLAPSED_PROBLEM_COUNT = 5;

interface ProblemCardProps {
  job: ImportJob;
  title: string;
  problems: ReportedProblem[];
  /** The problems are warnings, whose rows are imported. */
  isWarning?: boolean;
  action?: ReactNode;
}

function ProblemCard({ job, title, problems, isWarning, action }: ProblemCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownProblems = isExpanded ? problems : problems.slice(0, COLLAPSED_PROBLEM_COUNT);
  return (
    <Card isFlush title={title} actions={action}>
      <ul>
        {shownProblems.map((problem, index) => (
          <li key={index} className="flex gap-3 border-t px-5 py-3">
            <span className="min-w-20 shrink-0 text-secondary">Row {formatNumber(problem.line ?? 0)}</span>
            <span className={`wrap-anywhere ${isWarning ? 'text-warning' : 'text-danger'}`}>
              {describeProblem(problem, job.state === 'checked')}
            </span>
          </li>
        ))}
      </ul>
      {shownProblems.length < problems.length && (
        <ShowMoreButton onClick={() => setIsExpanded(true)}>
          Show {problems.length - shownProblems.length} more
        </ShowMoreButton>
      )}
    </Card>
  );
}

function DownloadButton({ job: { id, kind } }: { job: ImportJob }): ReactElement {
  const download = useAction(() => api.download(`/admin/imports/${id}/skipped-rows`, `skipped-${kind}.csv`));
  return (
    <Button variant="link" icon={Download} isPending={download.isPending} onClick={() => download.run()}>
      Download
    </Button>
  );
}

interface RefusalReportProps {
  job: ImportJob;
  refusal: ReportedRefusal;
  heading?: string;
  action?: ReactNode;
}

export function RefusalReport({
  job,
  refusal,
  heading = 'Nothing was imported.',
  action,
}: RefusalReportProps): ReactElement {
  const [rowProblems, fileProblems] = partition(refusal.problems, ({ line }) => line !== undefined);
  const hasRemedy = job.state === 'checked';
  return (
    <>
      <Notice tone="danger" action={action}>
        <p className="font-bold">{heading}</p>
        <p>{describeRefusal(refusal, hasRemedy)}</p>
        {fileProblems.map((problem, index) => (
          <p key={index}>{describeProblem(problem, hasRemedy)}</p>
        ))}
      </Notice>
      {rowProblems.length > 0 && (
        <ProblemCard
          job={job}
          title="Invalid rows"
          problems={rowProblems}
          action={job.actor && refusal.code === 'no_valid_rows' && <DownloadButton job={job} />}
        />
      )}
    </>
  );
}

/** Everything in a dry run or a finished import that needs attention: removals, refused parts, skipped rows, warnings. */
export function SummaryReport({ job, summary }: { job: ImportJob; summary: ReportedSummary }): ReactElement {
  const { removedCount, skippedCount, warningCount } = summary;
  const [rowWarnings, fileWarnings] = partition(summary.warnings, ({ line }) => line !== undefined);
  const auxiliary = job.state === 'imported' ? '' : 'will be ';
  return (
    <>
      {summary.refusals.map((refusal) => (
        <RefusalReport
          key={refusal.code}
          job={job}
          refusal={refusal}
          heading="Part of the file is left out."
        />
      ))}
      {removedCount > 0 && (
        <Notice tone="warning">
          {job.kind === 'inventory'
            ? `${formatCount(removedCount, 'stocked part')} missing from the file ${auxiliary}set to 0.`
            : `${formatCount(removedCount, job.kind === 'accounts' ? 'unlisted contact' : 'stored row')} ${auxiliary}removed.`}
        </Notice>
      )}
      {fileWarnings.map((warning, index) => (
        <Notice key={index} tone="warning">
          {describeProblem(warning, job.state === 'checked')}
        </Notice>
      ))}
      {skippedCount > 0 && (
        <ProblemCard
          job={job}
          title={`${formatCount(skippedCount, 'invalid row')} ${auxiliary}skipped`}
          problems={summary.problems}
          action={job.actor && <DownloadButton job={job} />}
        />
      )}
      {rowWarnings.length > 0 && (
        <ProblemCard
          isWarning
          job={job}
          title={formatCount(warningCount - fileWarnings.length, 'warning')}
          problems={rowWarnings}
        />
      )}
    </>
  );
}
