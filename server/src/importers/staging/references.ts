import { normalizePartNumber } from '@coilside/domain';
import { once, uniq } from 'es-toolkit';
import type pg from 'pg';
import { CellError, quoteValue } from '../errors';
import { parseCode } from '../parsers/text';
import type { CellParser, ReferenceResolver, ReferenceTable } from '../types';

const REFERENCE_TABLES: Record<ReferenceTable, { codeField: string; noun: string }> = {
  products: { codeField: 'part_no', noun: 'product' },
  stores: { codeField: 'code', noun: 'store' },
  accounts: { codeField: 'account_no', noun: 'account' },
};

/** A well-formed code that names no single stored row. `candidates` are the rows that it may mean. */
export class UnmatchedCodeError<Candidate> extends CellError {
  constructor(
    message: string,
    readonly candidates: Candidate[],
  ) {
    super(message);
  }
}

/** Creates a function that returns the one of `listCodes()` that a code means: the same but for case, else but for punctuation. */
export function createCodeMatcher(listCodes: () => Iterable<string>, noun: string): (code: string) => string {
  const getIndexKey = (code: string): string => normalizePartNumber(code).replace(/^0+/, '');
  // The codes of one key are joined by line breaks: an array for each would take three times the memory.
  const getIndex = once(() => {
    const codesByKey = new Map<string, string>();
    for (const code of listCodes()) {
      const key = getIndexKey(code);
      codesByKey.set(key, codesByKey.has(key) ? `${codesByKey.get(key)}\n${code}` : code);
    }
    return codesByKey;
  });
  return (code) => {
    const similarCodes = getIndex().get(getIndexKey(code))?.split('\n') ?? [];
    const keyMatches = similarCodes.filter(
      (other) => normalizePartNumber(other) === normalizePartNumber(code),
    );
    if (keyMatches.includes(code)) return code;
    const caseMatches = keyMatches.filter((other) => other.toUpperCase() === code.toUpperCase());
    const [match, ...otherMatches] = caseMatches.length > 0 ? caseMatches : keyMatches;
    if (otherMatches.length > 0) {
      const message = `matches several ${noun}s: ${keyMatches.sort().map(quoteValue).join(', ')}`;
      throw new UnmatchedCodeError(message, keyMatches);
    }
    if (match !== undefined) return match;
    const [similarCode] = similarCodes;
    const hint = similarCode
      ? `; ${quoteValue(similarCode)} differs in leading zeros, which spreadsheets drop`
      : '';
    throw new UnmatchedCodeError(`is not a known ${noun}${hint}`, similarCodes);
  };
}

async function loadIdParser(client: pg.PoolClient, table: ReferenceTable): Promise<CellParser<number>> {
  const { codeField, noun } = REFERENCE_TABLES[table];
  // Two JSON arrays load several times faster than a result row for each code.
  const { rows } = await client.query<{ codes: string[] | null; ids: number[] }>(
    `SELECT json_agg(${codeField}) AS codes, json_agg(id) AS ids FROM ${table}`,
  );
  const idsByCode = new Map<string, number>();
  for (const { codes, ids } of rows) codes?.forEach((code, index) => idsByCode.set(code, Number(ids[index])));
  const matchCode = createCodeMatcher(() => idsByCode.keys(), noun);
  function matchId(code: string): number {
    try {
      return Number(idsByCode.get(matchCode(code)));
    } catch (error) {
      if (!(error instanceof UnmatchedCodeError)) throw error;
      // Products and accounts are added daily, but an unknown store code may be a wrong one for any store.
      if (table === 'stores' && error.candidates.length === 0) throw new CellError(error.message);
      throw new UnmatchedCodeError(
        error.message,
        error.candidates.map((candidate) => idsByCode.get(candidate)),
      );
    }
  }
  // A sorted file repeats a code on consecutive rows, and a comparison is cheaper than a lookup.
  let lastText: string | undefined;
  let lastId = 0;
  return (text, context, numericCell) => {
    if (text === lastText) return lastId;
    lastId = idsByCode.get(text) ?? matchId(parseCode(text, context, numericCell));
    lastText = text;
    return lastId;
  };
}

export async function loadReferences(
  client: pg.PoolClient,
  tables: ReferenceTable[],
): Promise<ReferenceResolver> {
  const idParsers = new Map<ReferenceTable, CellParser<number>>();
  for (const table of tables) idParsers.set(table, await loadIdParser(client, table));
  return (table, text, context, numericCell) => {
    const parseId = idParsers.get(table);
    if (!parseId) throw new Error(`Importer.references must include ${table}`);
    return parseId(text, context, numericCell);
  };
}

export function createReferenceParser(table: ReferenceTable): CellParser<number> {
  return (text, context, numericCell) => context.resolveReference(table, text, context, numericCell);
}

/** Creates a parser from codes that commas, semicolons, bars or line breaks separate to an SQL array of ids. */
export function createReferenceListParser(table: ReferenceTable): CellParser<string> {
  return (text, context, numericCell) => {
    const codes = text
      .split(/[,;|\n]/)
      .map((code) => code.trim())
      .filter(Boolean);
    if (codes.length === 0) throw new CellError(`must name a ${REFERENCE_TABLES[table].noun}`);
    const ids = codes.map((code) => {
      try {
        return context.resolveReference(table, code, context, numericCell);
      } catch (error) {
        if (!(error instanceof CellError) || codes.length === 1) throw error;
        throw new CellError(`${quoteValue(code)} ${error.message}`);
      }
    });
    return `{${uniq(ids)
      .sort((first, second) => first - second)
      .join(',')}}`;
  };
}
