// `@coilside/domain/matching`: the cross-reference and kit rules that only the server runs. Metro bundles all
// of an entry point, so exporting them from index.ts would add them to the app.
export * from './compressor/kit/planKit';
export * from './compressor/matching/catalog/compressorCatalog';
export * from './compressor/matching/crossReference';
export * from './compressor/matching/lookUpReplacements';
export * from './compressor/matching/importChecks';
export * from './compressor/matching/source/identification';
export * from './compressor/matching/source/nearMiss';
export * from './compressor/matching/source/plainParts';
export { buildCompressorProfile } from './compressor/matching/attributes/profile';
export { type CapacityBox, getLookalikeKey, listCapacityBoxes } from './compressor/matching/searchKeys';
export { planSearch } from './compressor/matching/searchPlan';
