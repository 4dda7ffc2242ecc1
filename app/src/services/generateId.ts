import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function generateId(): string {
  // Hermes has no global `crypto`, which uuid would read by default.
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
