import { minBy } from 'es-toolkit';

/** The characters in which typed text and a model number disagree. */
export interface ModelDifference {
  /** Indexes into the typed text. A dropped character has none. */
  typedIndexes: number[];
  /** Indexes into the model number. An extra typed character has none. */
  modelIndexes: number[];
}

type Alignment = ModelDifference & { editCount: number };

const EMPTY_ALIGNMENT: Alignment = { typedIndexes: [], modelIndexes: [], editCount: 0 };

function listCharacters(text: string): { value: string; index: number }[] {
  return [...text.matchAll(/[a-z0-9]/gi)].map((match) => ({
    value: match[0].toUpperCase(),
    index: match.index,
  }));
}

function addEdit(alignment: Alignment | undefined, edit: Partial<ModelDifference>): Alignment {
  const { typedIndexes, modelIndexes, editCount } = alignment ?? EMPTY_ALIGNMENT;
  return {
    typedIndexes: typedIndexes.concat(edit.typedIndexes ?? []),
    modelIndexes: modelIndexes.concat(edit.modelIndexes ?? []),
    editCount: editCount + 1,
  };
}

function selectCheapest(alignments: Alignment[]): Alignment {
  return minBy(alignments, ({ editCount }) => editCount) ?? EMPTY_ALIGNMENT;
}

/** Aligns `model` with the substring of `typedText` at the least edit distance, ignoring case and separators. */
export function findModelDifference(typedText: string, model: string): ModelDifference {
  const typedCharacters = listCharacters(typedText);
  let row = [EMPTY_ALIGNMENT, ...typedCharacters.map(() => EMPTY_ALIGNMENT)];

  for (const modelCharacter of listCharacters(model)) {
    const modelIndexes = [modelCharacter.index];
    const nextRow = [addEdit(row[0], { modelIndexes })];
    for (const [column, typedCharacter] of typedCharacters.entries()) {
      const typedIndexes = [typedCharacter.index];
      const diagonal = row[column] ?? EMPTY_ALIGNMENT;
      nextRow.push(
        selectCheapest([
          typedCharacter.value === modelCharacter.value
            ? diagonal
            : addEdit(diagonal, { typedIndexes, modelIndexes }),
          addEdit(row[column + 1], { modelIndexes }),
          addEdit(nextRow[column], { typedIndexes }),
        ]),
      );
    }
    row = nextRow;
  }

  // On a tie the longest substring wins, so that a wrong last character is a substitution, not an omission.
  const { typedIndexes, modelIndexes } = selectCheapest(row.reverse());
  return { typedIndexes, modelIndexes };
}
