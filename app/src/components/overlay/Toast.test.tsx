import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../input/Button';
import { Screen } from '../layout/Screen';
import { ScreenContext } from '../layout/ScreenContext';
import { ModalToastOutlet } from './ToastOutlet';
import { ToastProvider, useToast } from './ToastProvider';

function ToastTrigger({ options }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderToast(options) {
  render(
    <ToastProvider>
      <ScreenContext value={{ isFocused: false, hasTabBar: false }}>
        <Screen />
      </ScreenContext>
      <Screen>
        <ToastTrigger options={options} />
      </Screen>
    </ToastProvider>,
  );
  pressButton('Show');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Toast', () => {
  it('renders on the focused screen only and is announced', () => {
    renderToast({ message: 'Reading saved' });
    expect(screen.getAllByText('Reading saved')).toHaveLength(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reading saved');
  });

  it('renders in an open modal, and moves to the screen when the modal closes', () => {
    const renderTree = (isModalOpen) => (
      <ToastProvider>
        <Screen>
          <ToastTrigger options={{ message: 'Order ready' }} />
        </Screen>
        {isModalOpen && (
          <View testID="modal">
            <ModalToastOutlet />
          </View>
        )}
      </ToastProvider>
    );
    render(renderTree(true));
    pressButton('Show');
    expect(screen.getAllByText('Order ready')).toHaveLength(1);
    expect(within(screen.getByTestId('modal')).getByText('Order ready')).toBeOnTheScreen();
    screen.rerender(renderTree(false));
    expect(screen.getByText('Order ready')).toBeOnTheScreen();
  });

  it('hides after a timeout that each call of showToast restarts', () => {
    renderToast({ message: 'Reading saved' });
    advanceTime(3000);
    pressButton('Show');
    advanceTime(3000);
    expect(screen.getByText('Reading saved')).toBeOnTheScreen();
    advanceTime(1000);
    expect(screen.queryByText('Reading saved')).toBeNull();
  });

  it('has a longer timeout with an action, and hides when the action is pressed', () => {
    const onPress = jest.fn();
    renderToast({ message: 'Removed', action: { label: 'Undo', onPress } });
    advanceTime(6000);
    pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Removed')).toBeNull();
  });
});
