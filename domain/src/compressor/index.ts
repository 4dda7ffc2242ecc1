export * from './decodedModel';
export * from './display';
export * from './formatBtuh';
export * from './matching';
export * from './parser';
