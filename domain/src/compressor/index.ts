export * from './decodedModel';
export * from './kit';
export * from './matching';
export * from './parser';
