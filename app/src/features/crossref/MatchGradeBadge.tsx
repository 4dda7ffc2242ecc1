import type { MatchGrade } from '@coilside/domain';
import { MATCH_GRADE_LABELS } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { Badge, type IconName } from '../../components';
import type { Tone } from '../../constants/theme';

const GRADE_BADGES: Record<MatchGrade, { tone: Tone; icon: IconName }> = {
  direct: { tone: 'success', icon: 'check-circle' },
  with_changes: { tone: 'info', icon: 'build' },
  unverified: { tone: 'warning', icon: 'warning' },
};

export function MatchGradeBadge({ grade }: { grade: MatchGrade }): ReactElement {
  return <Badge {...GRADE_BADGES[grade]} label={MATCH_GRADE_LABELS[grade]} />;
}
