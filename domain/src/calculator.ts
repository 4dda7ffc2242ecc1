// `@coilside/domain/calculator`: the functions that need the saturation table. Metro bundles all of an entry
// point, so exporting them from index.ts would add the table to the web app's first download.
export * from './refrigerant/calculation';
export * from './refrigerant/saturation';
export * from './refrigerant/saturationPlot';
