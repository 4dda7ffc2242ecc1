/** A phone has no page to reload or close. */
export function useUnloadPrompt(_hasUnsavedInput: boolean): void {}
