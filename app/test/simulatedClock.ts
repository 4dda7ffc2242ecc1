import { act } from '@testing-library/react-native';

const MINUTE_MS = 60_000;

/**
 * The returned function moves `Date.now` forward and runs each pending interval once.
 * Fake timers would also render every animation frame of those minutes.
 */
export function setUpSimulatedClock() {
  let spies;
  beforeEach(() => {
    spies = [jest.spyOn(global, 'setInterval'), jest.spyOn(global, 'clearInterval'), jest.spyOn(Date, 'now')];
  });
  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  return async function skipMinutes(minuteCount: number) {
    const [setIntervalSpy, clearIntervalSpy, nowSpy] = spies;
    nowSpy.mockReturnValue(Date.now() + minuteCount * MINUTE_MS);
    const { calls, results } = setIntervalSpy.mock;
    const clearedIds = clearIntervalSpy.mock.calls.flat();
    const pendingCalls = calls.filter((_call, index) => !clearedIds.includes(results[index].value));
    await act(async () => pendingCalls.forEach(([callback]) => callback()));
  };
}
