export * from './refrigerantName';
