import { uniq } from 'es-toolkit';
import type { DecodedModel } from '../decodedModel';
import type { ModelFacts, ModelFormat } from '../nomenclature/modelFormat';
import { listPath, type FieldValue, type Match } from './search';

function buildNominalRating({
  capacityBtuh,
  ratingPoint,
  refrigerants,
  applications,
}: ModelFacts): DecodedModel['nominalRating'] {
  const refrigerant = refrigerants?.[0];
  const application = applications?.[0];
  return capacityBtuh && ratingPoint && refrigerant && application
    ? { capacityBtuh, refrigerant, application, ...ratingPoint }
    : null;
}

/** Merges the facts of `values`, which are fields of `format` in order. */
export function buildModel(format: ModelFormat, values: FieldValue[]): DecodedModel {
  const facts: ModelFacts = {};
  const keys = { frame: '', electrical: '', suffix: '' };
  let model = '';
  for (const { field, text, code } of values) {
    Object.assign(facts, code);
    keys[field.role] += code.keyText ?? text;
    if (!field.isAnnotation) model += (field.hyphenAfter?.test(model) ? '-' : '') + (code.spelling ?? text);
  }
  if (keys.electrical) {
    const omittedFields = format.fields.filter((field) => !values.some((value) => value.field === field));
    keys.frame += omittedFields.map(({ impliedKeyText = '' }) => impliedKeyText).join('');
  }
  return {
    brand: format.brand,
    model,
    frameKey: keys.frame,
    modelKey: keys.frame + keys.electrical,
    suffix: keys.suffix || null,
    family: values[0]?.text ?? '',
    type: facts.type ?? format.type,
    refrigerants: [...(facts.refrigerants ?? [])],
    applications: [...(facts.applications ?? [])],
    supplies: [...(facts.supplies ?? [])],
    nominalRating: buildNominalRating(facts),
    ratingPoint: facts.ratingPoint ?? null,
    modulation: facts.modulation ?? 'single_stage',
    startingTorque: facts.startingTorque ?? null,
    heatPumpRated: facts.heatPumpRated ?? null,
    usesRunCapacitor: facts.usesRunCapacitor ?? null,
    oil: facts.oil ?? null,
    unconfirmedFacts: uniq(values.flatMap(({ code }) => code.unconfirmedFacts ?? [])),
    segments: values.map(({ text, code }) => ({ text: code.spelling ?? text, meaning: code.meaning })),
  };
}

export function decodeMatch(match: Match): DecodedModel {
  return buildModel(match.position.format, listPath(match));
}
