export * from './calculationKind';
export * from './reading';
export * from './refrigerantName';
export * from './refrigerants';
export * from './units';
