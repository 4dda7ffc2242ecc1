export * from './catalog';
export * from './compressor';
export * from './schemas';
export * from './store';
