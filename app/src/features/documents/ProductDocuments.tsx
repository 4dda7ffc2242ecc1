import type { ProductDocument } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Card, Section } from '../../components';
import { DocumentRow } from './DocumentRow';

/** The documents of a part. It renders nothing when there is none. */
export function ProductDocuments({
  documents,
}: {
  documents: readonly ProductDocument[];
}): ReactElement | null {
  if (documents.length === 0) return null;
  return (
    <Section title="Documents">
      <Card divided>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Card>
    </Section>
  );
}
