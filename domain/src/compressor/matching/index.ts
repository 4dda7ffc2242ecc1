export { STANDARD_SUPPLIES } from './attributes/duty';
export {
  APPLICATION_LABELS,
  describeCompressor,
  MATCH_BASIS_LABELS,
  MATCH_GRADE_LABELS,
  NOT_ON_FILE_LABEL,
} from './labels';
export {
  formatBtuh,
  formatCapacityDifference,
  formatEvaporatingTemp,
  parseInches,
} from './attributes/measurements';
export { type CatalogCompressor, type CatalogEntry, type CompressorProfile } from './attributes/profile';
export { COMPRESSOR_APPLICATIONS, FREEZER_RATING_TEMPS_F } from './attributes/ratings';
export { addRetrofitRefrigerants, COMPRESSOR_REFRIGERANTS } from './attributes/refrigerantGroups';
export { parseVoltages } from './attributes/voltage';
export * from './availability';
export type { EquipmentModel } from './source/equipment';
export * from './shareText';
