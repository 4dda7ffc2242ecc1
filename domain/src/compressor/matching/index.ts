export { STANDARD_SUPPLIES } from './attributes/duty';
export {
  APPLICATION_LABELS,
  describeCompressor,
  FACT_ORIGIN_LABELS,
  MATCH_BASIS_LABELS,
  MATCH_GRADE_LABELS,
  NOT_ON_FILE_LABEL,
} from './labels';
export {
  formatCapacityDifference,
  formatEvaporatingTemp,
  formatMeasurements,
  formatTubeSize,
  parseInches,
} from './attributes/measurements';
export { type CatalogCompressor, type CatalogEntry, type CompressorProfile } from './attributes/profile';
export { COMPRESSOR_APPLICATIONS, FREEZER_RATING_TEMPS_F } from './attributes/ratings';
export {
  addRetrofitRefrigerants,
  COMPRESSOR_REFRIGERANTS,
  getFlammabilityClass,
} from './attributes/refrigerantGroups';
export { parseVoltages } from './attributes/voltage';
export * from './availability';
export { CAPACITY_LIMIT_PERCENT } from './fit/capacity';
export { MODULATION_CHOICES } from './questions/choices';
export type { EquipmentModel } from './source/equipment';
export * from './shareText';
