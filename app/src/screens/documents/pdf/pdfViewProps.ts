export type PdfFailure = 'download' | 'corrupt' | 'password';

/** Controls a loaded PDF. A zoom of 1 fits the page to the view's width; page numbers start at 1. */
export interface PdfController {
  pageCount: number;
  setZoom(zoom: number): void;
  showPage(pageNumber: number): void;
}

export interface PdfListeners {
  /** The received fraction of a remote file. */
  onProgress(fraction: number): void;
  onLoad(controller: PdfController): void;
  onPageChange(pageNumber: number): void;
  onZoomChange(zoom: number): void;
  onError(failure: PdfFailure): void;
}

export interface PdfViewProps {
  /** A URL on the server, or the `uri` of an opened file. */
  uri: string;
  /** The accessible name. */
  label: string;
  /** Must keep its identity: a new object loads the file again. */
  listeners: PdfListeners;
}
