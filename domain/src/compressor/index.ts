export * from './decodedModel';
export * from './parser';
