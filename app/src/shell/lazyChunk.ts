// What the web app downloads after Home. It is one chunk, because Expo moves code that two chunks share into the
// first download.
export * as lookupRules from '@coilside/domain/lookup';
export * as screens from './screenTable';
