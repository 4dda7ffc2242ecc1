import { useEffect, useId } from 'react';

const unsavedFormIds = new Set<string>();

export function hasUnsavedInput(): boolean {
  return unsavedFormIds.size > 0;
}

/**
 * While `isUnsaved` is true, leaving the page asks first. The returned function ends that at once, for a caller that
 * navigates before the next render.
 */
export function useUnsavedInput(isUnsaved: boolean): () => void {
  const formId = useId();
  useEffect(() => {
    if (isUnsaved) unsavedFormIds.add(formId);
    return () => void unsavedFormIds.delete(formId);
  }, [formId, isUnsaved]);
  return () => void unsavedFormIds.delete(formId);
}
