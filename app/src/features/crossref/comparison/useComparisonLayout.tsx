import type { ReactElement } from 'react';
import { type Action, ActionBar } from '../../../components';
import type { CrossRefParams } from '../../../navigation/routes';
import { BuildKitRow } from './BuildKitRow';
import { ComparisonPanel } from './ComparisonPanel';
import { useReplacement } from './useReplacement';
import { useShareActions } from './useShareActions';

interface ComparisonLayout {
  title: string;
  actions: Action[];
  leading: ReactElement;
  footer: ReactElement;
}

/** Returns what Part Detail adds for a part that is a match for `params`; null for any other part. */
export function useComparisonLayout(params: { id: string } & CrossRefParams): ComparisonLayout | null {
  const replacement = useReplacement(params);
  const actions = useShareActions(replacement);
  if (!replacement) return null;

  return {
    title: 'Compare',
    actions,
    leading: <ComparisonPanel replacement={replacement} />,
    footer: (
      <ActionBar>
        <BuildKitRow replacement={replacement} />
      </ActionBar>
    ),
  };
}
