import { formatDocumentModels, type ProductDocument } from '@coilside/domain';
import type { ReactNode } from 'react';
import { Card, ListRow, Section } from '../../components';
import { DocumentRow } from '../../features/documents/DocumentRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const MAX_ROW_COUNT = 3;

/** The best documents for the search text `q`. It renders nothing without `documents`. */
export function DocumentResults({
  q,
  documents,
}: {
  q: string;
  documents: readonly ProductDocument[];
}): ReactNode {
  const navigation = useAppNavigation();
  if (documents.length === 0) return null;
  return (
    <Section title="Documents">
      <Card divided>
        {documents.slice(0, MAX_ROW_COUNT).map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            modelText={formatDocumentModels(document, { q })}
          />
        ))}
        {documents.length > MAX_ROW_COUNT && (
          <ListRow title="See all documents" onPress={() => navigation.navigate('Documents', { q })} />
        )}
      </Card>
    </Section>
  );
}
