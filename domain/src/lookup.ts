// `@coilside/domain/lookup`: the compressor decoder and the rules that need it. Metro bundles all of an entry point,
// so exporting them from index.ts would load them with the app's first screen.
export * from './catalog/classifyText';
export * from './catalog/compressorSpecs';
export * from './catalog/privateText';
export * from './catalog/scannedCode';
export * from './catalog/searchIntent';
export * from './compressor';
export * from './compressor/kit/partCategory';
export * from './compressor/kit/planKit';
export type { CapacityMap } from './compressor/matching/attributes/capacityMap';
export * from './compressor/matching/attributes/commonSizes';
export { buildCompressorProfile } from './compressor/matching/attributes/profile';
export type { CatalogRating } from './compressor/matching/attributes/ratings';
export * from './compressor/matching/catalog/compressorCatalog';
export * from './compressor/matching/catalog/memoryCatalog';
export { type CapacityBox, getLookalikeKey, listEntryBoxes } from './compressor/matching/catalog/searchKeys';
export {
  type CatalogRecords,
  COMPRESSOR_INDEX_VERSION,
  type CompressorSnapshot,
  compressorSnapshotSchema,
  packSnapshot,
} from './compressor/matching/catalog/snapshot';
export type { CrossRefResult } from './compressor/matching/crossReference';
export { GRADE_ORDER } from './compressor/matching/fit/ranking';
export * from './compressor/matching/gradeReplacement';
export * from './compressor/matching/importChecks';
export * from './compressor/matching/lookUpReplacements';
export * from './compressor/matching/paging';
export { findSource } from './compressor/matching/source/findSource';
export {
  type IdentifiedSource,
  identifySource,
  readModelInput,
} from './compressor/matching/source/identification';
export * from './compressor/matching/source/plainParts';
export * from './order/lookupText';
export * from './warranty/unit';
