export { COMPRESSOR_BRAND_NAMES, COMPRESSOR_BRAND_WORDS } from '../nomenclature';
export { decodeExactModel } from './decodeExactModel';
export { describePartialModel } from './describePartialModel';
export { BTUH_PER_TON, formatModelSummary, formatPowerSupply } from './formatModel';
export { listParsedModels, parseCompressorModel, prepareModelParser } from './parseCompressorModel';
