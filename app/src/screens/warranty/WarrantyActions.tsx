import type { WarrantyCatalogModel, WarrantyLookup } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEquipment } from '../../api/crossref';
import { type Action, ActionBar, Button, Row } from '../../components';
import { type UnitParams, useProductNavigation } from '../../features/product/useProductNavigation';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { SimilarModelSheet } from './SimilarModelSheet';

interface WarrantyActionsProps {
  record: WarrantyLookup;
  /** Lets the following screens read the same record. */
  serialParams: Pick<UnitParams, 'serial' | 'serialModel'>;
}

function ActionButtons({ main, others }: { main: Action; others: Action[] }): ReactElement {
  return (
    <ActionBar>
      <Row wrap align="stretch">
        {others.map((action) => (
          <Button key={action.label} size="small" variant="outline" {...action} style={styles.otherButton} />
        ))}
      </Row>
      <Button {...main} />
    </ActionBar>
  );
}

function UnlistedModelActions({ record: { model }, serialParams }: WarrantyActionsProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ActionButtons
      others={[
        {
          label: 'Cross-Ref',
          icon: 'swap-horiz',
          onPress: () => navigation.navigate('CrossRef', serialParams),
        },
        {
          label: 'Documents',
          icon: 'description',
          onPress: () => navigation.navigate('Documents', { q: model }),
        },
      ]}
      main={{
        label: 'Search for this model',
        icon: 'search',
        onPress: () => openTab(navigation, 'Parts', { q: model }),
      }}
    />
  );
}

function CatalogModelActions({
  record,
  serialParams,
  catalogModel,
}: WarrantyActionsProps & { catalogModel: WarrantyCatalogModel }): ReactElement {
  const navigation = useAppNavigation();
  const { openReplacements } = useProductNavigation();
  const { id, partNo, compressor, match } = catalogModel;
  const [acceptedModelId, setAcceptedModelId] = useState<string | null>(null);
  const [pendingAction, setPendingAction] = useState<Action | null>(null);
  // The device needs the unit's specs to find its compressor's replacements, so they load ahead of the tap.
  useEquipment(compressor ? id : undefined);

  function requireModel(action: Action): Action {
    if (match === 'exact' || acceptedModelId === id) return action;
    return { ...action, onPress: () => setPendingAction(action) };
  }

  function acceptModel(): void {
    setAcceptedModelId(id);
    setPendingAction(null);
    pendingAction?.onPress();
  }

  function searchCatalog(): void {
    setPendingAction(null);
    openTab(navigation, 'Parts', { q: record.model });
  }

  const partsAction = requireModel({
    label: 'Parts',
    icon: 'hvac',
    onPress: () => navigation.navigate('ModelDetail', { id, ...serialParams }),
  });
  const documentsAction = requireModel({
    label: 'Documents',
    icon: 'description',
    onPress: () => navigation.navigate('Documents', { modelId: id, modelNo: partNo }),
  });
  const replacementAction =
    compressor &&
    requireModel({
      label: 'Find replacement compressor',
      onPress: () => openReplacements(compressor, { equipmentId: id, ...serialParams }),
    });

  return (
    <>
      <ActionButtons
        others={replacementAction ? [partsAction, documentsAction] : [documentsAction]}
        main={replacementAction ?? partsAction}
      />
      {pendingAction && (
        <SimilarModelSheet
          recordModel={record.model}
          catalogModel={catalogModel}
          onAccept={acceptModel}
          onSearch={searchCatalog}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}

/** The footer of a warranty result: the ways to the unit's parts, documents and replacement compressor. */
export function WarrantyActions(props: WarrantyActionsProps): ReactElement {
  const { catalogModel } = props.record;
  if (!catalogModel) return <UnlistedModelActions {...props} />;
  return <CatalogModelActions {...props} catalogModel={catalogModel} />;
}

const styles = StyleSheet.create({ otherButton: { flexGrow: 1, flexBasis: 140 } });
