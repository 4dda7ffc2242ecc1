import {
  type CrossRefMatch,
  MATCH_BASIS_LABELS,
  MATCH_GRADE_LABELS,
  type MatchBasis,
  type MatchGrade,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Badge, Icon, type IconName, Row } from '../../components';
import type { Tone } from '../../constants/theme';

const GRADE_BADGES: Record<MatchGrade, { tone: Tone; icon: IconName }> = {
  direct: { tone: 'success', icon: 'check-circle' },
  with_changes: { tone: 'info', icon: 'build' },
  unverified: { tone: 'warning', icon: 'warning' },
};

const BASIS_ICONS: Record<MatchBasis, IconName> = {
  same_model: 'done-all',
  listed: 'verified',
  computed: 'rule',
};

interface MatchGradeRowProps {
  match: CrossRefMatch;
  labelLength: 'short' | 'long';
}

/** How well `match` fits, and the evidence for it. */
export function MatchGradeRow({
  match: { compatibility, matchBasis },
  labelLength,
}: MatchGradeRowProps): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Badge {...GRADE_BADGES[compatibility]} label={MATCH_GRADE_LABELS[compatibility]} />
      <Row gap="xs">
        <Icon name={BASIS_ICONS[matchBasis]} size={16} color="textSupporting" />
        <AppText variant="bodySmall" color="textSupporting">
          {MATCH_BASIS_LABELS[matchBasis][labelLength]}
        </AppText>
      </Row>
    </Row>
  );
}
