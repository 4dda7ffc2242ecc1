import { clamp } from 'es-toolkit';
import { SPACE } from '../../../constants/theme';
import { addZoomGestures, type Point } from './addZoomGestures';
import { loadPdfjs, PDFJS_URL } from './loadPdfjs';
import type { PdfListeners } from './pdfViewProps';
import { MAX_ZOOM, MIN_ZOOM } from './zoomLevels';

/** During a gesture pdf.js stretches the canvases, and redraws them after this pause. */
const GESTURE_REDRAW_DELAY_MS = 200;

/**
 * Shows the PDF at `url` in `container` until `signal` aborts. pdf.js's viewer draws only the pages near the
 * viewport, and redraws the visible area at full resolution after a zoom.
 */
export async function mountPdfViewer(
  container: HTMLDivElement,
  url: string,
  listeners: PdfListeners,
  signal: AbortSignal,
): Promise<void> {
  const { core, components, worker } = await loadPdfjs();
  signal.throwIfAborted();
  const loadingTask = core.getDocument({
    url,
    worker,
    cMapUrl: `${PDFJS_URL}cmaps/`,
    iccUrl: `${PDFJS_URL}iccs/`,
    standardFontDataUrl: `${PDFJS_URL}standard_fonts/`,
    wasmUrl: `${PDFJS_URL}wasm/`,
    isEvalSupported: false,
    // A system font can be wider than the font that it replaces, which makes small labels overlap.
    useSystemFonts: false,
    // With range requests, a lost signal would leave later pages blank without an error.
    disableRange: true,
  });
  signal.addEventListener('abort', () => void loadingTask.destroy());
  loadingTask.onProgress = ({ loaded, total }: { loaded: number; total?: number }) => {
    if (total) listeners.onProgress(loaded / total);
  };
  const pdf = await loadingTask.promise;
  const firstPage = await pdf.getPage(1).catch((error: Error) => {
    throw new core.InvalidPDFException(error.message);
  });
  signal.throwIfAborted();

  const eventBus = new components.EventBus();
  const linkService = new components.PDFLinkService({
    eventBus,
    externalLinkTarget: components.LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  });
  const viewerOptions = {
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    removePageBorders: true,
    annotationMode: core.AnnotationMode.ENABLE,
    annotationEditorMode: core.AnnotationEditorType.DISABLE,
    imageResourcesPath: `${PDFJS_URL}images/`,
  };
  const viewer = new components.PDFViewer(viewerOptions);
  const pageWidth = firstPage.getViewport({ scale: core.PixelsPerInch.PDF_TO_CSS_UNITS }).width;
  let zoom = 1;

  function calculateScale(): number {
    return (zoom * (container.clientWidth - 2 * SPACE.sm)) / pageWidth;
  }

  /** Keeps the content at `anchor`, in window coordinates, where it is. */
  function applyZoom(newZoom: number, anchor: Point, drawingDelay?: number): void {
    const page: HTMLElement = viewer.getPageView(viewer.currentPageNumber - 1).div;
    const oldBounds = page.getBoundingClientRect();
    zoom = clamp(newZoom, MIN_ZOOM, MAX_ZOOM);
    viewer.updateScale({ scaleFactor: calculateScale() / viewer.currentScale, drawingDelay });
    const newBounds = page.getBoundingClientRect();
    const ratio = newBounds.width / oldBounds.width;
    container.scrollBy(
      newBounds.x + (anchor.x - oldBounds.x) * ratio - anchor.x,
      newBounds.y + (anchor.y - oldBounds.y) * ratio - anchor.y,
    );
    listeners.onZoomChange(zoom);
  }

  eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) => listeners.onPageChange(pageNumber));
  eventBus.on('pagesinit', () => {
    if (signal.aborted) return;
    // The first callback sets the initial scale. A covered screen has no width.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth === 0) return;
      viewer.currentScale = calculateScale();
      viewer.update();
    });
    resizeObserver.observe(container);
    signal.addEventListener('abort', () => resizeObserver.disconnect());
    addZoomGestures(
      container,
      (factor, anchor) => applyZoom(zoom * factor, anchor, GESTURE_REDRAW_DELAY_MS),
      signal,
    );
    listeners.onLoad({
      pageCount: pdf.numPages,
      setZoom(newZoom) {
        const { x, y, width, height } = container.getBoundingClientRect();
        // A short document ends above the container's center.
        const contentHeight = Math.min(height, viewer.viewer?.clientHeight ?? height);
        applyZoom(newZoom, { x: x + width / 2, y: y + contentHeight / 2 });
      },
      showPage: (pageNumber) => viewer.scrollPageIntoView({ pageNumber }),
    });
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
}
