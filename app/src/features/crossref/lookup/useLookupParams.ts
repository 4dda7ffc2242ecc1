import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { isEqual, isUndefined, omit, omitBy, pick } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import type { CrossRefParams } from '../../../navigation/routes';
import { saveDraft, useDraft } from '../../../state/lookupDrafts';
import { getLookupKey, getPlateText, hasLookup, omitUnitParams, pickUnitParams } from '../crossRefParams';

type RouteParams = CrossRefParams & { id?: string };

export interface LookupParams {
  params: CrossRefParams;
  /** True if the screen was opened without answers, and `params` hold those of an earlier visit. */
  isRestored: boolean;
  /** Replaces `params`, in the route and in the draft. */
  setParams(params: CrossRefParams): void;
  /** Removes every answer and measurement. */
  clearAnswers(): void;
}

/** Keeps what the user added to the plate. `model` is an answer only if it replaced `typedModel`. */
function pickAnswers(params: RouteParams): CrossRefParams {
  return omitBy(omitUnitParams(omit(params, params.typedModel ? ['id'] : ['id', 'model'])), isUndefined);
}

function omitAnswers(params: RouteParams): CrossRefParams {
  return { ...pickUnitParams(params), ...(params.model && { model: getPlateText(params) }) };
}

const EMPTY_PARAMS: RouteParams = {};

/**
 * Keeps a lookup's answers in the route, for a reload or a link, and in a draft, for Back and a restart.
 * All open screens of one lookup follow a change that any of them makes. With `restoresAnswers`, a screen that is
 * opened without answers takes those that were last given for the same plate in the same unit.
 */
export function useLookupParams(routeParams = EMPTY_PARAMS, { restoresAnswers = false } = {}): LookupParams {
  const navigation = useNavigation<{ replaceParams(params: RouteParams): void }>();
  const storedDraft = useDraft('answers', getLookupKey(routeParams));
  // Without a lookup there is no plate, so the key equals that of a search by specs.
  const draft = hasLookup(routeParams) ? storedDraft : undefined;
  const [initialDraft] = useState(() => ({
    savedAt: draft?.savedAt,
    isRestored: restoresAnswers && isEqual(pickAnswers(routeParams), {}) && !isEqual(draft?.value ?? {}, {}),
  }));
  const hasChangedSinceMount = draft?.savedAt !== initialDraft.savedAt;
  const answers = hasChangedSinceMount || initialDraft.isRestored ? draft?.value : undefined;
  const params = useMemo(
    () => (answers ? { ...omitAnswers(routeParams), ...answers } : omit(routeParams, ['id'])),
    [answers, routeParams],
  );

  useFocusEffect(
    useCallback(() => {
      const expectedParams = { ...pick(routeParams, ['id']), ...params };
      if (!isEqual(expectedParams, routeParams)) navigation.replaceParams(expectedParams);
    }, [navigation, params, routeParams]),
  );

  function setParams(newParams: CrossRefParams): void {
    saveDraft('answers', getLookupKey(newParams), pickAnswers(newParams));
    navigation.replaceParams({ ...pick(routeParams, ['id']), ...omitBy(newParams, isUndefined) });
  }

  return {
    params,
    isRestored: initialDraft.isRestored && !hasChangedSinceMount,
    setParams,
    clearAnswers: () => setParams(omitAnswers(params)),
  };
}
