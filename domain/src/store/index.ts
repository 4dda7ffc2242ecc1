export * from './distance';
export * from './hours';
export * from './stock';
