import type { ReactElement } from 'react';
import { useEquipment } from '../../../api/crossref';
import { AppText, IconButton, ProductIllustration, Row } from '../../../components';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import type { CrossRefParams } from '../../../navigation/routes';

interface UnitChipProps {
  params: CrossRefParams;
  /** The unit's model number, if the caller has it already. */
  modelNo?: string | null;
  onRemove: () => void;
}

/** Names the unit whose specs and warranty apply to a lookup. It renders nothing for a lookup without one. */
export function UnitChip({
  params: { equipmentId, serial },
  modelNo,
  onRemove,
}: UnitChipProps): ReactElement | null {
  const styles = useStyles();
  const { equipment } = useEquipment(equipmentId);
  if (!equipmentId && !serial) return null;

  const unitName = modelNo ?? equipment?.partNo ?? serial;
  return (
    <Row gap="none" style={styles.chip}>
      <ProductIllustration product={equipment ?? { kind: 'model' }} size={24} />
      <AppText variant="bodySmall" weight="bold" color="textHeading" style={styles.label}>
        {unitName ? `From unit ${unitName}` : 'From a unit'}
      </AppText>
      <IconButton icon="close" label="Not in this unit" onPress={onRemove} style={styles.remove} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.controlBorder,
  },
  // The close button's padding is wider than the gap that the label needs.
  label: { marginLeft: SPACE.xs, marginRight: -SPACE.sm },
  remove: { margin: -BORDER_WIDTH.focused, borderRadius: RADIUS.full },
}));
