import { renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { useProgressiveList } from './useProgressiveList';

it('returns the first items when they arrive, and then growing batches until all are there', () => {
  const renderedCounts = [];
  const { rerender } = renderHook((items) => renderedCounts.push(useProgressiveList(items, 4).length), {
    initialProps: [],
  });
  rerender(range(50));
  expect(renderedCounts).toEqual([0, 4, 12, 36, 50]);
});
