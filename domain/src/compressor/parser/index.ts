export { COMPRESSOR_BRAND_NAMES, COMPRESSOR_BRAND_WORDS } from '../nomenclature';
export { listElectricalVariants } from './completions';
export { decodeExactModel } from './decodeExactModel';
export { describePartialModel } from './describePartialModel';
export { BTUH_PER_TON, formatModelSummary, formatPowerSupply } from './formatModel';
export { parseCompressorModel } from './parseCompressorModel';
