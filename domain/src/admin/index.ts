export * from './common';
export * from './files';
export * from './importKinds';
export * from './imports';
export * from './importText';
export * from './people';
export * from './settings';
