import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { CatalogEntry, CompressorProfile } from '../attributes/profile';
import type { ListedPair, ProductNumber } from './compressorCatalog';

/**
 * Increase this when the decoder or `CompressorProfile` changes. `migrate` then rebuilds the server's index, and an
 * app of another version ignores the snapshot, whose keys its own decoder might not produce.
 */
export const COMPRESSOR_INDEX_VERSION = 3;

/** A whole compressor catalog. It has no stock, so `isOffered` is false for every discontinued product. */
export interface CatalogRecords {
  entries: CatalogEntry[];
  /** The replacements of `pairs` that are not known as compressors. */
  unindexedEntries: CatalogEntry[];
  ratedModels: CompressorProfile[];
  numbers: ProductNumber[];
  /** `sourceKey` is the key by which a lookup finds the pair. A supersession chain is in its own order. */
  pairs: (ListedPair & { sourceKey: string })[];
}

/** Rows by column: the distinct values of each, and for each row the index of its value. Undefined has index -1. */
interface PackedRows {
  rowCount: number;
  columns: { field: string; values: unknown[]; indexes: number[] }[];
}

// Validating every value would block a phone's screen, so only `formatVersion` is checked.
const packedRowsSchema = z.looseObject({ rowCount: z.int() }) as unknown as z.ZodType<PackedRows>;

export const compressorSnapshotSchema = z
  .object({
    formatVersion: z.int().min(COMPRESSOR_INDEX_VERSION).max(COMPRESSOR_INDEX_VERSION),
    /** A hash of the content. In double quotes, it is the ETag. */
    version: z.string(),
    entries: packedRowsSchema,
    unindexedEntries: packedRowsSchema,
    ratedModels: packedRowsSchema,
    numbers: packedRowsSchema,
    pairs: packedRowsSchema,
  })
  .meta({ id: 'CompressorSnapshot' });
export type CompressorSnapshot = z.infer<typeof compressorSnapshotSchema>;

type FlatEntry = Omit<CatalogEntry, 'profile'> & CompressorProfile;

function packRows(rows: readonly object[]): PackedRows {
  const columns = uniq(rows.flatMap(Object.keys))
    .sort()
    .map((field) => {
      const values: unknown[] = [];
      const indexByJson = new Map<string | undefined, number>([[undefined, -1]]);
      const indexes = rows.map((row) => {
        const value = (row as Record<string, unknown>)[field];
        const json = JSON.stringify(value);
        const index = indexByJson.get(json) ?? values.push(value) - 1;
        indexByJson.set(json, index);
        return index;
      });
      return { field, values, indexes };
    });
  return { rowCount: rows.length, columns };
}

function unpackRows<Row>({ rowCount, columns }: PackedRows): Row[] {
  // Copies of one object share its layout, which makes them several times faster to fill and to read.
  const blankRow = { ...Object.fromEntries<unknown>(columns.map(({ field }) => [field, undefined])) };
  return Array.from({ length: rowCount }, (_value, rowIndex) => {
    const row = { ...blankRow };
    for (const { field, values, indexes } of columns) row[field] = values[indexes[rowIndex] ?? -1];
    return row as Row;
  });
}

function packEntries(entries: readonly CatalogEntry[]): PackedRows {
  return packRows(
    entries.map(({ productId, partNo, isOffered, profile }): FlatEntry => ({
      productId,
      partNo,
      isOffered,
      ...profile,
    })),
  );
}

function unpackEntries(rows: PackedRows): CatalogEntry[] {
  return unpackRows<FlatEntry>(rows).map((row) => ({
    productId: row.productId,
    partNo: row.partNo,
    isOffered: row.isOffered,
    profile: row,
  }));
}

export function packSnapshot(records: CatalogRecords): Omit<CompressorSnapshot, 'version'> {
  return {
    formatVersion: COMPRESSOR_INDEX_VERSION,
    entries: packEntries(records.entries),
    unindexedEntries: packEntries(records.unindexedEntries),
    ratedModels: packRows(records.ratedModels),
    numbers: packRows(records.numbers),
    pairs: packRows(records.pairs),
  };
}

export function unpackSnapshot(snapshot: Omit<CompressorSnapshot, 'version'>): CatalogRecords {
  return {
    entries: unpackEntries(snapshot.entries),
    unindexedEntries: unpackEntries(snapshot.unindexedEntries),
    ratedModels: unpackRows(snapshot.ratedModels),
    numbers: unpackRows(snapshot.numbers),
    pairs: unpackRows(snapshot.pairs),
  };
}
