import { getLookalikes } from '../../catalog/lookalikes';
import type { FieldCode, ModelField } from '../nomenclature/modelFormat';
import { getRootNode, type FieldPosition, type TrieNode } from './automaton';

/** An operation that turns the typed text into a code, other than replacing a lookalike. */
type Edit = 'insertion' | 'deletion' | 'substitution' | 'transposition';

export interface FieldValue {
  field: ModelField;
  text: string;
  code: FieldCode;
}

/** A path through the automaton up to the end of one field, as a linked list. */
export interface Match extends FieldValue {
  previous: Match | null;
  position: FieldPosition;
  /** The index in the searched text after this field. */
  endIndex: number;
  /** Totals for the whole path. */
  lookalikeCount: number;
  edit: Edit | null;
}

export interface SearchLimits {
  maxLookalikeCount: number;
  allowsEdit: boolean;
}

export const EXACT_LIMITS: SearchLimits = { maxLookalikeCount: 0, allowsEdit: false };
export const LOOKALIKE_LIMITS: SearchLimits = { maxLookalikeCount: 8, allowsEdit: false };
export const REPAIR_LIMITS: SearchLimits = { ...LOOKALIKE_LIMITS, allowsEdit: true };

/** Tells whether the last field of `match` needed a lookalike or an edit. */
export function isChanged({ previous, edit, lookalikeCount }: Match): boolean {
  return edit !== (previous?.edit ?? null) || lookalikeCount !== (previous?.lookalikeCount ?? 0);
}

/**
 * Returns every sequence of fields that `text` starts with at `startIndex`, within `limits`.
 * The search is depth-first; a path has at most one edit, and no path is longer than a model number.
 */
export function searchMatches(text: string, startIndex: number, limits: SearchLimits): Match[] {
  const matches: Match[] = [];

  function visitNode(
    node: TrieNode,
    index: number,
    fieldText: string,
    previous: Match | null,
    lookalikeCount: number,
    edit: Edit | null,
    swappedCharacter: string,
  ): void {
    for (const position of node.endings) {
      const { field } = position;
      const code = field.decodeText(fieldText);
      if (!code) continue;
      const match = {
        field,
        text: fieldText,
        code,
        previous,
        position,
        endIndex: index,
        lookalikeCount,
        edit,
      };
      if (code.isUnlisted && isChanged(match)) continue;
      if (swappedCharacter === '') matches.push(match);
      if (!code.isTerminal)
        visitNode(position.getNextNode(), index, '', match, lookalikeCount, edit, swappedCharacter);
    }
    if (node.edges.length === 0) return;

    const typedCharacter = swappedCharacter || text.charAt(index);
    const nextCharacter = text.charAt(index + 1);
    const lookalikes = lookalikeCount < limits.maxLookalikeCount ? getLookalikes(typedCharacter) : '';
    const canEdit = limits.allowsEdit && edit === null;
    for (const { characters, target } of node.edges) {
      if (typedCharacter !== '' && characters.includes(typedCharacter)) {
        visitNode(target, index + 1, fieldText + typedCharacter, previous, lookalikeCount, edit, '');
      }
      for (const character of canEdit ? characters : lookalikes) {
        if (!characters.includes(character)) continue;
        const nextText = fieldText + character;
        if (lookalikes.includes(character)) {
          visitNode(target, index + 1, nextText, previous, lookalikeCount + 1, edit, '');
        } else if (typedCharacter !== '' && character !== typedCharacter) {
          visitNode(target, index + 1, nextText, previous, lookalikeCount, 'substitution', '');
        }
        if (!canEdit) continue;
        visitNode(target, index, nextText, previous, lookalikeCount, 'insertion', '');
        if (character === nextCharacter && character !== typedCharacter) {
          visitNode(target, index + 1, nextText, previous, lookalikeCount, 'transposition', typedCharacter);
        }
      }
    }
    if (canEdit && nextCharacter !== '') {
      visitNode(
        { edges: node.edges, endings: [] },
        index + 1,
        fieldText,
        previous,
        lookalikeCount,
        'deletion',
        '',
      );
    }
  }

  visitNode(getRootNode(), startIndex, '', null, 0, null, '');
  return matches;
}

/** Returns the fields of the path that ends with `match`, first field first. */
export function listPath(match: Match): Match[] {
  return match.previous ? [...listPath(match.previous), match] : [match];
}

/** Tells whether `text` is the beginning of a field that may follow `match`. */
export function isFieldPrefix(match: Match, text: string): boolean {
  if (match.code.isTerminal) return text === '';
  let nodes = [match.position.getNextNode()];
  for (const character of text) {
    nodes = nodes.flatMap(({ edges }) =>
      edges.filter(({ characters }) => characters.includes(character)).map(({ target }) => target),
    );
  }
  return nodes.length > 0;
}
