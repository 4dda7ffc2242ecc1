import { playAlert, prepareAlerts } from './alerts.web';

/** Follows WebKit's AudioContext.cpp: a context starts only after its own `resume` during a gesture. */
function installSafariAudio() {
  const page = new EventTarget();
  const startTimes = [];
  let isInGesture = false;

  class AudioContext {
    currentTime = 100;
    isAllowed = false;
    pendingResolvers = [];
    resume() {
      this.isAllowed ||= isInGesture;
      const promise = new Promise((resolve) => this.pendingResolvers.push(resolve));
      if (this.isAllowed) this.pendingResolvers.forEach((resolve) => resolve());
      return promise;
    }
  }
  class AudioNode {
    gain = { setValueAtTime: () => ({ exponentialRampToValueAtTime() {} }) };
    connect = (node) => node;
    start = (time) => startTimes.push(time);
    stop() {}
  }
  Object.assign(global, { AudioContext, OscillatorNode: AudioNode, GainNode: AudioNode });
  window.addEventListener = page.addEventListener.bind(page);

  function tapPage() {
    isInGesture = true;
    page.dispatchEvent(new Event('click'));
    isInGesture = false;
  }
  return { startTimes, tapPage };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('plays every alert after one tap in Safari, and none from before it', async () => {
  const { startTimes, tapPage } = installSafariAudio();
  prepareAlerts();
  playAlert();
  await jest.advanceTimersByTimeAsync(60_000);
  tapPage();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(startTimes).toEqual([]);

  playAlert();
  playAlert();
  await jest.advanceTimersByTimeAsync(0);
  expect(startTimes).toEqual([100, 100.16, 100, 100.16]);
});
