export * from './common';
export * from './importKinds';
export * from './people';
