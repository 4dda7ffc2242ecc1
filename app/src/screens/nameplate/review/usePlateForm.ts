import type { NameplateField, NameplateReading, UncertainCharacter } from '@coilside/domain';
import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { FIELD_TEXTS, type PlateValues } from './fields';

/** The fields that are checked character by character. */
export type CodeField = 'model' | 'serial';

/** `value` is null while a pick is required. */
export type CharacterChoice = UncertainCharacter & { value: string | null };

export interface PlateForm {
  values: PlateValues;
  /** A field has none once the user has replaced it as a whole. */
  choices: Record<CodeField, CharacterChoice[]>;
  isEdited(field: NameplateField): boolean;
  setValue(field: NameplateField, value: string): void;
  pickCharacter(field: CodeField, index: number, character: string): void;
}

/** Lays the user's changes over `reading`, so that a reading that arrives late replaces nothing that was typed. */
export function usePlateForm(reading: NameplateReading | undefined): PlateForm {
  const [edits, setEdits] = useState<Partial<PlateValues>>({});
  const [picks, setPicks] = useState<Record<`${NameplateField}.${number}`, string>>({});

  function getReadValue(field: NameplateField): string {
    const text = String((field === 'model' ? reading?.model.candidates[0] : reading?.[field]) ?? '');
    return text.replace(/./g, (character, index: number) => picks[`${field}.${index}`] ?? character);
  }

  function listChoices(field: CodeField, characters: UncertainCharacter[] = []): CharacterChoice[] {
    return (field in edits ? [] : characters).map((character) => {
      const needsPick = character.decidesSupply && !picks[`${field}.${character.index}`];
      return { ...character, value: needsPick ? null : getReadValue(field).charAt(character.index) };
    });
  }

  return {
    values: mapValues(FIELD_TEXTS, (_text, field) => edits[field] ?? getReadValue(field)),
    choices: {
      model: listChoices('model', reading?.model.uncertainCharacters),
      serial: listChoices('serial', reading?.uncertainSerialCharacters),
    },
    isEdited: (field) => field in edits,
    setValue: (field, value) => setEdits((previous) => ({ ...previous, [field]: value })),
    pickCharacter: (field, index, character) =>
      setPicks((previous) => ({ ...previous, [`${field}.${index}`]: character })),
  };
}
