export * from './catalog';
export * from './compressor';
export * from './order';
export * from './promotion';
export * from './refrigerant';
export * from './schemas';
export * from './store';
export * from './warranty';
