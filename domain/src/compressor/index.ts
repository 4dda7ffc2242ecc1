export * from './decodedModel';
export * from './display';
export * from './matching';
export * from './parser';
