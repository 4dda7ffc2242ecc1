import { type PropsWithChildren, type ReactElement, startTransition, useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { SPACE } from '../../constants/theme';

const PULSE_DURATION_MS = 1600;
/** A response within this time shows without a flash of blocks, and does not wait for their render. */
const SHOW_DELAY_MS = 200;

function Pulse({ children }: PropsWithChildren): ReactElement {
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
  return <Animated.View style={{ gap: SPACE.sm, opacity }}>{children}</Animated.View>;
}

/** Pulses its `Skeleton` blocks and exposes them to screen readers as one progress indicator. */
export function SkeletonGroup({
  label = 'Loading',
  children,
}: PropsWithChildren<{ label?: string }>): ReactElement {
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => startTransition(() => setIsShown(true)), SHOW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      {isShown && <Pulse>{children}</Pulse>}
    </View>
  );
}
