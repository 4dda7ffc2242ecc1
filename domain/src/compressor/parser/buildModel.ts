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
  const facts: ModelFacts = { modulation: 'single_stage' };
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
  const family = values[0]?.text ?? '';
  const bodyValues = values.slice(0, format.bodyFieldCount ?? 0);
  return {
    brand: format.brand,
    model,
    frameKey: keys.frame,
    modelKey: keys.frame + keys.electrical,
    suffix: keys.suffix || null,
    family,
    familyKey: `${format.brand} ${facts.familyGroup ?? family}`,
    bodyKey: bodyValues.map(({ text }) => text).join('') || null,
    type: facts.type ?? format.type,
    isTandem: facts.isTandem ?? false,
    isPartial: values.some(({ code }) => code.isUnlisted),
    refrigerants: [...(facts.refrigerants ?? [])],
    applications: [...(facts.applications ?? [])],
    supplies: [...(facts.supplies ?? [])],
    phase: facts.supplies?.[0]?.phase ?? facts.phase ?? null,
    nominalRating: buildNominalRating(facts),
    ratingPoint: facts.ratingPoint ?? null,
    modulation: facts.modulation ?? null,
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
