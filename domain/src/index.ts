export * from './catalog';
export * from './compressor';
export * from './order';
export * from './refrigerant';
export * from './schemas';
export * from './store';
