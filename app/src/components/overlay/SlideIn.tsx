import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/theme';

const DURATION_MS = 200;
/** Less than half a control's height, so that a press during the slide ends on the control where it began. */
const DISTANCE = SPACE.lg;

/** A view that moves up a short distance into position when it mounts. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View {...viewProps} style={[style, { transform: [{ translateY }] }]} />;
}
