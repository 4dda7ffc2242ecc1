import { type DocumentType, formatCount, type Product } from '@coilside/domain';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card, ListRow } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** In the order of usefulness on a job. */
const DOCUMENT_NAMES: [DocumentType, string][] = [
  ['wiring', 'wiring'],
  ['install', 'installation'],
  ['spec', 'spec sheet'],
];

/** Opens the documents of `model`. It renders nothing when there is none. */
export function ModelDocumentsLink({ model }: { model: Product }): ReactElement | null {
  const navigation = useAppNavigation();
  const { id, partNo, documents } = model;
  if (documents.length === 0) return null;
  const names = DOCUMENT_NAMES.filter(([type]) => documents.some((document) => document.type === type));
  return (
    <Card divided>
      <ListRow
        icon="description"
        title={formatCount(documents.length, 'document')}
        titleColor="textHeading"
        subtitle={upperFirst(names.map(([, name]) => name).join(', '))}
        onPress={() => navigation.navigate('Documents', { modelId: id, modelNo: partNo })}
      />
    </Card>
  );
}
