import type { ReactElement } from 'react';
import { AppText, Icon, Row } from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';

export function VehicleNote({ vehicle }: { vehicle: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.note}>
      <Icon name="local-shipping" size={22} />
      <AppText variant="bodyStrong">{vehicle}</AppText>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  note: {
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.inner,
    backgroundColor: colors.surfaceInset,
  },
}));
