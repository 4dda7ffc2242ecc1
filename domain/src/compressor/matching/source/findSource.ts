import { sortBy, uniqBy } from 'es-toolkit';
import type { CrossRefQuery } from '../../../schemas';
import type { CompressorCatalog, ModelCandidate } from '../catalog/compressorCatalog';
import { getOnlyItem } from '../getOnlyItem';
import {
  createIdentification,
  type IdentifiedSource,
  identifySource,
  readModelInput,
} from './identification';
import { listNearMissKeys } from './nearMiss';
import { createUndecodedSource } from './source';
import { listNonRatingWords } from './statedFacts';

interface FoundSource {
  /** Unless `isRecognized`, a compressor of which only the typed text is known. */
  identification: IdentifiedSource;
  isRecognized: boolean;
  /** The models that an unrecognized text may mean; none with `asTyped`. */
  candidates: ModelCandidate[];
}

const SPECS_IDENTIFICATION: IdentifiedSource = {
  status: 'identified',
  source: createUndecodedSource('specs', ''),
  listedPairs: [],
  notices: [],
};

/** Where the list names one model for an otherwise unknown number, that model stands in for the old compressor. */
async function followListedPairs(
  catalog: CompressorCatalog,
  identification: IdentifiedSource,
): Promise<IdentifiedSource> {
  const { source, listedPairs } = identification;
  const listedIds = listedPairs.filter(({ kind }) => kind !== 'blocked').map((pair) => pair.replacementId);
  const entries = sortBy(await catalog.findEntries(listedIds), ['partNo']);
  const entry = getOnlyItem(
    uniqBy(entries, ({ profile }) => JSON.stringify([profile.modelKey, profile.supplies])),
  );
  if (!entry?.profile.ratings.length) return identification;
  const input = readModelInput(entry.partNo);
  const replacement = identifySource(input, await catalog.findSourceRecords(input));
  if (replacement.status !== 'identified' || replacement.source.kind !== 'model') return identification;
  const listedNumber = source.plate.model;
  return {
    status: 'identified',
    source: { ...replacement.source, listedNumber },
    listedPairs: [...listedPairs, ...replacement.listedPairs],
    notices: [
      `${listedNumber} has no data on file. These results are for its listed replacement, ${entry.profile.model}.`,
    ],
  };
}

/** Finds the compressor that `model` names in `catalog`. */
export async function findSource(
  catalog: CompressorCatalog,
  { model, asTyped, refrigerant, capacityBtuh }: CrossRefQuery,
): Promise<FoundSource> {
  if (!model) return { identification: SPECS_IDENTIFICATION, isRecognized: true, candidates: [] };
  const input = readModelInput(model, { isAsTyped: asTyped, refrigerant });
  const records = await catalog.findSourceRecords(input);
  const result = identifySource(input, records);
  if (result.status === 'identified') {
    const isListedOnly = result.source.kind === 'listed' && !capacityBtuh;
    return {
      identification: isListedOnly ? await followListedPairs(catalog, result) : result,
      isRecognized: true,
      candidates: [],
    };
  }

  const source = createUndecodedSource(
    'unknown',
    (listNonRatingWords(model).join(' ') || model).toUpperCase(),
  );
  const identification = createIdentification(source, input.key, records);
  if (asTyped) return { identification, isRecognized: false, candidates: [] };
  const candidates =
    result.status === 'ambiguous' ? result.candidates : await catalog.findNearMisses(listNearMissKeys(model));
  return { identification, isRecognized: false, candidates };
}
