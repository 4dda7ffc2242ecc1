import { parseBoolean } from '../parsers/keywords';
import { parseCents } from '../parsers/numbers';
import { createTextParser } from '../parsers/text';
import { createReferenceParser } from '../staging/references';
import type { Column } from '../types';

/** An optional yes or no, where an empty cell is no. */
export const FLAG_COLUMN: Column = {
  type: 'boolean',
  parse: parseBoolean,
  optional: true,
  emptyValue: false,
};

/** Withdraws a stored row, or restores it. An empty cell does neither. */
export const WITHDRAWN_COLUMN: Column = {
  type: 'boolean',
  parse: parseBoolean,
  optional: true,
  defaultSql: 'false',
};

export const DATA_SOURCE_COLUMN: Column = { ...createTextColumn(1000), optional: true };

export const STORE_COLUMN: Column = {
  field: 'store_id',
  type: 'bigint',
  parse: createReferenceParser('stores'),
  displaySql: '(SELECT code FROM stores WHERE id = store_id)',
};

export function createTextColumn(maxLength: number): Column {
  return { type: 'text', parse: createTextParser(maxLength) };
}

export function createProductColumn(field: string): Column {
  return { field, type: 'bigint', parse: createReferenceParser('products') };
}

export function createMoneyColumn(field: string): Column {
  return { field, type: 'integer', parse: parseCents, displaySql: `round(${field} / 100.0, 2)` };
}
