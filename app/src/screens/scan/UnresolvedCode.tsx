import type { ScanResult } from '@coilside/domain';
import { classifyText } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { Card, ProductRow } from '../../components';
import { ThemeScope } from '../../context/ThemeContext';
import { MatchReason } from '../../features/product/list/MatchReason';
import { buildWarrantyParams } from '../../features/product/serialParams';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CodePanel, UnrecognizedCode } from './CodePanel';
import { createSearchAction, openScannedProduct } from './scanNavigation';

/** More rows would push the buttons off a phone's screen. "Search manually" lists the others. */
const MAX_SUGGESTION_COUNT = 3;

interface UnresolvedCodeProps {
  code: string;
  result: Extract<ScanResult, { kind: 'unrecognized' }>;
  onScanAgain: () => void;
}

/** Asks about the products whose numbers are close to `code`, and offers a search and a warranty check. */
export function UnresolvedCode({ result, ...codeProps }: UnresolvedCodeProps): ReactElement {
  const navigation = useAppNavigation();
  const { serial } = classifyText(codeProps.code, 'scanned');
  const suggestions = result.suggestions?.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  const panelProps = {
    ...codeProps,
    action: createSearchAction(navigation, result.searchText),
    secondaryAction: serial && {
      label: 'Check it as a serial',
      icon: 'verified-user' as const,
      onPress: () => navigation.replace('Warranty', buildWarrantyParams(serial)),
    },
  };
  if (suggestions.length === 0) return <UnrecognizedCode {...panelProps} />;
  return (
    <CodePanel
      {...panelProps}
      icon="help-outline"
      title={suggestions.length === 1 ? 'Is it this one?' : 'Is it one of these?'}
      message="Compare the number with the label."
    >
      <ThemeScope surface="page">
        <Card divided>
          {suggestions.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              onPress={() => openScannedProduct(navigation, product, null)}
            >
              <MatchReason result={product} />
            </ProductRow>
          ))}
        </Card>
      </ThemeScope>
    </CodePanel>
  );
}
