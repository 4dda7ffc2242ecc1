import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { ArrowRight, Search } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { ButtonLink } from '../../components/Button';
import { Input } from '../../components/form/controls';
import { buildReviewPath } from '../../lib/buildReviewPath';
import { useReviewedModels } from './useReviewedModels';

/** Opens the review of a typed model, or of the next one after `currentModel` that has no decision. */
export function ReviewNavigation({ currentModel }: { currentModel?: string }): ReactElement {
  const navigate = useNavigate();
  const models = useReviewedModels().data ?? [];
  const currentIndex = models.findIndex(({ model }) => model === currentModel);
  const nextModel = models.slice(currentIndex + 1).find(({ decisionCount }) => decisionCount === 0);

  function openModel(formData: FormData): void {
    const model = String(formData.get('model')).trim();
    if (model) void navigate(buildReviewPath({ model }));
  }

  return (
    <>
      <form role="search" action={openModel}>
        <Input
          name="model"
          type="search"
          icon={Search}
          aria-label="Find a model"
          placeholder="Find a model, then Enter"
          autoComplete="off"
          maxLength={MAX_QUERY_LENGTH}
          className="w-64"
        />
      </form>
      {nextModel && (
        <ButtonLink variant="primary" to={buildReviewPath(nextModel)}>
          {currentModel ? 'Next model' : 'Start review'} <ArrowRight size={18} />
        </ButtonLink>
      )}
      {!nextModel && currentModel && <ButtonLink to="/cross-reference">All models</ButtonLink>}
    </>
  );
}
