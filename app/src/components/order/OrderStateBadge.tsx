import { ORDER_STATE_LABELS, type OrderState } from '@coilside/domain';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { Badge } from '../display/Badge';
import type { IconName } from '../display/Icon';

export const ORDER_STATE_STYLES: Record<OrderState, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit-note' },
  submitted: { tone: 'neutral', icon: 'schedule' },
  on_the_way: { tone: 'info', icon: 'local-shipping' },
  arrived: { tone: 'highlight', icon: 'place' },
  preparing: { tone: 'warning', icon: 'inventory' },
  ready: { tone: 'success', icon: 'check-circle' },
  picked_up: { tone: 'neutral', icon: 'done-all' },
  cancelled: { tone: 'danger', icon: 'cancel' },
};

interface OrderStateBadgeProps {
  state: OrderState;
  /** Follows the state's label, such as "12 min". */
  detail?: string;
}

export function OrderStateBadge({ state, detail }: OrderStateBadgeProps): ReactElement {
  const label = ORDER_STATE_LABELS[state];
  return <Badge {...ORDER_STATE_STYLES[state]} label={detail ? `${label} · ${detail}` : label} />;
}
