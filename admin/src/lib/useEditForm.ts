import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'es-toolkit';
import { type BaseSyntheticEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getProblem } from './api';
import { useUnsavedInput } from './unsavedInput';
import { type ActionOptions, useAction } from './useAction';

interface EditFormOptions<Values, Output, Result> extends Omit<ActionOptions<Output, Result>, 'onError'> {
  schema: z.ZodType<Output, Values>;
  /** Read once. For a stored record they include its `version`. */
  defaultValues: NoInfer<Values>;
  save(output: Output): Promise<Result>;
  /** Converts the `current` record of a version conflict, when the form's values have another shape. */
  parseCurrent?(current: unknown): NoInfer<Values>;
  /** The values, with the new `version`, of a form that stays open after it is saved. */
  getSavedValues?(result: Result): NoInfer<Values>;
  /** False lets the user leave the page without a question about unsaved input. */
  isGuarded?: boolean;
}

export interface EditForm<Values extends FieldValues, Output = Values> {
  methods: UseFormReturn<Values, unknown, Output>;
  submit(event?: BaseSyntheticEvent): void;
  isSaving: boolean;
  isDirty: boolean;
  error: Error | null;
  /** After a version conflict: the stored values of the fields that both sides changed. */
  conflictingValues: FieldValues | null;
}

/**
 * A form that validates with `schema` and saves once at a time. On a 409 `version_conflict` the edited fields keep
 * their input while the others, `version` among them, take the stored values, so that the next save succeeds.
 */
export function useEditForm<Values extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  save,
  parseCurrent = (current) => current as Values,
  getSavedValues,
  isGuarded = true,
  successMessage,
  onSuccess,
}: EditFormOptions<Values, Output, Result>): EditForm<Values, Output> {
  const methods = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const { isDirty, dirtyFields, defaultValues: loadedValues } = methods.formState;
  const [conflictingValues, setConflictingValues] = useState<FieldValues | null>(null);
  const clearUnsavedInput = useUnsavedInput(isGuarded && isDirty);

  /** After a lost response the conflict is with the manager's own save, which is then repeated on its version. */
  async function saveOutput(output: Output): Promise<Result> {
    try {
      return await save(output);
    } catch (error) {
      const current = getProblem(error)?.current;
      const stored = current && isDirty ? schema.safeParse(parseCurrent(current)).data : undefined;
      if (!stored || !isEqual(stored, { ...output, version: stored.version })) throw error;
      return save(stored);
    }
  }

  const action = useAction(saveOutput, {
    successMessage,
    onSuccess(result, output) {
      methods.reset(getSavedValues?.(result) ?? methods.getValues());
      clearUnsavedInput();
      onSuccess?.(result, output);
    },
    onError(error) {
      const problem = getProblem(error);
      for (const { path, message } of problem?.errors ?? [])
        methods.setError(path as Path<Values>, { message });
      if (problem?.code !== 'version_conflict' || !problem.current) return;
      const storedValues = parseCurrent(problem.current);
      setConflictingValues(
        pickBy<FieldValues>(
          storedValues,
          (value, name) => name in dirtyFields && !isEqual(value, loadedValues?.[name]),
        ),
      );
      methods.reset(storedValues, { keepDirtyValues: true, keepDirty: true });
    },
  });

  return {
    methods,
    submit: (event) =>
      void methods.handleSubmit((output) => {
        setConflictingValues(null);
        action.run(output);
      })(event),
    isSaving: action.isPending,
    isDirty,
    error: action.error,
    conflictingValues,
  };
}
