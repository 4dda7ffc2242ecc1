import AsyncStorage from '@react-native-async-storage/async-storage';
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

it('says that a reading is not saved while storage is full, and saves it on a retry', async () => {
  await renderRoute('Calculator', { screens: { Calculator: CalculatorScreen } });
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  fireEvent.changeText(screen.getByLabelText('Pressure, psig'), '118');
  fireEvent.press(screen.getByRole('button', { name: 'Save reading' }));
  await screen.findByText('Not saved');
  expect(screen.queryByText('Saved to History')).toBeNull();

  setItem.mockImplementation(storeItem);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByText('Saved to History');
  expect(await AsyncStorage.getItem('coilside.readingsByUser')).toContain('"pressure":118');
});
