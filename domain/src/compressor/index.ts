export * from './decodedModel';
export * from './display';
export * from './kit';
export * from './matching';
export * from './parser';
