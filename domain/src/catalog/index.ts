export * from './access';
export * from './calendarDate';
export * from './components';
export * from './compressorSpecs';
export * from './gtin';
export * from './money';
export * from './partNumber';
export * from './scannedCode';
