// `@coilside/domain/nameplate`: from recognized text to a plate's fields. The app loads it only with the photo screens.
export * from './extractNameplate';
export type { CatalogModel } from './modelCandidates';
export * from './quad';
export * from './readLineValues';
export type * from './recognizedText';
