import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProblem } from '../../../../test/FakeApi';
import { createUser, STORES } from '../../../../test/fixtures';
import { renderRoute } from '../../../../test/renderWithProviders';
import { saveNameplatePhoto } from '../../../state/nameplatePhoto';
import { NameplateReviewScreen } from './NameplateReviewScreen';

const READ_ROUTE = 'POST /nameplates/read';

function createReading(candidates, uncertainCharacters = [], fields = {}) {
  return {
    ...{
      kind: null,
      serial: null,
      voltage: null,
      phase: null,
      refrigerant: null,
      lra: null,
      regions: [],
      lines: [],
    },
    uncertainSerialCharacters: [],
    model: {
      candidates,
      isConfident: false,
      uncertainCharacters: uncertainCharacters.map((character) => ({
        corners: null,
        decidesSupply: false,
        ...character,
      })),
    },
    ...fields,
  };
}

async function renderReview(response, params = {}) {
  const device = await renderRoute('NameplateReview', {
    user: createUser({ defaultStoreId: STORES[0].id }),
    screens: { NameplateReview: NameplateReviewScreen },
    responses: { [READ_ROUTE]: response },
    params,
  });
  await act(async () =>
    saveNameplatePhoto({ uri: 'data:image/jpeg;base64,/9j/2Q==', width: 1600, height: 1000 }),
  );
  return device;
}

const expectLookup = (params) => screen.findByText(`CrossRefResults ${JSON.stringify(params)}`);

test('looks up the picked character and the ratings, in the same unit, only after a confirmation', async () => {
  const fields = { voltage: '208-230', phase: 1, lines: [{ text: '88', corners: null }] };
  const reading = createReading(['ZR32K3-PFV', 'ZR32K5-PFV'], [{ index: 5, options: ['3', '5'] }], fields);
  const { api } = await renderReview(reading, { equipmentId: '7' });
  await screen.findByText('Is that a 3 or a 5?');
  expect(screen.getByRole('radio', { name: '3' })).toBeChecked();
  expect(screen.queryByText('Or is it')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: '5' }));
  for (const text of ['All the text we read', '88', '88 A', 'Find replacements'])
    fireEvent.press(screen.getByText(text));
  await expectLookup({ equipmentId: '7', voltage: '208-230', phase: '1', lra: '88', model: 'ZR32K5-PFV' });
  expect(api.getRequests(READ_ROUTE).map(({ body }) => [...new Uint8Array(body)])).toEqual([
    [255, 216, 255, 217],
  ]);
});

test('preselects no character that decides the voltage', async () => {
  await renderReview(
    createReading(['ZP31K5E-TF5'], [{ index: 10, options: ['5', 'D'], decidesSupply: true }]),
  );
  await screen.findByText('Is that a 5 or a D?');
  fireEvent.press(screen.getByText('Find replacements'));
  expect(screen.getByText('Pick one. It decides the voltage.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'D' }));
  fireEvent.press(screen.getByText('Find replacements'));
  await expectLookup({ model: 'ZP31K5E-TFD' });
});

test('keeps what was typed while the server was busy, when a retry then succeeds', async () => {
  const { api } = await renderReview(createProblem(503, 'reader_busy'));
  await screen.findByText('The photo reader is busy');
  fireEvent.changeText(screen.getByLabelText('Compressor model'), 'zr34k3-pfv');
  api.setResponse(READ_ROUTE, createReading(['ZR32K3-PFV'], [], { refrigerant: 'R-22' }));
  fireEvent.press(screen.getByText('Retry'));
  await screen.findByText('R-22');
  expect(screen.getByDisplayValue('zr34k3-pfv')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Find replacements'));
  await expectLookup({ refrigerant: 'R-22', model: 'ZR34K3-PFV' });
});

test('sends an unreadable photo to the counter, and offers another store when that one has no staff', async () => {
  const { api } = await renderReview(createReading([], [], { voltage: '460' }));
  await screen.findByText("We couldn't read the model");
  await screen.findByText(new RegExp(`${STORES[0].name} replies`));
  api.setResponse('POST /questions', createProblem(409, 'store_unstaffed'));
  fireEvent.press(screen.getByText('Ask the counter'));
  await screen.findByText(/doesn't take questions/);
  expect(api.getRequests('POST /questions')).toMatchObject([
    { params: { storeId: STORES[0].id, voltage: '460' }, body: { byteLength: 4 } },
  ]);
  fireEvent.press(screen.getByText('Ask the counter'));
  expect(screen.getByText('Which store should answer?')).toBeOnTheScreen();
});
