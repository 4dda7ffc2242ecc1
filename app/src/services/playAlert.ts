import { haptics } from './haptics';

/** The event's system notification adds the sound, subject to the ringer switch. */
export function playAlert(): void {
  haptics.playFeedback('success');
}
