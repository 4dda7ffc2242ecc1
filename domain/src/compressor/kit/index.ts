export * from './selection';
export type { KitPart } from './slotPlan';
