import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Icon, type IconName, Row, Touchable } from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook, useTheme } from '../../../context/ThemeContext';

interface CameraControlsProps {
  /** Null on a device without a torch. */
  isTorchOn: boolean | null;
  isBusy: boolean;
  onPickPhoto: () => void;
  onTakePhoto: () => void;
  onToggleTorch: () => void;
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

function RoundButton({ icon, label, isActive, onPress }: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.side}>
      <View style={[styles.disc, isActive && styles.activeDisc]}>
        <Icon name={icon} size={28} color={isActive ? 'onAccent' : 'onHero'} />
      </View>
      <AppText variant="bodySmall" weight="bold" color="onHero">
        {label}
      </AppText>
    </Touchable>
  );
}

export function CameraControls({
  isTorchOn,
  isBusy,
  onPickPhoto,
  onTakePhoto,
  onToggleTorch,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row>
      <RoundButton icon="photo-library" label="Library" onPress={onPickPhoto} />
      <Touchable aria-label="Take photo" disabled={isBusy} onPress={onTakePhoto} style={styles.shutter}>
        <View style={[styles.disc, styles.shutterDisc]}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name="photo-camera" size={32} color="onAccent" />
          )}
        </View>
      </Touchable>
      {isTorchOn === null ? (
        <View style={styles.side} />
      ) : (
        <RoundButton
          icon="flashlight-on"
          label={isTorchOn ? 'Torch on' : 'Torch'}
          isActive={isTorchOn}
          onPress={onToggleTorch}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  side: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.heroInset,
  },
  activeDisc: { backgroundColor: colors.onHero },
  shutter: { padding: 3, borderWidth: 4, borderRadius: RADIUS.full, borderColor: colors.onHero },
  shutterDisc: { width: 74, height: 74, backgroundColor: colors.accent },
}));
