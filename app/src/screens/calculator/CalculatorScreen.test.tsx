import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderRoute } from '../../../test/renderWithProviders';
import { CalculatorScreen } from './CalculatorScreen';

it("replaces the plot with a compact result while the phone's keyboard is open", async () => {
  await renderRoute('Calculator', { screens: { Calculator: CalculatorScreen } });
  const field = screen.getByLabelText('Pressure, psig');
  const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(field).toBeOnTheScreen();
  fireEvent.changeText(field, '118');
  expect(screen.getByText('39.8')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Saturation curve of R-410A')).toBeNull();

  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByLabelText('Saturation curve of R-410A')).toBeOnTheScreen();
});
