import type { WarrantyCatalogModel } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText, BottomSheet, Button, Card, ProductRow } from '../../components';

interface SimilarModelSheetProps {
  recordModel: string;
  catalogModel: WarrantyCatalogModel;
  onAccept: () => void;
  onSearch: () => void;
  onClose: () => void;
}

/** Offers the catalog model that `recordModel` starts with. Another revision can have other parts. */
export function SimilarModelSheet({
  recordModel,
  catalogModel,
  onAccept,
  onSearch,
  onClose,
}: SimilarModelSheetProps): ReactElement {
  return (
    <BottomSheet
      visible
      title="Is this the same unit?"
      onClose={onClose}
      footer={
        <>
          <Button label={`Use ${catalogModel.partNo}`} onPress={onAccept} />
          <Button variant="outline" label="Search the catalog" onPress={onSearch} />
        </>
      }
    >
      <AppText color="textSupporting">
        The warranty record says <AppText variant="bodyStrong">{recordModel}</AppText>. This is the closest
        model in the catalog. Parts can differ between revisions, so check the number on the old part.
      </AppText>
      <Card divided>
        <ProductRow product={catalogModel} />
      </Card>
    </BottomSheet>
  );
}
