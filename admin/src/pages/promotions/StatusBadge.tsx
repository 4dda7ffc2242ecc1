import type { PromotionStatus } from '@coilside/domain/admin';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../components/tones';

const STATUS_TONES: Record<PromotionStatus, Tone> = {
  draft: 'warning',
  scheduled: 'info',
  live: 'success',
  ended: 'neutral',
};

export function StatusBadge({ status }: { status: PromotionStatus }): ReactElement {
  return <Badge tone={STATUS_TONES[status]}>{upperFirst(status)}</Badge>;
}
