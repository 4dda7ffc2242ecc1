import type { Theme } from '../constants/theme';

/** Colors the page, its scroll bars and the browser's toolbar. Until then index.html follows the system. */
export function applyWindowTheme({ scheme, colors }: Theme): void {
  Object.assign(document.documentElement.style, { colorScheme: scheme, backgroundColor: colors.background });
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((element) => element.setAttribute('content', colors.background));
}
