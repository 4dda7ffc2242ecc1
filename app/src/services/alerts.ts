import { noop } from 'es-toolkit';
import { haptics } from './haptics';

/** A phone vibrates without a preceding tap, so only the web implementation prepares anything. */
export function prepareAlerts(): () => void {
  return noop;
}

/** The event's system notification adds the sound, subject to the ringer switch. */
export function playAlert(): void {
  haptics.playFeedback('success');
}
