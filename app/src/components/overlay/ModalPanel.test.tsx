import { render, screen } from '@testing-library/react-native';
import { ScreenContext } from '../layout/ScreenContext';
import { BottomSheet } from './BottomSheet';
import { ToastProvider } from './ToastProvider';

function SheetOnScreen({ isFocused }: { isFocused: boolean }) {
  return (
    <ScreenContext value={{ isFocused, hasTabBar: false }}>
      <BottomSheet visible title="Other stores" onClose={jest.fn()} />
    </ScreenContext>
  );
}

it('is hidden while another screen covers its own', () => {
  render(<SheetOnScreen isFocused={false} />, { wrapper: ToastProvider });
  expect(screen.queryByText('Other stores')).toBeNull();
  screen.rerender(<SheetOnScreen isFocused />);
  expect(screen.getByText('Other stores')).toBeOnTheScreen();
});
