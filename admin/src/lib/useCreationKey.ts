import { randomInt } from 'es-toolkit';
import { useState } from 'react';

/** Returns the `creationKey` of the form's new record. A retry after a lost response sends the same one. */
export function useCreationKey(): string {
  const [creationKey] = useState(() => randomInt(0x1000_0000, 0x1_0000_0000).toString(16).toUpperCase());
  return creationKey;
}
