import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderRoute } from '../../../../test/renderWithProviders';
import { CrossRefScreen } from './CrossRefScreen';

const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 360, width: 360, height: 280 } };

it('hides the heading and footer, but not the decoder, while the keyboard is open', async () => {
  await renderRoute('CrossRef', { screens: { CrossRef: CrossRefScreen }, params: { model: 'ZP31K5E-P' } });

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));
  expect(screen.getByText('Copeland scroll, about 2.5 ton')).toBeOnTheScreen();
  expect(screen.queryByText("What's on the plate?")).toBeNull();
  expect(screen.queryByText(/Search by specs/)).toBeNull();

  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT));
  expect(screen.getByText(/Search by specs/)).toBeOnTheScreen();
});
