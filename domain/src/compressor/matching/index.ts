export { STANDARD_SUPPLIES } from './duty';
export {
  APPLICATION_LABELS,
  describeCompressor,
  MATCH_BASIS_LABELS,
  MATCH_GRADE_LABELS,
  NOT_ON_FILE_LABEL,
} from './labels';
export { formatBtuh, formatCapacityDifference, formatEvaporatingTemp, parseInches } from './measurements';
export { type CatalogCompressor, type CatalogEntry, type CompressorProfile } from './profile';
export { COMPRESSOR_APPLICATIONS, FREEZER_RATING_TEMPS_F } from './ratings';
export { addRetrofitRefrigerants, COMPRESSOR_REFRIGERANTS } from './refrigerantGroups';
export { parseVoltages } from './voltage';
export * from './availability';
export type { EquipmentModel } from './equipment';
export * from './shareText';
