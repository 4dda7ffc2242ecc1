export * from './access';
export * from './gtin';
export * from './money';
export * from './partNumber';
