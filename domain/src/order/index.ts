export * from './arrival';
export * from './changes';
export * from './lineChecks';
export * from './queue';
export * from './states';
export * from './timeline';
export * from './totals';
export * from './transitions';
