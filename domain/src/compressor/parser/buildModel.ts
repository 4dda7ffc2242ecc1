import { uniq } from 'es-toolkit';
import type { DecodedModel, NominalRating } from '../decodedModel';
import { UNCONFIRMED_REFRIGERANT } from '../nomenclature/fields';
import type { ModelFacts, ModelField, ModelFormat } from '../nomenclature/modelFormat';
import { listPath, type FieldValue, type Match } from './search';

function buildNominalRating({
  capacityBtuh,
  ratingPoint,
  refrigerants,
  applications,
}: ModelFacts): NominalRating | null {
  const refrigerant = refrigerants?.[0];
  const application = applications?.[0];
  return capacityBtuh && ratingPoint && refrigerant && application
    ? { capacityBtuh, refrigerant, application, ...ratingPoint }
    : null;
}

function listAlternateRatings(
  { refrigerants, alternateDuties = [] }: ModelFacts,
  nominalRating: NominalRating | null,
): NominalRating[] {
  if (!nominalRating) return [];
  const { capacityBtuh, refrigerant, application } = nominalRating;
  return alternateDuties
    .filter((duty) => refrigerants?.includes(duty.refrigerant))
    .filter((duty) => duty.refrigerant !== refrigerant || duty.application !== application)
    .map(({ capacityFactor, ...duty }) => ({
      ...duty,
      capacityBtuh: Math.round(capacityBtuh * capacityFactor),
    }));
}

/** Returns what the absence of `omittedFields` states. A truncated frame, such as `ZB45`, states nothing by it. */
function listOmittedFacts(omittedFields: ModelField[], hasElectricalCode: boolean): ModelFacts[] {
  if (omittedFields.some(({ role, presence }) => role === 'frame' && presence === 'required')) return [];
  const facts = omittedFields.flatMap(({ omittedFacts }) => omittedFacts ?? []);
  // `ZB45KC` may also be `ZB45KCE-TFD` cut short, so its refrigerant is asked for.
  return facts.length > 0 && !hasElectricalCode ? [...facts, UNCONFIRMED_REFRIGERANT] : facts;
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
  const omittedFields = format.fields.filter((field) => !values.some((value) => value.field === field));
  if (keys.electrical) keys.frame += omittedFields.map(({ impliedKeyText = '' }) => impliedKeyText).join('');
  const omittedFacts = listOmittedFacts(omittedFields, keys.electrical !== '');
  Object.assign(facts, ...omittedFacts);
  const nominalRating = buildNominalRating(facts);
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
    nominalRating,
    alternateRatings: listAlternateRatings(facts, nominalRating),
    ratingPoint: facts.ratingPoint ?? null,
    modulation: facts.modulation ?? null,
    startingTorque: facts.startingTorque ?? null,
    heatPumpRated: facts.heatPumpRated ?? null,
    usesRunCapacitor: facts.usesRunCapacitor ?? null,
    oil: facts.oil ?? null,
    unconfirmedFacts: uniq(
      [...values.map(({ code }) => code), ...omittedFacts].flatMap((code) => code.unconfirmedFacts ?? []),
    ),
    segments: values.map(({ text, code }) => ({ text: code.spelling ?? text, meaning: code.meaning })),
  };
}

export function decodeMatch(match: Match): DecodedModel {
  return buildModel(match.position.format, listPath(match));
}
