import { formatSourceName, listSourceFacts, type SourceCompressor } from '@coilside/domain';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { HeroHeader, ProductIllustration, SpecSummary } from '../../../components';
import type { CrossRefParams } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCrossRefActions } from '../useCrossRefActions';

interface SourceHeaderProps {
  params: CrossRefParams;
  /** Absent until the compressor is identified. */
  source?: SourceCompressor;
}

export function SourceHeader({ params, source }: SourceHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { editSearch } = useCrossRefActions(params);
  const facts = source ? listSourceFacts(source) : [];

  return (
    <HeroHeader
      title="Replacements for"
      onBack={() => navigation.goBack()}
      actions={[editSearch]}
      headline={source ? formatSourceName(source) : params.model || 'Your specs'}
      subtitle={params.model ? upperFirst(source?.description ?? '') : 'Search by specs'}
      illustration={<ProductIllustration name="compressor" />}
    >
      {facts.length > 0 && <SpecSummary items={facts} />}
    </HeroHeader>
  );
}
