import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { ScreenContext } from '../layout/ScreenContext';
import { BottomSheet } from './BottomSheet';
import { ConfirmDialog } from './ConfirmDialog';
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

// RCTModalHostViewComponentView.mm can neither present two siblings nor dismiss a nested pair at once.
it.each(['nested', 'sibling'])('opens a %s dialog without a second view controller on iOS', (relation) => {
  const onConfirm = jest.fn();
  const dialog = (
    <ConfirmDialog
      visible
      title="Discard?"
      confirmLabel="Discard"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
  render(
    <>
      <BottomSheet visible title="Edit reading" onClose={jest.fn()}>
        {relation === 'nested' && dialog}
      </BottomSheet>
      {relation === 'sibling' && dialog}
    </>,
    { wrapper: ToastProvider },
  );
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onConfirm).toHaveBeenCalledTimes(1);

  screen.rerender(<SheetOnScreen isFocused />);
  expect(screen.queryByText('Discard?')).toBeNull();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
