import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeResponse } from '../../../test/FakeApi';
import { createProductSummary } from '../../../test/fixtures';
import {
  createCameraDevice,
  emitAppState,
  emitCameraReady,
  listCameraViews,
} from '../../../test/phoneCamera';
import { renderRoute } from '../../../test/renderWithProviders';
import { ScanScreen } from './ScanScreen';

const UPC = '036000291452';
const PRODUCT_RESULT = { kind: 'product', product: createProductSummary(), serial: null };

async function renderScan(options: Parameters<typeof createCameraDevice>[0], params?: object) {
  const device = createCameraDevice(options);
  await renderRoute('Scan', { device, params, screens: { Scan: ScanScreen } });
  return device;
}

async function emitBarcodes(...events: object[]) {
  await waitFor(() => expect(listCameraViews()).toHaveLength(1));
  await act(async () => events.forEach(listCameraViews()[0].onBarcodeScanned));
}

test('prompts once, and looks up a repeated barcode once', async () => {
  const device = await renderScan({ permission: 'undetermined', responses: { 'GET /scan': PRODUCT_RESULT } });
  await emitBarcodes({ data: UPC }, { data: UPC }, { data: 'AB1234CD' });

  await screen.findByText('PartDetail {"id":"10"}');
  expect(device.requestPermission).toHaveBeenCalledTimes(1);
  expect(device.api.getRequests('GET /scan').map(({ params }) => params)).toEqual([{ code: UPC }]);
  expect(device.services.haptics.playFeedback.mock.calls).toEqual([['success']]);
  expect(listCameraViews()).toEqual([]);
});

test('opens the system settings when blocked, and starts the camera after a grant there', async () => {
  const { services, requestPermission } = await renderScan({ permission: 'blocked' });
  fireEvent.press(await screen.findByText('Settings'));
  expect(services.links.openSettings).toHaveBeenCalled();
  expect(requestPermission).not.toHaveBeenCalled();

  await emitAppState('background');
  await requestPermission();
  await emitAppState('active');
  await waitFor(() => expect(listCameraViews()).toHaveLength(1));
});

test('stops the camera in the background, and restarts it with the torch off', async () => {
  await renderScan({});
  await emitCameraReady();
  fireEvent.press(await screen.findByText('Turn torch on'));
  expect(listCameraViews()).toMatchObject([{ enableTorch: true, facing: 'back' }]);
  await emitAppState('background');
  expect(listCameraViews()).toEqual([]);
  await emitAppState('active');
  expect(listCameraViews()).toMatchObject([{ enableTorch: false }]);
});

test('rejects a product UPC for the serial field, then returns the serial in the raw value', async () => {
  const { api } = await renderScan({ responses: { 'GET /scan': PRODUCT_RESULT } }, { returnTo: 'serial' });
  await emitBarcodes({ data: UPC });
  await screen.findByText("That's a part number");
  fireEvent.press(await screen.findByText('Scan again'));
  await emitBarcodes({ data: UPC }, { data: 'Nameplate', raw: 'MODEL NAC14030A S/N AB1234CD' });

  await screen.findByText('Warranty {"serial":"AB1234CD","model":"NAC14030A"}');
  expect(api.getRequests('GET /scan')).toHaveLength(1);
});

test('rejects an unlabelled model for the serial field, then takes the barcode nearest to the center', async () => {
  const modelResult = { ...PRODUCT_RESULT, product: createProductSummary({ kind: 'model' }) };
  const { api } = await renderScan({ responses: { 'GET /scan': modelResult } }, { returnTo: 'serial' });
  await emitBarcodes({ data: 'NAC14030A' });
  await screen.findByText("That's a model number");
  fireEvent.press(screen.getByText('Scan again'));

  api.setResponse('GET /scan', new FakeResponse(503));
  const buildBounds = (y: number) => ({ origin: { x: 100, y }, size: { width: 200, height: 40 } });
  listCameraViews()[0].onLayout({ nativeEvent: { layout: { width: 400, height: 600 } } });
  await emitBarcodes(
    { data: 'LOT2024X1', bounds: buildBounds(40) },
    { data: 'AB1234CD', bounds: buildBounds(270) },
  );
  await screen.findByText('Warranty {"serial":"AB1234CD"}');
});

test('ignores events without data and a partial ITF read', async () => {
  const { api } = await renderScan({ responses: { 'GET /scan': PRODUCT_RESULT } });
  await emitBarcodes({ data: null }, {}, { data: ' ' }, { type: 'itf14', data: '003600' }, { data: UPC });
  await screen.findByText('PartDetail {"id":"10"}');
  expect(api.getRequests('GET /scan').map(({ params }) => params)).toEqual([{ code: UPC }]);
});

test('returns a serial with a valid barcode check digit to Warranty', async () => {
  const responses = { 'GET /scan': { kind: 'unrecognized', searchText: '230112345670' } };
  await renderScan({ responses }, { returnTo: 'serial' });
  await emitBarcodes({ data: '230112345670' });
  expect(await screen.findByText('Warranty {"serial":"230112345670"}')).toBeTruthy();
});

test('returns a model with its serial to the search field', async () => {
  await renderScan({}, { returnTo: 'search' });
  await emitBarcodes({ data: '1PNAC14030A SAB1234CD' });
  expect(await screen.findByText('Parts {"q":"M/N NAC14030A S/N AB1234CD"}')).toBeTruthy();
});

test('retries the captured code after a failed lookup', async () => {
  const { api } = await renderScan({ responses: { 'GET /scan': new FakeResponse(503) } });
  await emitBarcodes({ data: UPC });
  await screen.findByText("You're offline");
  api.setResponse('GET /scan', PRODUCT_RESULT);
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('PartDetail {"id":"10"}')).toBeTruthy();
});

test('does not send a code that exceeds the length limit', async () => {
  const { api } = await renderScan({});
  await emitBarcodes({ data: 'A1'.repeat(600) });
  await screen.findByText('Code not recognized');
  expect(api.getRequests('GET /scan')).toEqual([]);
});

test('remounts the camera on Retry after a mount error', async () => {
  await renderScan({});
  await emitBarcodes();
  await act(async () => listCameraViews()[0].onMountError({ message: 'Camera in use' }));
  expect(listCameraViews()).toEqual([]);
  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(listCameraViews()).toHaveLength(1));
});

test('does not prompt on a device without a camera', async () => {
  const { requestPermission } = await renderScan({ permission: 'undetermined', hasCamera: false });
  await screen.findByText('No camera found');
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  [UPC, PRODUCT_RESULT, PRODUCT_RESULT.product.partNo],
  ['PO-88412', { kind: 'unrecognized', searchText: 'PO-88412' }, 'PO-88412'],
])("returns %s to the queue's search", async (data, result, expectedText) => {
  await renderScan({ responses: { 'GET /scan': result } }, { returnTo: 'order' });
  await emitBarcodes({ data });
  await screen.findByText(new RegExp(`Orders.*"q":"${expectedText}"`));
});
