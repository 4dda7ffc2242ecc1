/** A phone has no browser history; `linking` puts the tabs beneath a deep link. */
export function addHomeHistoryEntry(): void {}
