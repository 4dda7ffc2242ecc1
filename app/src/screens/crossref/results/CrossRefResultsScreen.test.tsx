import { packSnapshot, selectMatchPage } from '@coilside/domain/lookup';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createEntry, lookUpReplacements } from '../../../../../domain/test/compressorFixtures';
import { FakeResponse } from '../../../../test/FakeApi';
import { createUser } from '../../../../test/fixtures';
import { renderRoute } from '../../../../test/renderWithProviders';
import { createDeferred, createTestDevice } from '../../../../test/testDevice';
import { CrossRefResultsScreen } from './CrossRefResultsScreen';

const MODEL = 'ZP31K5E-PFV';
const entries = range(10, 35).map((number) => createEntry(MODEL, { partNo: `P${number}` }));
const stockedId = entries.at(-1)!.productId;

/** Answers as the server does: 25 equal matches in pages, with the only stocked one on the first. */
async function findReplacements({ params }) {
  const result = await lookUpReplacements(params, entries);
  const stock = { storeId: '1', onHand: 2, reserved: 0, updatedAt: null };
  const matches = result.matches.map((match) => ({
    ...match,
    inventory: match.productId === stockedId ? [stock] : [],
  }));
  return {
    ...result,
    ...selectMatchPage(
      matches,
      { limit: params.limit, cursor: params.cursor ?? undefined },
      params.cursor ? [] : [stockedId],
    ),
    originalPart: null,
  };
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function listPartNumbers() {
  return screen.getAllByText(/^Part P\d+/).map((node) => Number(/P(\d+)/.exec(getText(node))![1]));
}

it('starts with the stocked match, and loads the next page only when rows need it', async () => {
  const { api } = await renderRoute('CrossRefResults', {
    screens: { CrossRefResults: CrossRefResultsScreen },
    params: { model: MODEL },
    user: createUser(),
    responses: { 'GET /crossref': findReplacements },
  });
  fireEvent.press(await screen.findByText('Show 8 more'));
  expect(listPartNumbers()).toEqual([34, ...range(10, 25)]);
  expect(api.getRequests('GET /crossref')).toHaveLength(1);

  fireEvent.press(screen.getByText('Show 8 more'));
  fireEvent.press(await screen.findByText('Show 1 more'));
  await waitFor(() => expect(listPartNumbers()).toEqual([34, ...range(10, 34)]));
  expect(screen.queryByText(/^Show \d+ more/)).toBeNull();
});

it('adds a discontinued compressor last for a guest, once the server has failed to answer', async () => {
  const serverResponse = createDeferred();
  const device = createTestDevice({ responses: { 'GET /crossref': () => serverResponse.promise } });
  const snapshot = packSnapshot({
    entries: [createEntry(MODEL, { partNo: 'P1', isOffered: false }), createEntry(MODEL, { partNo: 'P2' })],
    unindexedEntries: [],
    ratedModels: [],
    numbers: [],
    pairs: [],
  });
  const { snapshotStorage } = device.services;
  await snapshotStorage.replaceText('compressorCatalog', JSON.stringify({ ...snapshot, version: 'v1' }));
  await snapshotStorage.replaceText('compressorCatalogCheckedAt', String(Date.now()));
  await renderRoute('CrossRefResults', {
    screens: { CrossRefResults: CrossRefResultsScreen },
    params: { model: MODEL },
    device,
  });
  await waitFor(() => expect(listPartNumbers()).toEqual([2]));

  await act(async () => serverResponse.resolve(new FakeResponse(503)));
  expect(await screen.findByText('Discontinued: ask if one is left')).toBeOnTheScreen();
  expect(listPartNumbers()).toEqual([2, 1]);
});
