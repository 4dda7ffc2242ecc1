import { act, renderHook } from '@testing-library/react-native';
import { useLookupDraftsStore } from '../../../state/lookupDrafts';
import { useLookupParams } from './useLookupParams';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
  useNavigation: () => ({ replaceParams() {} }),
}));

const SPECS = { capacityBtuh: '30000', refrigerant: 'R-22' };
const CHANGED_SPECS = { ...SPECS, refrigerant: 'R-407C' };

beforeEach(() => void useLookupDraftsStore.setState({ answers: [] }));

it.each([
  ['reaches the comparison that was opened from it', { id: '7', ...SPECS }, CHANGED_SPECS],
  ['does not turn an unrelated part into a comparison', { id: '7' }, {}],
])('a changed fact of a search by specs %s', (_outcome, partParams, expectedParams) => {
  const { result: partScreen } = renderHook(() => useLookupParams(partParams));
  const { result: resultsScreen } = renderHook(() => useLookupParams(SPECS));
  act(() => resultsScreen.current.setParams(CHANGED_SPECS));
  expect(partScreen.current.params).toEqual(expectedParams);
});
