import type { ReactElement } from 'react';
import { Card, IconButton } from '../../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../../constants/theme';
import { createStyleHook } from '../../../../context/ThemeContext';
import { MAX_SCALE, MIN_SCALE } from './viewport';

/** The top right corner of the map that the buttons take, margins included. */
export const ZOOM_BUTTONS_SIZE = {
  width: CONTROL_HEIGHT.small + SPACE.lg,
  height: 2 * CONTROL_HEIGHT.small + SPACE.lg,
};

export function ZoomButtons({
  scale,
  onZoom,
}: {
  scale: number;
  onZoom: (factor: number) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card divided style={styles.buttons}>
      <IconButton
        icon="add"
        label="Zoom in"
        disabled={scale >= MAX_SCALE}
        changesNumber
        onPress={() => onZoom(2)}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        disabled={scale <= MIN_SCALE}
        changesNumber
        onPress={() => onZoom(0.5)}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ floatingShadow }) => ({
  buttons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, boxShadow: floatingShadow },
}));
