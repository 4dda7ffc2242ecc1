import type { ProductDocument } from '@coilside/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SavedDocument } from '../src/state/savedDocuments';

export const WIRING_DIAGRAM: ProductDocument = {
  id: '7',
  title: 'Single-phase wiring',
  type: 'wiring',
  modelIds: ['10'],
  modelNos: ['NAC14030A'],
  url: '/api/files/first.pdf',
  sizeKb: 2,
};

export const SAVED_WIRING_DIAGRAM: SavedDocument = {
  documentId: WIRING_DIAGRAM.id,
  localPath: 'saved.pdf',
  savedAt: '2026-01-05T12:00:00.000Z',
  document: WIRING_DIAGRAM,
};

export function storeDocumentRecords(records: unknown[]) {
  return AsyncStorage.setItem('coilside.savedDocuments', JSON.stringify({ version: 1, state: { records } }));
}
