import type { MatchedNumber, SearchResult } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AppText, joinIdentifiers } from '../../../components';

const NUMBER_NAMES: Partial<Record<MatchedNumber['type'], string>> = {
  manufacturer: "maker's number",
  oem: 'OEM number',
  competitor: "competitor's number",
  barcode: 'barcode',
  model: 'model',
};

interface MatchReasonProps {
  result: Partial<Pick<SearchResult, 'match' | 'matchedNumber' | 'substitution'>>;
  /** The heading above the row already gives `substitution.reason`. */
  hasReasonHeading?: boolean;
}

function describeMatchedNumber({ number, type }: MatchedNumber, isApproximate: boolean): string {
  if (type === 'equipment') return `Fits ${number}`;
  return compact([isApproximate ? 'Close to' : 'Matches', NUMBER_NAMES[type], number]).join(' ');
}

/** Explains a result that has neither the typed number as its own nor the typed ratings. */
export function MatchReason({ result, hasReasonHeading }: MatchReasonProps): ReactNode {
  const { match, matchedNumber, substitution } = result;
  const sentences = compact([
    !hasReasonHeading && substitution?.reason,
    substitution?.checks.length && `Check ${substitution.checks.join(', ')}`,
    matchedNumber && describeMatchedNumber(matchedNumber, match === 'approximate'),
    match === 'successor' && 'Replaces the one above',
  ]);
  if (sentences.length === 0) return null;
  return (
    <AppText variant="bodySmall" weight="bold" color="info">
      {joinIdentifiers(sentences.join('. '))}
    </AppText>
  );
}
