export * from './coverage';
export * from './serial';
export * from './unit';
