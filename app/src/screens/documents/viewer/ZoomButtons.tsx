import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, Row, Touchable } from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { findAdjacentZoomLevels } from '../pdf/zoomLevels';
import { formatPercent } from './formatPercent';

export function ZoomButtons({
  zoom,
  onChange,
}: {
  zoom: number;
  onChange: (zoom: number) => void;
}): ReactElement {
  const { lower, higher } = findAdjacentZoomLevels(zoom);
  return (
    <Row gap="none" justify="center">
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="outline"
        size="medium"
        disabled={!lower}
        changesNumber
        onPress={() => onChange(lower ?? zoom)}
      />
      <Touchable
        aria-label={`Zoom ${formatPercent(zoom)}. Fit to width`}
        onPress={() => onChange(1)}
        style={styles.level}
      >
        <AppText variant="bodyStrong" tabular>
          {formatPercent(zoom)}
        </AppText>
      </Touchable>
      <IconButton
        icon="add"
        label="Zoom in"
        variant="outline"
        size="medium"
        disabled={!higher}
        changesNumber
        onPress={() => onChange(higher ?? zoom)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  level: {
    minWidth: CONTROL_HEIGHT.medium + SPACE.sm,
    minHeight: CONTROL_HEIGHT.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
