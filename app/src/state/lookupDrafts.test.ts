import { renderHook } from '@testing-library/react-native';
import { clearAccountData, clearUserData } from './deviceData';
import { saveDraft, useDraft, useLookupDraftsStore } from './lookupDrafts';

const HOUR_MS = 60 * 60_000;

beforeEach(() => saveDraft('answers', 'ZP31K5E||', { voltage: '460' }));
afterEach(() => jest.restoreAllMocks());

it.each([
  [11, { voltage: '460' }],
  [13, undefined],
])('after %d hours, restores %j', (hourCount, expectedAnswers) => {
  const timeMs = Date.now() + hourCount * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
  expect(renderHook(() => useDraft('answers', 'ZP31K5E||')).result.current?.value).toEqual(expectedAnswers);
});

it("keeps a guest's drafts at sign-in, and deletes a user's at sign-out", () => {
  clearAccountData();
  expect(useLookupDraftsStore.getState().answers).toHaveLength(1);
  clearUserData();
  expect(useLookupDraftsStore.getState().answers).toEqual([]);
});
