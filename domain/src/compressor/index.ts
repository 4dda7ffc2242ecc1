export * from './decodedModel';
export * from './matching';
export * from './parser';
