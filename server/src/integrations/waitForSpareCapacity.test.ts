import { delay, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { waitForSpareCapacity } from './waitForSpareCapacity';

test('releases a burst slowly while the event loop is busy, and the rest in order once it is idle', async () => {
  const utilizationSpy = vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization: 1 });
  onTestFinished(() => utilizationSpy.mockRestore());
  const releasedIndexes = [];
  const burst = Promise.all(
    range(200).map((index) => waitForSpareCapacity().then(() => releasedIndexes.push(index))),
  );
  await delay(100);
  expect(releasedIndexes.length).toBeGreaterThan(0);
  expect(releasedIndexes.length).toBeLessThan(30);

  utilizationSpy.mockReturnValue({ utilization: 0 });
  await burst;
  expect(releasedIndexes).toEqual(range(200));
});
