import { type ImportJob, importJobSchema, type ImportKindDetails } from '@coilside/domain/admin';
import { FileX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useParams, useSearchParams } from 'react-router';
import { ButtonLink } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { getProblem } from '../../lib/api';
import { useApiQuery } from '../../lib/queries';
import { ConfirmStep } from './ConfirmStep';
import { PollErrorContext } from './ImportFrame';
import { ImportResult } from './ImportResult';
import { MatchStep } from './MatchStep';
import { useImportKinds } from './useImportKinds';

const POLL_INTERVAL_MS = 500;

function isRunning(job: ImportJob | undefined): boolean {
  return job?.state === 'checking' || job?.state === 'importing';
}

function CurrentStep({ job, details }: { job: ImportJob; details: ImportKindDetails }): ReactElement {
  const [searchParams] = useSearchParams();
  const { state, summary, version } = job;
  if (state !== 'checking' && state !== 'checked') return <ImportResult job={job} />;
  // The URL names the version that the manager saw, so a later dry run, such as a colleague's, returns to step 2.
  if (summary && searchParams.get('confirm') === String(version))
    return <ConfirmStep job={job} summary={summary} />;
  return <MatchStep job={job} details={details} />;
}

export function ImportPage(): ReactElement {
  const { id = '' } = useParams();
  const kindsQuery = useImportKinds();
  const query = useApiQuery(
    `/admin/imports/${encodeURIComponent(id)}`,
    importJobSchema,
    {},
    {
      refetchInterval: ({ state }) =>
        isRunning(state.data) && getProblem(state.error)?.status !== 404 && POLL_INTERVAL_MS,
      gcTime: 0,
    },
  );
  const job = query.data;
  const details = kindsQuery.data?.find(({ kind }) => kind === job?.kind);

  if (getProblem(query.error)?.status === 404) {
    return (
      <Page title="Import">
        <EmptyState
          icon={FileX}
          title="This import is gone"
          action={<ButtonLink to="/imports">All imports</ButtonLink>}
        >
          It was discarded, or it has expired.
        </EmptyState>
      </Page>
    );
  }
  if (!job || !details) {
    return (
      <Page title="Import">
        <QueryState query={query}>
          {() => <QueryState query={kindsQuery}>{() => null}</QueryState>}
        </QueryState>
      </Page>
    );
  }
  return (
    <PollErrorContext value={query.error}>
      <CurrentStep key={id} job={job} details={details} />
    </PollErrorContext>
  );
}
