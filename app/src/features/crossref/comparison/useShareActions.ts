import { formatComparisonText, formatSourceName } from '@coilside/domain/lookup';
import type { Action } from '../../../components';
import { useExternalActions } from '../../stores/useExternalActions';
import type { Replacement } from './useReplacement';

/** Returns the action that sends the comparison as text, or no action when `replacement` is null. */
export function useShareActions(replacement: Replacement | null): Action[] {
  const { shareText } = useExternalActions();
  if (!replacement) return [];

  const { source, match } = replacement;
  const shareComparison = (): void =>
    shareText({
      title: `Replacement for ${formatSourceName(source)}`,
      text: formatComparisonText(source, match),
    });
  return [{ label: 'Share', icon: 'share', onPress: shareComparison }];
}
