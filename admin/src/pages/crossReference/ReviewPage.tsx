import { formatCount } from '@coilside/domain';
import { matchReviewSchema } from '@coilside/domain/admin';
import type { ReactElement } from 'react';
import { Navigate, useSearchParams } from 'react-router';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { Table } from '../../components/Table';
import { useApiQuery } from '../../lib/queries';
import { MatchesCard } from './MatchesCard';
import { ReviewNavigation } from './ReviewNavigation';
import { SourceBanner } from './SourceBanner';
import { FactSelects, QuestionCard } from './systemAnswers';
import { useReviewedModels } from './useReviewedModels';

function Review(): ReactElement {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = Object.fromEntries(searchParams);
  const query = useApiQuery('/admin/match-review', matchReviewSchema, params);
  const addAnswers = (answers: Record<string, string>): void => setSearchParams({ ...params, ...answers });
  return (
    <QueryState query={query}>
      {(review) => {
        const [question] = review.questions;
        const excluded = review.excluded.filter(
          ({ productId }) => !review.decisions.some((decision) => decision.productId === productId),
        );
        // Until the model is settled, there is no compressor that a decision could be saved for.
        const isModelSettled = question?.field !== 'model';
        return (
          <>
            {isModelSettled && <SourceBanner review={review} />}
            <FactSelects facts={review.facts} onAnswer={addAnswers} />
            {question && <QuestionCard question={question} onAnswer={addAnswers} />}
            {isModelSettled && <MatchesCard review={review} />}
            {excluded.length > 0 && (
              <Card isFlush title="Ruled out" description="An approval cannot override these reasons.">
                <Table
                  label="Ruled out"
                  rows={excluded}
                  getRowKey={({ productId }) => productId}
                  columns={[
                    {
                      header: 'Compressor',
                      className: 'w-1/4 whitespace-nowrap',
                      renderCell: ({ partNo }) => partNo,
                    },
                    { header: 'Why', renderCell: ({ reasons }) => reasons.join('. ') },
                  ]}
                />
              </Card>
            )}
          </>
        );
      }}
    </QueryState>
  );
}

export function ReviewPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const models = useReviewedModels().data ?? [];
  const currentModel = searchParams.get('model');
  if (!currentModel) return <Navigate to="/cross-reference" replace />;
  const position = models.findIndex(({ model }) => model === currentModel) + 1;
  return (
    <Page
      title="Cross-reference review"
      subtitle={position > 0 && `${position} of ${formatCount(models.length, 'model')}, most looked up first`}
      actions={<ReviewNavigation currentModel={currentModel} />}
    >
      {/* Without the key, the previous model's buttons would stay on screen while the next one loads. */}
      <Review key={searchParams.toString()} />
    </Page>
  );
}
