export * from './businessDays';
export * from './distance';
export * from './hours';
export * from './mapExtent';
export * from './phone';
export * from './pickupStore';
export * from './stock';
