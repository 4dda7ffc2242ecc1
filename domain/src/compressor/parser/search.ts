import { getLookalikes } from '../../catalog/lookalikes';
import type { FieldCode, ModelField } from '../nomenclature/modelFormat';
import { getRootNodes, listTargets, type FieldPosition, type TrieNode } from './automaton';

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

/** Tells whether the last field of `match` has a character that was not typed. A deletion or transposition adds none. */
function hasGuessedCharacter(match: Match): boolean {
  const { edit, lookalikeCount } = match;
  return isChanged(match) && (lookalikeCount > 0 || edit === 'insertion' || edit === 'substitution');
}

/** One step of the search. Its state is in parameters, since a repair takes thousands of steps. */
type Visitor = (
  node: TrieNode,
  /** The index of the next unread character of the text. */
  index: number,
  /** The characters of the current field so far, repairs included. */
  fieldText: string,
  previous: Match | null,
  lookalikeCount: number,
  edit: Edit | null,
  /** In the middle of a transposition, the skipped character, which is read next. */
  swappedCharacter?: string,
) => void;

/** The search is depth-first; a path has at most one edit, and no path is longer than a model number. */
function searchTrie(root: TrieNode, text: string, startIndex: number, limits: SearchLimits): Match[] {
  const matches: Match[] = [];

  // Records each field that ends at `node`, and continues both after that field and inside a longer one.
  const visitNode: Visitor = (node, index, fieldText, previous, lookalikeCount, edit, swappedCharacter) => {
    for (const position of node.endings) {
      const { field } = position;
      const code = field.decodeText(fieldText);
      if (!code || code.followedBy?.test(text.slice(index)) === false) continue;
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
      if (code.isRare && hasGuessedCharacter(match)) continue;
      if (!swappedCharacter) matches.push(match);
      if (!code.isTerminal)
        visitEdges(position.getNextNode(), index, '', match, lookalikeCount, edit, swappedCharacter);
    }
    if (node.edges.length > 0)
      visitEdges(node, index, fieldText, previous, lookalikeCount, edit, swappedCharacter);
  };

  // Consumes one character: as typed, as a lookalike, and through each kind of edit.
  const visitEdges: Visitor = (node, index, fieldText, previous, lookalikeCount, edit, swappedCharacter) => {
    const typedCharacter = swappedCharacter || text.charAt(index);
    const typedTargets = listTargets(node, typedCharacter);
    for (const target of typedTargets) {
      visitNode(target, index + 1, fieldText + typedCharacter, previous, lookalikeCount, edit);
    }

    const lookalikes = lookalikeCount < limits.maxLookalikeCount ? getLookalikes(typedCharacter) : '';
    for (const character of lookalikes) {
      for (const target of listTargets(node, character)) {
        // On an edge that accepts both characters, as in a free-form suffix, trying both takes exponential time.
        if (typedTargets.includes(target)) continue;
        visitNode(target, index + 1, fieldText + character, previous, lookalikeCount + 1, edit);
      }
    }

    if (!limits.allowsEdit || edit !== null) return;
    const nextCharacter = text.charAt(index + 1);
    for (const { characters, target } of node.edges) {
      for (const character of characters) {
        const nextText = fieldText + character;
        if (typedCharacter !== '' && character !== typedCharacter && !lookalikes.includes(character)) {
          visitNode(target, index + 1, nextText, previous, lookalikeCount, 'substitution');
        }
        visitNode(target, index, nextText, previous, lookalikeCount, 'insertion');
        if (character === nextCharacter && character !== typedCharacter) {
          visitNode(target, index + 1, nextText, previous, lookalikeCount, 'transposition', typedCharacter);
        }
      }
    }
    if (nextCharacter !== '') visitEdges(node, index + 1, fieldText, previous, lookalikeCount, 'deletion');
  };

  visitEdges(root, startIndex, '', null, 0, null);
  return matches;
}

/** Returns every sequence of fields that `text` starts with at `startIndex`, within `limits`. */
export function searchMatches(text: string, startIndex: number, limits: SearchLimits): Match[] {
  const { strictRoot, permissiveRoot } = getRootNodes();
  return [
    ...searchTrie(strictRoot, text, startIndex, limits),
    ...searchTrie(permissiveRoot, text, startIndex, { ...limits, allowsEdit: false }),
  ];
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
    nodes = nodes.flatMap((node) => listTargets(node, character));
  }
  return nodes.length > 0;
}
