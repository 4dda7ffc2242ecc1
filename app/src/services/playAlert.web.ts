const TONE_FREQUENCIES_HZ = [880, 1319];
const TONE_INTERVAL_SECONDS = 0.16;
const TONE_DURATION_SECONDS = 0.6;
const CONTEXT_LIFETIME_MS = 1_500;

/** Plays two rising tones. Browsers keep a page silent until its first click or key press. */
export function playAlert(): void {
  const context = new AudioContext();
  TONE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = index * TONE_INTERVAL_SECONDS;
    const endTime = startTime + TONE_DURATION_SECONDS;
    const oscillator = new OscillatorNode(context, { frequency });
    const envelope = new GainNode(context);
    envelope.gain.setValueAtTime(0.4, startTime).exponentialRampToValueAtTime(0.001, endTime);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  });
  setTimeout(() => void context.close(), CONTEXT_LIFETIME_MS);
}
