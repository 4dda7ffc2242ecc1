import type { ReactElement } from 'react';
import { AppText, Icon, Row } from '../../components';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeProvider';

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
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.inner,
    backgroundColor: colors.surfaceInset,
  },
}));
