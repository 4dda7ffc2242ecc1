import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderRoute } from '../../../test/renderWithProviders';
import { chooseRefrigerant } from '../../state/calculator';
import { CalculatorScreen } from './CalculatorScreen';

const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

it("replaces the plot with a compact result while the phone's keyboard is open", async () => {
  await renderRoute('Calculator', { screens: { Calculator: CalculatorScreen } });
  const field = screen.getByLabelText('Pressure, psig');

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));
  expect(field).toBeOnTheScreen();
  fireEvent.changeText(field, '118');
  expect(screen.getByText('39.8')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Saturation curve of R-410A')).toBeNull();

  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT));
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

it('keeps the A2L mark in the compact layout', async () => {
  await renderRoute('Calculator', { screens: { Calculator: CalculatorScreen } });
  await act(async () => {
    chooseRefrigerant('R-454B');
    DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);
  });
  expect(screen.getByText('Saturation temp · R-454B')).toBeOnTheScreen();
  expect(screen.getByText('A2L · Mildly flammable')).toBeOnTheScreen();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT));
});

it('shares a reading with its note, target and inputs', async () => {
  const { services } = await renderRoute('Calculator', { screens: { Calculator: CalculatorScreen } });
  fireEvent.press(screen.getByRole('radio', { name: 'Superheat' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Fixed orifice' }));
  fireEvent.changeText(screen.getByLabelText('Suction pressure, psig'), '118');
  fireEvent.changeText(screen.getByLabelText('Suction line temp, °F'), '52');
  fireEvent.changeText(screen.getByLabelText('Indoor wet bulb, °F'), '66');
  fireEvent.changeText(screen.getByLabelText('Outdoor temp, °F'), '95');
  fireEvent.press(screen.getByRole('button', { name: 'Save reading' }));
  fireEvent.changeText(await screen.findByLabelText('Job note (optional)'), 'Attic unit');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share reading' })));
  expect(services.sharing.shareText.mock.lastCall[0].text.split('\n')).toEqual([
    expect.stringMatching(/^R-410A, /),
    'Attic unit',
    'Superheat: 12.2 °F',
    'Target 10 ± 5 °F',
    'On target',
    'Suction pressure: 118.0 psig',
    'Suction line temp: 52.0 °F',
    'Indoor wet bulb: 66.0 °F',
    'Outdoor temp: 95.0 °F',
    'Saturation: 39.8 °F',
    'Elevation: sea level',
  ]);
});
