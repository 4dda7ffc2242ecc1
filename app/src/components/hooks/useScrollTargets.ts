import { type RefObject, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '../../constants/theme';

export interface ScrollTargets {
  /** Spread these on the `Screen`. */
  screenProps: { scrollRef: RefObject<ScrollView | null>; contentRef: RefObject<View | null> };
  /** Returns the `ref` of the view that `scrollToTarget(key)` reveals. */
  registerTarget(key: string): (view: View | null) => void;
  scrollToTarget(key: string): void;
}

/** Scrolls a screen to one of its views, such as the first field that blocks the main button. */
export function useScrollTargets(): ScrollTargets {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetsRef = useRef(new Map<string, View | null>());

  return {
    screenProps: { scrollRef, contentRef },
    registerTarget: (key) => (view) => void targetsRef.current.set(key, view),
    scrollToTarget(key) {
      if (!contentRef.current) return;
      targetsRef.current
        .get(key)
        ?.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACE.md) }),
        );
    },
  };
}
