import { act, render, screen } from '@testing-library/react-native';
import { THEMES } from '../../constants/theme';
import { StockBadge } from './StockBadge';

const { colors } = THEMES.light.page;
const NOW = new Date(2027, 0, 7, 14, 41);

function createStock({ onHand = 31, reserved = 0, countedAt = new Date(2027, 0, 7, 12, 38) } = {}) {
  return { onHand, reserved, updatedAt: countedAt.toISOString() };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('StockBadge', () => {
  it('shows a current count in green without notes', () => {
    render(<StockBadge stock={createStock()} />);
    expect(screen.getByText('31 in stock')).toHaveStyle({ color: colors.success });
    expect(screen.queryByText(/reserved|as of/)).toBeNull();
  });

  it.each([createStock({ onHand: 0 }), undefined])('shows "Out of stock" for %j', (stock) => {
    render(<StockBadge stock={stock} />);
    expect(screen.getByText('Out of stock')).toHaveStyle({ color: colors.danger });
  });

  it('uses the warning color when every unit is reserved', () => {
    render(<StockBadge stock={createStock({ onHand: 2, reserved: 2 })} storeName="Garland" />);
    expect(screen.getByText('2 at Garland')).toHaveStyle({ color: colors.warning });
    expect(screen.getByText('2 reserved')).toBeOnTheScreen();
  });

  it.each([
    { countedAt: new Date(2027, 0, 5, 16, 10), cached: false, expected: 'Stock as of Tue 4:10 PM' },
    { countedAt: new Date(2026, 11, 31, 9), cached: false, expected: 'Stock as of Dec 31, 2026' },
    { countedAt: new Date(2027, 0, 7, 12, 38), cached: true, expected: 'Stock as of 12:38 PM' },
  ])('is gray with "$expected" when cached is $cached', ({ countedAt, cached, expected }) => {
    render(<StockBadge stock={createStock({ countedAt })} cached={cached} />);
    expect(screen.getByText('31 in stock')).toHaveStyle({ color: colors.textSupporting });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('becomes stale while it is mounted', () => {
    render(<StockBadge stock={createStock({ countedAt: new Date(2027, 0, 6, 14, 42) })} />);
    expect(screen.queryByText(/as of/)).toBeNull();
    act(() => jest.advanceTimersByTime(120_000));
    expect(screen.getByText('Stock as of Wed 2:42 PM')).toBeOnTheScreen();
  });
});
