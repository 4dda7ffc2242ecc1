import { compact, mapValues, uniq } from 'es-toolkit';
import { type CrossRefField, type CrossRefQuery, type FactOrigin, phaseSchema } from '../../../schemas';
import { agreesWithSupply, preferFrequency } from '../attributes/duty';
import type { CompressorProfile } from '../attributes/profile';
import {
  addRetrofitRefrigerants,
  COMPRESSOR_REFRIGERANTS,
  isCfc,
  sortRefrigerants,
} from '../attributes/refrigerantGroups';
import type { ListedPair } from '../catalog/compressorCatalog';
import { formatVoltagePhase } from '../labels';
import { type EquipmentSpecs, readEquipmentFacts } from '../source/equipment';
import type { IdentifiedSource } from '../source/identification';
import { buildOriginalProfile } from '../source/originalProfile';
import { type CrossRefSource, removeRatings, removeSupply } from '../source/source';
import { readStatedFacts } from '../source/statedFacts';
import { type Conflict, resolveStatements } from './statements';
import { listSupplyOptions, type SupplyOption } from './supplyOptions';

/** The readings of the input that the plate, the equipment model and the user's answers leave open. */
export interface SearchPlan {
  source: CrossRefSource;
  listedPairs: ListedPair[];
  equipment: EquipmentSpecs | null;
  /** The query, completed by the text beside the model number and by the equipment model. */
  answers: CrossRefQuery;
  /** Where each of `answers` comes from. */
  origins: Partial<Record<CrossRefField, FactOrigin>>;
  conflicts: Conflict[];
  supplyOptions: SupplyOption[];
  /** The refrigerants that the model runs on. */
  ownRefrigerants: string[];
  /** The refrigerants that may be in the system. */
  refrigerants: string[];
  isRefrigerantConfirmed: boolean;
  notices: string[];
}

/**
 * Narrows `ownRefrigerants` to the one that the catalog sells the model for, if the others are only its retrofits.
 * A ZR32K5E that is sold for R-22 then gets results for R-22 without a question, and the user can change to R-407C.
 */
function listLikelyRefrigerants({ frameEntries }: CrossRefSource, ownRefrigerants: string[]): string[] {
  const soldRefrigerants = uniq(
    frameEntries
      .flatMap(({ profile }) => (profile.hasCatalogRatings ? profile.ratings : []))
      .map((rating) => rating.refrigerant),
  );
  const retrofits = soldRefrigerants.length === 1 ? addRetrofitRefrigerants(soldRefrigerants) : [];
  return ownRefrigerants.every((name) => retrofits.includes(name)) ? soldRefrigerants : ownRefrigerants;
}

/**
 * Lists the choices for the system's refrigerant. `statedRefrigerants` are those of the text and the equipment model.
 * If one is a CFC, it and its retrofits come first: R-12, R-134a and so on.
 */
function listSystemRefrigerants(modelRefrigerants: string[], statedRefrigerants: string[]): string[] {
  return uniq([
    ...addRetrofitRefrigerants(statedRefrigerants.filter(isCfc)),
    ...modelRefrigerants,
    ...statedRefrigerants,
  ]);
}

function describeSupplyContradiction(original: CompressorProfile, answers: CrossRefQuery): string | null {
  const supplies = preferFrequency(original.supplies);
  return supplies.length === 0 || supplies.some((supply) => agreesWithSupply(supply, answers))
    ? null
    : `${original.model} reads as ${formatVoltagePhase(supplies)}. These results use another supply, so check the plate.`;
}

export function planSearch(
  identification: IdentifiedSource,
  query: CrossRefQuery,
  equipment: EquipmentSpecs | null,
): SearchPlan {
  const { source, listedPairs, notices } = identification;
  const replan = (newSource: CrossRefSource, notice?: string): SearchPlan =>
    planSearch(
      { ...identification, source: newSource, notices: compact([...notices, notice]) },
      query,
      equipment,
    );
  if (source.kind === 'listed' && query.capacityBtuh) return replan({ ...source, kind: 'unknown' });

  const original = buildOriginalProfile(source);
  const equipmentFacts = readEquipmentFacts(equipment);
  const statedFacts = readStatedFacts(query.model ?? '');
  const resolutions = resolveStatements(query, statedFacts, original, equipmentFacts);
  const { voltage, phase, refrigerant } = resolutions;
  if (voltage.overridesModel || phase.overridesModel)
    return replan(
      removeSupply(source),
      `These results use the supply that you confirmed, not that of ${original.model}.`,
    );
  if (refrigerant.overridesModel)
    return replan(
      removeRatings(source),
      `These results use the refrigerant that you confirmed, not that of ${original.model}.`,
    );

  const suitsEquipment =
    original.ratings.length === 0 ||
    original.ratings.some((rating) => rating.application === equipmentFacts.application);
  const answers: CrossRefQuery = {
    ...query,
    voltage: voltage.settled?.value,
    phase: phase.settled && phaseSchema.parse(Number(phase.settled.value)),
    refrigerant: refrigerant.settled?.value,
    application: query.application ?? ((suitsEquipment && equipmentFacts.application) || undefined),
    heatPump: query.heatPump ?? equipmentFacts.isHeatPump ?? undefined,
  };
  const supplyOptions = listSupplyOptions(source, original, answers);
  const ownRefrigerants = sortRefrigerants(
    supplyOptions.flatMap((option) => option.original.ratings).map((rating) => rating.refrigerant),
  );
  const isRefrigerantConfirmed = original.isRefrigerantConfirmed && ownRefrigerants.length > 0;
  const modelRefrigerants = [
    ...(isRefrigerantConfirmed ? listLikelyRefrigerants(source, ownRefrigerants) : ownRefrigerants),
    ...addRetrofitRefrigerants(ownRefrigerants.filter(isCfc)),
    ...(isRefrigerantConfirmed ? [] : COMPRESSOR_REFRIGERANTS),
  ];
  return {
    source,
    listedPairs,
    equipment,
    answers,
    origins: {
      ...mapValues(resolutions, (resolution) => resolution.settled?.origin),
      application: answers.application && (query.application ? 'answer' : 'equipment'),
      heatPump: query.heatPump === undefined ? 'equipment' : 'answer',
    },
    conflicts: compact([voltage.conflict, phase.conflict, refrigerant.conflict]),
    supplyOptions,
    ownRefrigerants,
    refrigerants: answers.refrigerant
      ? [answers.refrigerant]
      : listSystemRefrigerants(
          modelRefrigerants,
          compact([...statedFacts.refrigerants, equipmentFacts.refrigerant]),
        ),
    isRefrigerantConfirmed,
    notices: compact([...notices, describeSupplyContradiction(original, answers)]),
  };
}
