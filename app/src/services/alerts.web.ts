import { noop, once, withTimeout } from 'es-toolkit';

const TONE_FREQUENCIES_HZ = [880, 1319];
const TONE_INTERVAL_SECONDS = 0.16;
const TONE_DURATION_SECONDS = 0.6;
/** Before the page's first gesture `resume` stays pending, and the missed alerts would all play at that gesture. */
const RESUME_TIMEOUT_MS = 2_000;
const GESTURE_EVENT_NAMES = ['click', 'keydown', 'touchend'];

// Safari allows sound per context, and only once that context has been resumed during a gesture.
const getContext = once(() => new AudioContext());

/** Listens to every gesture, because iOS suspends the context again after a call or a screen lock. */
export function prepareAlerts(): () => void {
  const controller = new AbortController();
  for (const eventName of GESTURE_EVENT_NAMES) {
    window.addEventListener(eventName, () => void getContext().resume().catch(noop), {
      capture: true,
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}

function playTones(context: AudioContext): void {
  TONE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = context.currentTime + index * TONE_INTERVAL_SECONDS;
    const endTime = startTime + TONE_DURATION_SECONDS;
    const oscillator = new OscillatorNode(context, { frequency });
    const envelope = new GainNode(context);
    envelope.gain.setValueAtTime(0.4, startTime).exponentialRampToValueAtTime(0.001, endTime);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  });
}

/** Plays two rising tones. Browsers keep a page silent until its first click or key press. */
export function playAlert(): void {
  const context = getContext();
  withTimeout(() => context.resume(), RESUME_TIMEOUT_MS).then(() => playTones(context), noop);
}
