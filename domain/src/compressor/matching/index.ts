export { checkCompatibility } from './compatibility';
export { STANDARD_SUPPLIES } from './duty';
export * from './identification';
export * from './importChecks';
export {
  APPLICATION_LABELS,
  describeCompressor,
  MATCH_BASIS_LABELS,
  MATCH_GRADE_LABELS,
  NOT_ON_FILE_LABEL,
  PHASE_LABELS,
} from './labels';
export { formatBtuh, formatCapacityDifference, formatEvaporatingTemp, parseInches } from './measurements';
export * from './nearMiss';
export * from './plainParts';
export {
  buildCompressorProfile,
  type CatalogCompressor,
  type CatalogEntry,
  type CompressorProfile,
} from './profile';
export { COMPRESSOR_APPLICATIONS, FREEZER_RATING_TEMPS_F } from './ratings';
export { addRetrofitRefrigerants, COMPRESSOR_REFRIGERANTS } from './refrigerantGroups';
export { type CapacityBox, getLookAlikeKey, listCapacityBoxes } from './searchKeys';
export { parseVoltages } from './voltage';
export * from './availability';
export * from './crossReference';
export type { EquipmentModel, SpecifiedPart } from './equipment';
export { listSearchBoxes, planSearch, type SearchPlan } from './searchPlan';
export * from './shareText';
