import type { CrossRefQuery } from '../../../schemas';
import type { CompressorCatalog, ModelCandidate } from '../catalog/compressorCatalog';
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

export const SPECS_IDENTIFICATION: IdentifiedSource = {
  status: 'identified',
  source: createUndecodedSource('specs', ''),
  listedPairs: [],
  notices: [],
};

/** Finds the compressor that `model` names in `catalog`. */
export async function findSource(
  catalog: CompressorCatalog,
  { model, asTyped, refrigerant }: Pick<CrossRefQuery, 'model' | 'asTyped' | 'refrigerant'>,
): Promise<FoundSource> {
  if (!model) return { identification: SPECS_IDENTIFICATION, isRecognized: true, candidates: [] };
  const input = readModelInput(model, { isAsTyped: asTyped, refrigerant });
  const records = await catalog.findSourceRecords(input);
  const result = identifySource(input, records);
  if (result.status === 'identified') return { identification: result, isRecognized: true, candidates: [] };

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
