/** A phone has the PDF renderer in its bundle, so only the web implementation loads anything. */
export function preloadPdfView(): void {}
