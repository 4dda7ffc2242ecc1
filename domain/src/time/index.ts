export * from './calendarDate';
export * from './wallClock';
