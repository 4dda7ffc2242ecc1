import type { ReactElement } from 'react';
import { Banner } from '../../../components';

export function RestoredAnswersBanner({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <Banner icon="history" title="Your earlier answers" action={{ label: 'Start over', onPress: onClear }} />
  );
}
