import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible second render, so that the content above them appears sooner. */
export function BelowFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
