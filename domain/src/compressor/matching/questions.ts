import { compact, memoize, uniq, uniqBy } from 'es-toolkit';
import type { CompressorApplication, CrossRefQuestion } from '../../schemas';
import { assessCandidates, isOfferable } from './fit/assessment';
import { preferFrequency } from './attributes/duty';
import { getOnlyItem } from './getOnlyItem';
import { APPLICATION_LABELS, describeCompressor, formatVoltagePhase, PHASE_LABELS } from './labels';
import { formatBtuh } from './attributes/measurements';
import type { CatalogEntry, CompressorProfile } from './attributes/profile';
import { COMPRESSOR_APPLICATIONS } from './attributes/ratings';
import { createScenario, listApplications, type SearchPlan, type SupplyOption } from './searchPlan';
import { classifyVoltage } from './attributes/voltage';

type Field = CrossRefQuestion['field'];
type Choice = Partial<CrossRefQuestion['choices'][number]> & { value: string; label: string };

const QUESTION_TEXTS: Record<Field, Pick<CrossRefQuestion, 'prompt' | 'hint'>> = {
  model: {
    prompt: 'Which model is on the plate?',
    hint: 'One character can change the voltage, the refrigerant or the size. Check the plate before you pick.',
  },
  voltage: {
    prompt: 'Which voltage is it?',
    hint: "The wrong voltage ruins a compressor. Check the unit's data plate before you pick.",
  },
  phase: { prompt: 'Single-phase or three-phase?', hint: "The unit's data plate says 1 PH or 3 PH." },
  refrigerant: {
    prompt: 'Which refrigerant is in it now?',
    hint: 'Look for a retrofit tag as well as the data plate.',
  },
  application: {
    prompt: 'What does it cool?',
    hint: 'The size of a replacement depends on how cold it runs.',
  },
};

function createQuestion(field: Field, choices: readonly Choice[]): CrossRefQuestion {
  return {
    field,
    options: choices.map((choice) => choice.value),
    ...QUESTION_TEXTS[field],
    choices: choices.map(({ value, label, detail = null, answers }) => ({
      value,
      label,
      detail,
      answers,
    })),
  };
}

/** Asks which of `candidates` the plate shows, in terms of voltage when that is what tells them apart. */
export function createModelQuestion(candidates: readonly CompressorProfile[]): CrossRefQuestion {
  const profiles = uniqBy(candidates, (profile) => profile.model);
  const formatSupply = (profile: CompressorProfile): string | null =>
    formatVoltagePhase(preferFrequency(profile.supplies));
  const isVoltageChoice =
    profiles.length > 1 &&
    uniqBy(profiles, (profile) => profile.frameKey).length === 1 &&
    uniq(compact(profiles.map(formatSupply))).length === profiles.length;
  const choices = profiles.map((profile) => {
    const refrigerants = uniq(profile.ratings.map((rating) => rating.refrigerant));
    const capacities = compact(profile.ratings.map((rating) => rating.capacityBtuh));
    const details = [
      describeCompressor(profile),
      refrigerants.length <= 2 && refrigerants.join(' or '),
      !isVoltageChoice && capacities.length === 1 && capacities.map(formatBtuh).join(),
      !isVoltageChoice && profile.hasElectricalCode && formatSupply(profile),
    ];
    const label = (isVoltageChoice && formatSupply(profile)) || profile.model;
    const supply = isVoltageChoice ? getOnlyItem(preferFrequency(profile.supplies)) : null;
    const answers = supply ? { voltage: supply.voltage, phase: String(supply.phase) } : undefined;
    return { value: profile.model, label, detail: compact(details).join(' · '), answers };
  });
  return { ...createQuestion('model', choices), ...(isVoltageChoice && QUESTION_TEXTS.voltage) };
}

function listSupplyQuestions(supplies: readonly SupplyOption['supply'][]): CrossRefQuestion[] {
  const voltages = uniq(compact(supplies.map((supply) => supply.voltage))).sort();
  const phases = uniq(compact(supplies.map((supply) => supply.phase))).sort();
  return [
    createQuestion(
      'voltage',
      voltages.map((value) => ({ value, label: `${value} V` })),
    ),
    createQuestion(
      'phase',
      phases.map((phase) => ({ value: String(phase), label: PHASE_LABELS[phase] })),
    ),
  ].filter((question) => question.options.length > 1);
}

