import { type CrossRefMatch, MATCH_BASIS_LABELS, type MatchBasis } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, Icon, type IconName, Row } from '../../components';
import { MatchGradeBadge } from './MatchGradeBadge';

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
      <MatchGradeBadge grade={compatibility} />
      <Row gap="xs">
        <Icon name={BASIS_ICONS[matchBasis]} size={16} color="textSupporting" />
        <AppText variant="bodySmall" color="textSupporting">
          {MATCH_BASIS_LABELS[matchBasis][labelLength]}
        </AppText>
      </Row>
    </Row>
  );
}
