export { type CapacitorRatings, DEFAULT_CAPACITOR_VOLTS } from './capacitor';
export { getNominalCoilVolts } from './contactor';
export type { RatingFit } from './fit';
export * from './partRatings';
