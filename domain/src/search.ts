// `@coilside/domain/search`: how the server reads the text of a product or a query.
export * from './catalog/ratings';
export { getQuantityName, getUnit, isUnitWord, listTermParts } from './catalog/terms/measurements';
export * from './catalog/terms/partNumbers';
export * from './catalog/terms/tokenize';
