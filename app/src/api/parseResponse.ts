import { cloneDeep, pull } from 'es-toolkit';
import type { z } from 'zod';

/**
 * What replaces an unknown value, by field name. Each entry applies only to an enum that has it, and is that
 * enum's weakest claim. Never add a match grade or an order state: none of their values is a safe guess.
 */
const FALLBACKS_BY_FIELD: Record<PropertyKey, string> = {
  accountStatus: 'none',
  kind: 'part',
  match: 'approximate',
  matchBasis: 'computed',
  role: 'tech',
  status: 'unknown',
  type: 'other',
  units: 'imperial',
};

/** Lists that stay correct without one of their items. An order's lines or a kit's parts do not. */
const INDEPENDENT_ITEM_LISTS: unknown[] = ['items', 'finished', 'history', 'matches'];

type ParsedResponse<Body> =
  /** A `partial` body lacks the list items that this version cannot show. */
  | { status: 'complete' | 'partial'; body: Body }
  /** `outdated`: an unknown value could be neither replaced nor omitted. `invalid`: any other mismatch. */
  | { status: 'outdated' | 'invalid'; error: z.ZodError };

type JsonObject = Record<PropertyKey, unknown>;

function getValueAt<Value>(body: unknown, path: PropertyKey[]): Value {
  return path.reduce((value, key) => (value as JsonObject)[key], body) as Value;
}

function isUnknownEnumValue(body: unknown, issue: z.core.$ZodIssue): boolean {
  const isEnum = issue.code === 'invalid_value' || (issue.code === 'invalid_union' && !!issue.discriminator);
  return isEnum && getValueAt(body, issue.path) != null;
}

/** Plans the change to `body` that removes the value of `issue`. Applying one shifts the indexes in other paths. */
function planRepair(body: unknown, issue: z.core.$ZodIssue): { apply(): void; omitsItem?: boolean } | null {
  const { path } = issue;
  const field = path.at(-1) ?? '';
  const fallback = FALLBACKS_BY_FIELD[field];
  if (fallback && issue.code === 'invalid_value' && issue.values.includes(fallback)) {
    const parent = getValueAt<JsonObject>(body, path.slice(0, -1));
    return { apply: () => (parent[field] = fallback) };
  }
  // A notification is still readable when this version has no screen for its target.
  if (path.at(-2) === 'target') {
    const notification = getValueAt<JsonObject>(body, path.slice(0, -2));
    return { apply: () => (notification.target = null) };
  }
  const listDepth = path.map((key) => INDEPENDENT_ITEM_LISTS.includes(key)).lastIndexOf(true) + 1;
  if (listDepth === 0) return null;
  const list = getValueAt<unknown[]>(body, path.slice(0, listDepth));
  const item = getValueAt(body, path.slice(0, listDepth + 1));
  return { apply: () => pull(list, [item]), omitsItem: true };
}

/** Parses a response from a server that may be newer than this app, and so may send enum values that it lacks. */
export function parseResponse<Body>(schema: z.ZodType<Body>, response: unknown): ParsedResponse<Body> {
  const { success, data, error } = schema.safeParse(response);
  if (success) return { status: 'complete', body: data };
  const body = cloneDeep(response);
  const repairs = error.issues
    .filter((issue) => isUnknownEnumValue(body, issue))
    .map((issue) => planRepair(body, issue));
  if (repairs.length === 0) return { status: 'invalid', error };
  for (const repair of repairs) repair?.apply();
  const result = schema.safeParse(body);
  if (!result.success) return { status: 'outdated', error: result.error };
  return { status: repairs.some((repair) => repair?.omitsItem) ? 'partial' : 'complete', body: result.data };
}
