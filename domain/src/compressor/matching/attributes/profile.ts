import { maxBy } from 'es-toolkit';
import { normalizePartNumber } from '../../../catalog/partNumber';
import type { CompressorType, Modulation, Phase } from '../../../schemas';
import type { DecodedModel } from '../../decodedModel';
import { decodeExactModel } from '../../parser';
import { completeRatings, listDecodedRatings } from './buildRatings';
import { normalizeConnection } from './measurements';
import type { CatalogRating, Rating } from './ratings';
import { parseVoltages } from './voltage';

export interface MotorSupply {
  voltage: string;
  phase: Phase;
  frequencyHz: number | null;
}

/** The values that decide how much of the job changes. Null is unknown. */
export interface InstallationData {
  rla: number | null;
  lra: number | null;
  oil: string | null;
  runCapacitorMfd: number | null;
  runCapacitorVolts: number | null;
  suctionIn: number | null;
  dischargeIn: number | null;
  connection: string | null;
  heightIn: number | null;
  mountIn: string | null;
}

/** A compressor as imported. */
export interface CatalogCompressor extends InstallationData {
  brand: string;
  model: string;
  type: CompressorType | null;
  voltage: string | null;
  phase: Phase | null;
  frequenciesHz: number[] | null;
  stages: number | null;
  modulation: Modulation | null;
  ratings: CatalogRating[];
}

/** Everything known about a compressor: its catalog values, completed by what its model number says. */
export interface CompressorProfile extends InstallationData {
  brand: string;
  model: string;
  modelKey: string;
  frameKey: string;
  familyKey: string | null;
  /** Shared by semi-hermetics of one displacement. */
  bodyKey: string | null;
  /** The bill of material. */
  suffix: string | null;
  /** False when `model` leaves the voltage open, as a truncated or an Embraco model does. */
  hasElectricalCode: boolean;
  hasCatalogRatings: boolean;
  /** True for a plain part whose description alone says which compressor it is. */
  isFromDescription: boolean;
  type: CompressorType | null;
  isTandem: boolean;
  supplies: MotorSupply[];
  /** The one of the two that is confirmed, when `supplies` is empty or unconfirmed. */
  partialSupply?: Partial<Pick<CatalogCompressor, 'voltage' | 'phase'>>;
  isSupplyConfirmed: boolean;
  isRefrigerantConfirmed: boolean;
  ratings: Rating[];
  modulation: Modulation | null;
  startingTorque: DecodedModel['startingTorque'];
  heatPumpRated: boolean | null;
  usesRunCapacitor: boolean | null;
}

/** A catalog product that may be offered or ruled out. */
export interface CatalogEntry {
  productId: string;
  partNo: string;
  /** False for a discontinued product that no store has. */
  isOffered: boolean;
  /** True for a discontinued product that is offered although its stock is unknown. */
  mayBeSoldOut?: boolean;
  profile: CompressorProfile;
}

type CompressorData = Partial<CatalogCompressor> & { model: string };

const OIL_NAMES: Record<string, string> = { MO: 'mineral', MINERAL: 'mineral', ALKYLBENZENE: 'AB' };

function listCatalogSupplies({ voltage, phase, frequenciesHz }: Partial<CatalogCompressor>): MotorSupply[] {
  if (!voltage || !phase) return [];
  return parseVoltages(voltage).flatMap((supplyVoltage) =>
    (frequenciesHz?.length ? frequenciesHz : [null]).map((frequencyHz) => ({
      voltage: supplyVoltage,
      phase,
      frequencyHz,
    })),
  );
}

function resolveSupplies(
  data: CompressorData,
  decoded: DecodedModel | null,
): Pick<CompressorProfile, 'supplies' | 'partialSupply' | 'isSupplyConfirmed'> {
  const { supplies: decodedSupplies = [], unconfirmedFacts = [] } = decoded ?? {};
  const { voltage } = data;
  const phase = data.phase ?? decoded?.phase;
  const mainSupply = maxBy(decodedSupplies, (supply) => supply.frequencyHz);
  const catalogSupplies = listCatalogSupplies({
    voltage,
    phase,
    frequenciesHz: data.frequenciesHz ?? (mainSupply && [mainSupply.frequencyHz]),
  });
  const supplies = catalogSupplies.length > 0 ? catalogSupplies : decodedSupplies;
  const isSupplyConfirmed = unconfirmedFacts.every((fact) => fact === 'refrigerant' || Boolean(data[fact]));
  const confirmedPhase = unconfirmedFacts.includes('phase') ? data.phase : phase;
  const isPartial = (supplies.length === 0 || !isSupplyConfirmed) && (voltage || confirmedPhase);
  return {
    supplies,
    partialSupply: isPartial ? { voltage, phase: confirmedPhase } : undefined,
    isSupplyConfirmed,
  };
}

