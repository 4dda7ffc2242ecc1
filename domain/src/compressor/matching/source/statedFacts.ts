import { compact, uniq } from 'es-toolkit';
import { normalizeRefrigerantName } from '../../../refrigerant/refrigerantName';
import type { CrossRefQuery, Phase } from '../../../schemas';
import { agreesWithSupply } from '../attributes/duty';
import { getOnlyItem } from '../getOnlyItem';
import type { MotorSupply } from '../attributes/profile';
import { addRetrofitRefrigerants, COMPRESSOR_REFRIGERANTS } from '../attributes/refrigerantGroups';
import { parseVoltages } from '../attributes/voltage';

const KNOWN_REFRIGERANTS = addRetrofitRefrigerants(COMPRESSOR_REFRIGERANTS);
/** `460V`, or the first part of `208/230-1-60`. */
const VOLTAGE_PATTERN = /\b\d{3}([-/]\d{3})*(\s?V(AC|olts?)?\b|(?=[-/][13][-/][56]0\b))/gi;
/** `3 PH`, `three-phase`, or the middle of `460/3/60`. */
const PHASE_PATTERN = /\b([13]|single|three)(?=[- ]?(PH(ASE)?\b|Ø))|\b[13](?=[-/][56]0\b)/gi;
const REFRIGERANT_WORD_PATTERN = /^R-?\d{2,3}[A-F]?$/i;

function listTypedVoltages(text: string): string[] {
  return (text.match(VOLTAGE_PATTERN) ?? []).flatMap(parseVoltages);
}

function listTypedPhases(text: string): Phase[] {
  return (text.match(PHASE_PATTERN) ?? []).map((word) => (/1|single/i.test(word) ? 1 : 3));
}

function findTypedRefrigerant(text: string): string | undefined {
  const words = text.split(/[^\w-]+/).filter((word) => REFRIGERANT_WORD_PATTERN.test(word));
  const name = getOnlyItem(uniq(compact(words.map(normalizeRefrigerantName))));
  return KNOWN_REFRIGERANTS.find((knownName) => knownName === name);
}

/**
 * Returns the user's answers, completed by what is typed beside the model: its only refrigerant, and a voltage or
 * phase that contradicts `plateSupplies`. A supply that the model lacks is always asked for, never read from the text.
 */
export function readStatedFacts(
  query: CrossRefQuery,
  plateSupplies: readonly MotorSupply[],
): Pick<CrossRefQuery, 'voltage' | 'phase' | 'refrigerant'> {
  // A single word is a model or part number, whatever its pieces resemble.
  const text = query.model && /[\s,]/.test(query.model) ? query.model : '';
  const contradictsPlate = (typedSupplies: Partial<MotorSupply>[]): boolean =>
    plateSupplies.length > 0 &&
    !plateSupplies.some((supply) =>
      typedSupplies.some((typedSupply) => agreesWithSupply(supply, typedSupply)),
    );
  const voltages = listTypedVoltages(text);
  const phases = listTypedPhases(text);
  const conflictingVoltage = contradictsPlate(voltages.map((voltage) => ({ voltage })))
    ? voltages[0]
    : undefined;
  const conflictingPhase = contradictsPlate(phases.map((phase) => ({ phase }))) ? phases[0] : undefined;
  return {
    // A dual voltage is no answer: the site has one of the two.
    voltage: query.voltage && !query.voltage.includes('/') ? query.voltage : conflictingVoltage,
    phase: query.phase ?? conflictingPhase,
    refrigerant: query.refrigerant ?? findTypedRefrigerant(text),
  };
}
