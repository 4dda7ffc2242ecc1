export * from './calculation';
export * from './reading';
export * from './refrigerantName';
export * from './refrigerants';
export * from './saturation';
export * from './saturationPlot';
export * from './units';
