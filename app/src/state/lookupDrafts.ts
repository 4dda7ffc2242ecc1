import { idSchema, type KitSelection } from '@coilside/domain';
import { z } from 'zod';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';

/** A working day. After it, the same model number is likely on another unit. */
const MAX_DRAFT_AGE_MS = 12 * 60 * 60_000;
const MAX_DRAFT_COUNT = 20;

export interface Draft<Value> {
  key: string;
  value: Value;
  /** Epoch milliseconds. */
  savedAt: number;
}

interface DraftValues {
  /** The route params that the user added to a model number: answers and measurements. */
  answers: Record<string, string | undefined>;
  kitSelections: KitSelection;
}
type DraftState = { [Kind in keyof DraftValues]: Draft<DraftValues[Kind]>[] };

const EMPTY_DRAFTS: DraftState = { answers: [], kitSelections: [] };

function createDraftListSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Draft<Value>[]> {
  return createRecordListSchema(z.object({ key: z.string(), value: valueSchema, savedAt: z.number() }));
}

/** What the user entered in recent cross-references, newest first. A guest's drafts survive a sign-in. */
export const useLookupDraftsStore = createPersistedStore<DraftState>({
  name: 'lookupDrafts',
  label: 'your answers',
  version: 1,
  initialState: EMPTY_DRAFTS,
  fieldSchemas: {
    answers: createDraftListSchema(z.record(z.string(), z.string().optional())),
    kitSelections: createDraftListSchema(
      z.object({
        isBurnout: z.boolean(),
        checked: z.record(z.string(), z.boolean()),
        optionLabels: z.record(z.string(), z.string()),
        storeId: idSchema.nullable(),
      }),
    ),
  },
  clearUserData: () => EMPTY_DRAFTS,
});

export function saveDraft<Kind extends keyof DraftValues>(
  kind: Kind,
  key: string,
  value: DraftValues[Kind],
): void {
  useLookupDraftsStore.setState((state) => {
    const otherDrafts = state[kind].filter((draft) => draft.key !== key);
    return { [kind]: [{ key, value, savedAt: Date.now() }, ...otherDrafts].slice(0, MAX_DRAFT_COUNT) };
  });
}

export function useDraft<Kind extends keyof DraftValues>(
  kind: Kind,
  key: string,
): Draft<DraftValues[Kind]> | undefined {
  return useLookupDraftsStore((state) =>
    state[kind].find((draft) => draft.key === key && Date.now() - draft.savedAt < MAX_DRAFT_AGE_MS),
  );
}