function resolveModulation(data: CompressorData, encodedModulation: Modulation | null): Modulation | null {
  if (data.modulation) return data.modulation;
  // A digital or vapor-injected model has one stage too, so its model number outranks `stages`.
  if (encodedModulation && encodedModulation !== 'single_stage') return encodedModulation;
  if (data.stages) return data.stages > 1 ? 'two_stage' : 'single_stage';
  return encodedModulation;
}

function resolveInstallationData(data: CompressorData, decoded: DecodedModel | null): InstallationData {
  const oil = (data.oil ?? decoded?.oil)?.toUpperCase().replace(/\s*OIL$/, '');
  return {
    rla: data.rla ?? null,
    lra: data.lra ?? null,
    oil: oil ? (OIL_NAMES[oil] ?? oil) : null,
    runCapacitorMfd: data.runCapacitorMfd ?? null,
    runCapacitorVolts: data.runCapacitorVolts ?? null,
    suctionIn: data.suctionIn ?? null,
    dischargeIn: data.dischargeIn ?? null,
    connection: data.connection
      ? (normalizeConnection(data.connection) ?? data.connection.toLowerCase())
      : null,
    heightIn: data.heightIn ?? null,
    mountIn: data.mountIn ?? null,
  };
}

export function buildCompressorProfile(
  data: CompressorData,
  decoded: DecodedModel | null = decodeExactModel(data.model),
): CompressorProfile {
  const brand = data.brand || decoded?.brand || '';
  const catalogRatings = completeRatings(data.ratings ?? [], decoded);
  const hasCatalogRatings = catalogRatings.length > 0;
  const supplyFacts = resolveSupplies(data, decoded);
  return {
    brand,
    model: data.model,
    modelKey: decoded?.modelKey ?? normalizePartNumber(data.model),
    // A model of an unknown family may still end in a three-character electrical code: CTH1027-CSV.
    frameKey:
      decoded?.frameKey ?? normalizePartNumber(data.model.replace(/^(\w{6,})-[A-Z]{2}\w(-\d+)?$/i, '$1')),
    familyKey: decoded?.familyKey ?? null,
    bodyKey: decoded?.bodyKey ?? null,
    suffix: decoded?.suffix ?? null,
    hasElectricalCode: decoded ? decoded.modelKey !== decoded.frameKey : !/embraco|aspera/i.test(brand),
    hasCatalogRatings,
    isFromDescription: false,
    isTandem: decoded?.isTandem ?? false,
    type: data.type ?? decoded?.type ?? null,
    ...supplyFacts,
    isRefrigerantConfirmed: hasCatalogRatings || !decoded?.unconfirmedFacts.includes('refrigerant'),
    ratings: hasCatalogRatings || !decoded ? catalogRatings : listDecodedRatings(decoded),
    modulation: resolveModulation(data, decoded?.modulation ?? null),
    startingTorque: decoded?.startingTorque ?? null,
    heatPumpRated: decoded?.heatPumpRated ?? null,
    usesRunCapacitor: supplyFacts.supplies[0]?.phase === 3 ? false : (decoded?.usesRunCapacitor ?? null),
    ...resolveInstallationData(data, decoded),
  };
}

/** Ignores the bill of material. A model without its electrical code equals each of its voltage variants. */
export function isSameModel(left: CompressorProfile, right: CompressorProfile): boolean {
  if (left.modelKey === right.modelKey) return left.modelKey !== '';
  return left.frameKey === right.frameKey && !(left.hasElectricalCode && right.hasElectricalCode);
}

/** True for two semi-hermetics of one displacement. */
export function isSameBody(left: CompressorProfile, right: CompressorProfile): boolean {
  return left.bodyKey !== null && left.bodyKey === right.bodyKey;
}

/** True when `truncated` may be the beginning of `candidate`: ZR22 begins ZR22K3, but not ZR225KC. */
export function completesModel(candidate: CompressorProfile, truncated: CompressorProfile): boolean {
  const prefix = truncated.frameKey;
  if (truncated.hasElectricalCode || prefix === '' || !candidate.frameKey.startsWith(prefix)) return false;
  return !/^\d\d/.test(candidate.frameKey.slice(prefix.length - 1));
}

/** True when the model numbers agree to the last character of the suffix. */
export function isIdenticalModel(left: CompressorProfile, right: CompressorProfile): boolean {
  return isSameModel(left, right) && left.suffix === right.suffix;
}

/** A single-phase piston motor starts through a relay and a start capacitor that suit its windings. */
export function needsStartComponents({ type, supplies }: CompressorProfile): boolean {
  return supplies[0]?.phase === 1 && (type === 'reciprocating' || type === 'semi_hermetic');
}
