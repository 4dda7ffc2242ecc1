import { once, partition } from 'es-toolkit';
import { getModelFormats } from '../nomenclature';
import type { ModelField, ModelFormat } from '../nomenclature/modelFormat';

/** One field of one format, and what holds once it has been read. */
export interface FieldPosition {
  format: ModelFormat;
  field: ModelField;
  remainingFields: ModelField[];
  /** Enough fields are read to name a model. */
  isIdentified: boolean;
  /** No required frame field remains. */
  hasFrame: boolean;
  /** No required field remains. */
  isComplete: boolean;
  getNextNode: () => TrieNode;
}

/** A trie of the fields that may come next. Each edge accepts a set of characters. */
export interface TrieNode {
  edges: { characters: string; target: TrieNode }[];
  /** A cache for `listTargets`. */
  targetsByCharacter: Record<string, TrieNode[]>;
  /** The fields whose text may end at this node. */
  endings: FieldPosition[];
}

function createNode(): TrieNode {
  return { edges: [], targetsByCharacter: {}, endings: [] };
}

function addEdge(node: TrieNode, characters: string): TrieNode {
  const existingEdge = node.edges.find((edge) => edge.characters === characters);
  if (existingEdge) return existingEdge.target;
  const target = createNode();
  node.edges.push({ characters, target });
  return target;
}

/** Adds the field at `fieldIndex` to `root`, and the fields after it for as long as they may be skipped. */
function addFields(root: TrieNode, format: ModelFormat, fieldIndex: number): TrieNode {
  const [field, ...remainingFields] = format.fields.slice(fieldIndex);
  if (!field) return root;
  const requiredFields = remainingFields.filter(({ presence }) => presence === 'required');
  const position: FieldPosition = {
    format,
    field,
    remainingFields,
    isIdentified: fieldIndex + 1 >= format.minimumFieldCount,
    hasFrame: requiredFields.every(({ role }) => role !== 'frame'),
    isComplete: requiredFields.length === 0,
    getNextNode: once(() => addFields(createNode(), format, fieldIndex + 1)),
  };
  for (const shape of field.listShapes()) shape.reduce(addEdge, root).endings.push(position);
  return field.presence === 'required' ? root : addFields(root, format, fieldIndex + 1);
}

/** Returns the nodes that `character` leads to from `node`. */
export function listTargets(node: TrieNode, character: string): TrieNode[] {
  return (node.targetsByCharacter[character] ??= node.edges
    .filter(({ characters }) => character !== '' && characters.includes(character))
    .map(({ target }) => target));
}

function buildFamilyTrie(formats: ModelFormat[]): TrieNode {
  return formats.reduce((root, format) => addFields(root, format, 0), createNode());
}

/** Returns the tries of the family names. The tries of later fields are built on first use. */
export const getRootNodes = once((): { strictRoot: TrieNode; permissiveRoot: TrieNode } => {
  const [permissiveFormats, strictFormats] = partition(
    getModelFormats(),
    ({ isPermissive = false }) => isPermissive,
  );
  return { strictRoot: buildFamilyTrie(strictFormats), permissiveRoot: buildFamilyTrie(permissiveFormats) };
});
