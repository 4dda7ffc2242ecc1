import { DEFAULT_DISTRIBUTOR_NAME } from '@coilside/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { Image, View } from 'react-native';
import { useDistributorQuery } from '../../api/distributor';
import { resolveServerUrl } from '../../api/urls';
import { AppText, Logo, Row, Stack } from '../../components';
import { BORDER_WIDTH, LOGO_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useServices } from '../../context/RuntimeContext';
import { createStyleHook } from '../../context/ThemeContext';

const LOGO_HEIGHT = 56;

/** The distributor's logo and name. The app's own stand in while those are unset or cannot be loaded. */
export function DistributorBrand(): ReactElement {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const { name = DEFAULT_DISTRIBUTOR_NAME, logoUrl } = useDistributorQuery().data ?? {};
  const [failedUrl, setFailedUrl] = useState<string | null>();
  // react-native-web reloads the image whenever `onError` changes.
  const handleError = useCallback(() => setFailedUrl(logoUrl), [logoUrl]);
  return (
    <Row gap="md">
      {logoUrl && logoUrl !== failedUrl ? (
        <View aria-hidden style={styles.frame}>
          <Image
            source={{ uri: resolveServerUrl(apiUrl, logoUrl) }}
            resizeMode="contain"
            onError={handleError}
            style={styles.image}
          />
        </View>
      ) : (
        <Logo size={LOGO_HEIGHT} />
      )}
      <Stack flex>
        <AppText variant="heading">{name}</AppText>
      </Stack>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Most logos are drawn for white paper, so the frame is white in both color schemes.
  frame: {
    width: LOGO_HEIGHT * 2,
    height: LOGO_HEIGHT,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: LOGO_COLORS.white,
  },
  image: { flex: 1 },
}));
