export * from './modelDifference';
export * from './sourceSummary';
