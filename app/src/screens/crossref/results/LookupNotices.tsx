import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RestoredAnswersBanner } from '../facts/RestoredAnswersBanner';
import type { ResultsViewProps } from './resultsViewProps';
import { WarrantyClaimBanner } from './WarrantyClaimBanner';

/** What the user must know before reading the matches. */
export function LookupNotices(props: ResultsViewProps): ReactElement {
  const navigation = useAppNavigation();
  const { params, isRestored, clearAnswers } = props.lookupParams;
  const { claim, response } = props.lookup;

  return (
    <>
      {isRestored && <RestoredAnswersBanner onClear={clearAnswers} />}
      {claim && (
        <WarrantyClaimBanner
          claim={claim}
          onOpenPart={(id) => navigation.navigate('PartDetail', { ...params, id })}
        />
      )}
      {response.notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
    </>
  );
}
