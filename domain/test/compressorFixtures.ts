import { crossRefQuerySchema, normalizePartNumber } from '../src';
import * as matching from '../src/lookup';

let lastProductId = 0;

export function createRating(
  refrigerant,
  application,
  capacityBtuh,
  evaporatingTempF = null,
  condensingTempF = null,
) {
  return { refrigerant, application, capacityBtuh, evaporatingTempF, condensingTempF };
}

/** Creates a catalog compressor, by default a 31,000 Btu/h R-410A scroll for 208-230 V single-phase. */
export function createEntry(
  model,
  { partNo = normalizePartNumber(model), isOffered = true, ...columns } = {},
) {
  const profile = matching.buildCompressorProfile({
    model,
    type: 'scroll',
    voltage: '208-230',
    phase: 1,
    frequenciesHz: [60],
    ratings: [createRating('R-410A', 'ac', 31_000)],
    ...columns,
  });
  return { productId: String(++lastProductId), partNo, isOffered, profile };
}

export function createPair(kind, sourceModel, { productId }, matchNotes = '') {
  return {
    kind,
    sourceModel,
    sourceKey: normalizePartNumber(sourceModel),
    replacementId: productId,
    matchNotes,
  };
}

function createCatalog(entries, { hasStock = undefined, ...records } = {}) {
  return matching.createMemoryCompressorCatalog(
    matching.packSnapshot({
      entries,
      unindexedEntries: [],
      ratedModels: [],
      numbers: [],
      pairs: [],
      ...records,
    }),
    hasStock,
  );
}

export function lookUpReplacements(parameters, entries, { equipment = null, ...records } = {}) {
  return matching.lookUpReplacements(
    createCatalog(entries, records),
    crossRefQuerySchema.parse(parameters),
    equipment,
  );
}

export function listModels({ matches }) {
  return matches.map((match) => match.model);
}

export function listOptions({ questions }) {
  return Object.fromEntries(questions.map(({ field, options }) => [field, options]));
}

export function createEquipment(specs, components = []) {
  return { partNo: 'UNIT-1', description: 'Outdoor unit', specs, components };
}

export function createNearbyStore(id, distanceMiles, { isOpen = true, curbsideEnabled = true } = {}) {
  const hours = isOpen ? [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '24:00' })) : [];
  return { id, name: id, distanceMiles, hours, timeZone: 'America/Chicago', curbsideEnabled };
}

export function createInventory(...storeIds) {
  return storeIds.map((storeId) => ({ storeId, onHand: 2, reserved: 0, updatedAt: null }));
}
