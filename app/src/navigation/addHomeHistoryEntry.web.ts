/**
 * Puts Home beneath a deep link that opened a new tab or the installed app, where Back would close the window.
 * With any other history, Back returns to the page that had the link. Call it before the navigator mounts.
 */
export function addHomeHistoryEntry(): void {
  const { href, pathname } = location;
  if (history.length > 1 || pathname === '/') return;
  history.replaceState(null, '', '/');
  history.pushState(null, '', href);
}
