import { fireEvent, screen } from '@testing-library/react-native';
import {
  SAVED_WIRING_DIAGRAM,
  storeDocumentRecords,
  WIRING_DIAGRAM,
} from '../../../../test/documentFixtures';
import { renderRoute } from '../../../../test/renderWithProviders';
import { createTestDevice } from '../../../../test/testDevice';
import { DocumentViewerScreen } from './DocumentViewerScreen';

const createDevice = () => createTestDevice({ responses: { 'GET /documents/7': WIRING_DIAGRAM } });
const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

async function createDeviceWithSavedCopy() {
  await storeDocumentRecords([SAVED_WIRING_DIAGRAM]);
  const device = createDevice();
  device.services.fileStorage.listFiles.mockResolvedValue([SAVED_WIRING_DIAGRAM.localPath]);
  return device;
}

async function renderPdf(device = createDevice()) {
  await renderRoute('DocumentViewer', {
    device,
    params: { id: '7' },
    screens: { DocumentViewer: DocumentViewerScreen },
  });
  return screen.findByTestId('pdf');
}

test('loads from the server with certificate checks, and shows progress and pages', async () => {
  const pdf = await renderPdf();
  expect(pdf.props).toMatchObject({
    source: { uri: 'http://127.0.0.1/api/files/first.pdf' },
    trustAllCerts: false,
  });
  fireEvent(pdf, 'loadProgress', 0.5);
  expect(screen.getByText('50% of 2 KB')).toBeOnTheScreen();
  fireEvent(pdf, 'loadComplete', 12);
  fireEvent(pdf, 'pageChanged', 3, 12);
  expect(screen.getByRole('button', { name: /Page 3 of 12/ })).toBeOnTheScreen();
});

test('zoom buttons continue from a pinch, which leaves the scale prop unchanged', async () => {
  const pdf = await renderPdf();
  fireEvent(pdf, 'loadComplete', 1);
  fireEvent(pdf, 'scaleChanged', 2.4);
  expect(pdf.props.scale).toBe(1);
  pressButton('Zoom 240%. Fit to width');
  expect(pdf.props.scale).not.toBe(1);
  expect(pdf.props.scale).toBeCloseTo(1);
  pressButton('Zoom in');
  pressButton('Zoom in');
  expect(pdf.props.scale).toBe(2);
});

// RNPDFPdfView.mm compares `path` by pointer, so each prop change reloads the file at the `page` prop.
test('a zoom passes the current page, and a scroll changes no prop', async () => {
  const pdf = await renderPdf();
  fireEvent(pdf, 'loadComplete', 12);
  fireEvent(pdf, 'pageChanged', 7, 12);
  expect(pdf.props).toMatchObject({ scale: 1, page: 1 });
  pressButton('Zoom in');
  expect(pdf.props).toMatchObject({ scale: 1.5, page: 7 });
});

test.each([
  ['Load pdf failed. path=/cache/a.pdf', 'This document is damaged'],
  ['File not in PDF format or corrupted', 'This document is damaged'],
  ['Password required or incorrect password.', 'This document needs a password'],
  ['The network connection was lost.', "That didn't load"],
])('explains the error "%s"', async (message, expectedTitle) => {
  fireEvent(await renderPdf(), 'error', new Error(message));
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('opens the saved file without a network', async () => {
  const device = await createDeviceWithSavedCopy();
  device.services.network.setStatus('disconnected');
  expect((await renderPdf(device)).props.source).toEqual({ uri: 'file:///documents/saved.pdf' });
});

test('falls back to the server when the saved file is gone', async () => {
  const device = await createDeviceWithSavedCopy();
  device.services.fileStorage.openFile.mockResolvedValue(null);
  expect((await renderPdf(device)).props.source.uri).toMatch(/^http:/);
  expect(screen.getByText('Your saved copy is gone')).toBeOnTheScreen();
  pressButton('Save Offline');
  expect(await screen.findByText('On this device')).toBeOnTheScreen();
  expect(screen.queryByText('Your saved copy is gone')).toBeNull();
});
