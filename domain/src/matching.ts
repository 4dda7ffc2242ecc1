// `@coilside/domain/matching`: the cross-reference and kit rules that only the server runs. Metro bundles all
// of an entry point, so exporting them from index.ts would add them to the app.
export * from './compressor/kit/planKit';
export * from './compressor/matching/crossReference';
export * from './compressor/matching/identification';
export * from './compressor/matching/importChecks';
export * from './compressor/matching/nearMiss';
export * from './compressor/matching/plainParts';
export { buildCompressorProfile } from './compressor/matching/profile';
export { type CapacityBox, getLookAlikeKey, listCapacityBoxes } from './compressor/matching/searchKeys';
export { listSearchBoxes, planSearch } from './compressor/matching/searchPlan';
