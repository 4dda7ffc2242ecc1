export * from './coverage';
export * from './serial';
