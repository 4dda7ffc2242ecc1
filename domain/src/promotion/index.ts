export * from './offers';
export * from './visibility';
