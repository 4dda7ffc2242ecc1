// `@coilside/domain/refrigerant`: the functions that need the saturation table. Metro bundles all of an entry
// point, so exporting them from the main entry point would add the table to the web app's first download.
export * from './calculation';
export * from './chargeTarget';
export * from './saturation';
export * from './saturationPlot';
