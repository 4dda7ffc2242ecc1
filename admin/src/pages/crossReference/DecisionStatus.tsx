import type { MatchDecision } from '@coilside/domain';
import { Ban, CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { api } from '../../lib/api';
import { useAction } from '../../lib/useAction';

export function DecisionStatus({ matchDecision }: { matchDecision: MatchDecision }): ReactElement {
  const { id, version, decision, partNo, sourceModel } = matchDecision;
  const removal = useAction(() => api.delete(`/admin/match-decisions/${id}?version=${version}`), {
    successMessage: `${partNo} is no longer ${decision} for ${sourceModel}`,
  });
  return (
    <>
      {decision === 'approved' ? (
        <Badge tone="success" icon={CircleCheck}>
          Approved
        </Badge>
      ) : (
        <Badge tone="danger" icon={Ban}>
          Blocked
        </Badge>
      )}
      <Button
        variant="link"
        aria-label={`Undo ${partNo} for ${sourceModel}`}
        isPending={removal.isPending}
        onClick={() => removal.run()}
      >
        Undo
      </Button>
    </>
  );
}
