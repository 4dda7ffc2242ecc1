export * from './modelDifference';
export * from './partLabel';
export * from './sourceSummary';
