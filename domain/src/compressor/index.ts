export * from './decodedModel';
