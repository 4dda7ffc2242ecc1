import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Platform } from 'react-native';
import { SPACE } from '../../constants/theme';

const PULSE_DURATION_MS = 1600;

/** Pulses its `Skeleton` blocks and exposes them to screen readers as one progress indicator. */
export function SkeletonGroup({
  label = 'Loading',
  children,
}: PropsWithChildren<{ label?: string }>): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={{ gap: SPACE.sm, opacity }}
    >
      {children}
    </Animated.View>
  );
}
