import { formatSourceName } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { type Action, ActionBar, Banner } from '../../../components';
import type { CrossRefParams } from '../../../navigation/routes';
import { useLookupParams } from '../lookup/useLookupParams';
import { ComparisonPanel } from './ComparisonPanel';
import { ReplacementActions } from './ReplacementActions';
import { useReplacement } from './useReplacement';
import { useShareActions } from './useShareActions';

export interface ComparisonLayout {
  title?: string;
  actions?: Action[];
  leading: ReactElement;
  footer?: ReactElement;
}

/** Returns what Part Detail adds for a part that was opened from a cross-reference; null for any other part. */
export function useComparisonLayout(routeParams: { id: string } & CrossRefParams): ComparisonLayout | null {
  const { id } = routeParams;
  const { params } = useLookupParams(routeParams);
  const { lookup, replacement, isLoading } = useReplacement(id, params);
  const actions = useShareActions(replacement);
  if (replacement) {
    return {
      title: 'Compare',
      actions,
      leading: <ComparisonPanel replacement={replacement} />,
      footer: (
        <ActionBar>
          <ReplacementActions replacement={replacement} />
        </ActionBar>
      ),
    };
  }

  // The server, or a new measurement, can rule out a match while its comparison is open.
  const { response, claim } = lookup;
  const isOriginal = [response?.originalPart?.id, claim?.originalPart?.id].includes(id);
  if (isLoading || isOriginal || !response?.sourceCompressor || response.questions.length > 0) return null;
  const exclusion = [...response.excluded, ...response.notRated].find(({ productId }) => productId === id);
  return {
    leading: (
      <Banner
        tone="danger"
        icon="block"
        title={`Not a replacement for ${formatSourceName(response.sourceCompressor)}`}
        message={exclusion?.reasons.join('\n') ?? 'Go back and pick another one, or ask the store.'}
      />
    ),
  };
}