function createRefrigerantQuestion(refrigerants: readonly string[]): CrossRefQuestion {
  return createQuestion(
    'refrigerant',
    refrigerants.map((value) => ({ value, label: value })),
  );
}

function createApplicationQuestion(applications: readonly CompressorApplication[]): CrossRefQuestion {
  const values = COMPRESSOR_APPLICATIONS.filter((application) => applications.includes(application));
  return createQuestion(
    'application',
    values.map((value) => ({ value, ...APPLICATION_LABELS[value] })),
  );
}

/** Nothing is known about a source that only a list names, so only what tells its `replacements` apart is asked. */
export function listReplacementQuestions(
  { answers }: SearchPlan,
  replacements: readonly CompressorProfile[],
): CrossRefQuestion[] {
  const listSupplies = (profile: CompressorProfile): CompressorProfile['supplies'] =>
    preferFrequency(profile.supplies);
  const listRefrigerants = (profile: CompressorProfile): string[] =>
    profile.ratings.map((rating) => rating.refrigerant);
  const isDisputed = (listValues: (profile: CompressorProfile) => unknown[]): boolean => {
    const valueLists = replacements.map(listValues).filter((values) => values.length > 0);
    return (
      valueLists.length > 1 &&
      !valueLists.flat().some((value) => valueLists.every((values) => values.includes(value)))
    );
  };
  const isSupplyDisputed = isDisputed((profile) =>
    listSupplies(profile).map(({ voltage, phase }) => `${classifyVoltage(voltage)}/${phase}`),
  );
  return compact([
    ...(isSupplyDisputed ? listSupplyQuestions(replacements.flatMap(listSupplies)) : []),
    isDisputed(listRefrigerants) && createRefrigerantQuestion(uniq(replacements.flatMap(listRefrigerants))),
  ]).filter(({ field }) => field === 'model' || answers[field] === undefined);
}

function hasDifferentResults<Item>(items: readonly Item[], getResult: (item: Item) => string): boolean {
  const [first, ...others] = items;
  const getMemoizedResult = memoize(getResult);
  return first !== undefined && others.some((item) => getResult(item) !== getMemoizedResult(first));
}

/**
 * Lists all that the user must answer. An open supply and an unconfirmed refrigerant are always asked; the rest only
 * when two of the answers, all else equal, give different matches.
 */
export function listQuestions(plan: SearchPlan, candidates: readonly CatalogEntry[]): CrossRefQuestion[] {
  const { supplyOptions, refrigerants } = plan;
  const summarizeMatches = (
    option: SupplyOption,
    refrigerant: string,
    application: CompressorApplication,
  ): string =>
    assessCandidates(createScenario(plan, option, refrigerant, application), candidates, plan.listedPairs)
      .filter(isOfferable)
      .map(({ entry, basis, capacity }) => `${entry.productId} ${basis === 'computed' && capacity?.method}`)
      .join();

  const asksRefrigerant =
    refrigerants.length > 1 &&
    (!plan.isRefrigerantConfirmed ||
      supplyOptions.some((option) =>
        hasDifferentResults(refrigerants, (refrigerant) =>
          uniq(
            listApplications(plan, option, refrigerant)
              .sort()
              .map((name) => summarizeMatches(option, refrigerant, name)),
          ).join('|'),
        ),
      ));
  const duties = supplyOptions.flatMap((option) =>
    refrigerants.map((refrigerant) => ({
      option,
      refrigerant,
      applications: listApplications(plan, option, refrigerant),
    })),
  );
  const asksApplication =
    !plan.answers.application &&
    (plan.source.kind === 'specs' ||
      duties.some(({ option, refrigerant, applications }) =>
        hasDifferentResults(applications, (application) =>
          summarizeMatches(option, refrigerant, application),
        ),
      ));
  return compact([
    ...listSupplyQuestions(supplyOptions.map((option) => option.supply)),
    asksRefrigerant && createRefrigerantQuestion(refrigerants),
    asksApplication && createApplicationQuestion(duties.flatMap((duty) => duty.applications)),
  ]);
}
