import { useState } from 'react';

/** True from the first render in which `visible` is. A sheet renders nothing before that, and stays mounted to fade out. */
export function useHasOpened(visible: boolean): boolean {
  const [hasOpened, setHasOpened] = useState(visible);
  if (visible && !hasOpened) setHasOpened(true);
  return hasOpened;
}
