import { type ReactElement, useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { resolveServerUrl } from '../../api/urls';
import { Icon } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';
import { useServices } from '../../context/RuntimeContext';
import { createStyleHook } from '../../context/ThemeContext';

/** Shows a tag while the image is absent, loading or unreachable. An image is never cropped: it may hold text. */
export function PromotionImage({ imageUrl }: { imageUrl: string | null }): ReactElement {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  // react-native-web reloads the image whenever `onLoad` changes.
  const handleLoad = useCallback(() => setLoadedUrl(imageUrl ?? undefined), [imageUrl]);
  return (
    <View aria-hidden style={styles.frame}>
      {loadedUrl !== imageUrl && (
        <View style={styles.ring}>
          <View style={styles.disc}>
            <Icon name="local-offer" size={48} color="heroAccent" />
          </View>
        </View>
      )}
      {imageUrl !== null && (
        <Image
          source={{ uri: resolveServerUrl(apiUrl, imageUrl) }}
          resizeMode="contain"
          onLoad={handleLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    aspectRatio: 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
  ring: { padding: SPACE.lg, borderRadius: RADIUS.full, borderWidth: 2, borderColor: colors.heroInset },
  disc: { padding: SPACE.xl, borderRadius: RADIUS.full, backgroundColor: colors.heroInset },
}));
