import { uniq } from 'es-toolkit';
import type { Phase } from '../../schemas';
import type { DecodedModel } from '../decodedModel';
import { getOnlyItem } from '../matching/getOnlyItem';
import type { ModelField } from '../nomenclature/modelFormat';
import { buildModel } from './buildModel';
import { listPath, type FieldValue, type Match } from './search';

function listCommonValues(field: ModelField): FieldValue[] {
  return (field.commonCodes ?? []).flatMap((text) => {
    const code = field.decodeText(text);
    return code ? { field, text, code } : [];
  });
}

/** Returns the common models that add the one missing required field to `match`, starting with `typedText`. */
export function listCompletions(match: Match, typedText: string): DecodedModel[] {
  const { format, remainingFields } = match.position;
  const [missingField, ...otherMissingFields] = remainingFields.filter(
    ({ presence }) => presence === 'required',
  );
  if (!missingField || otherMissingFields.length > 0) return [];
  const usualValues = remainingFields
    .filter(({ presence }) => presence === 'usual')
    .flatMap((field) => listCommonValues(field).slice(0, 1));
  return listCommonValues(missingField)
    .filter(({ text }) => text.startsWith(typedText))
    .map((value) => buildModel(format, [...listPath(match), ...usualValues, value]));
}

/** Returns the phase that all of `models` have, or null. */
export function findSharedPhase(models: DecodedModel[]): Phase | null {
  return getOnlyItem(uniq(models.map((model) => model.phase)));
}
