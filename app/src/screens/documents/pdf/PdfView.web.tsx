import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';
import { SPACE } from '../../../constants/theme';
import { mountPdfViewer } from './mountPdfViewer';
import type { PdfFailure, PdfViewProps } from './pdfViewProps';

/** By the name of pdf.js's exception. Any other error comes from loading the file or pdf.js itself. */
const FAILURES_BY_ERROR_NAME: Partial<Record<string, PdfFailure>> = {
  InvalidPDFException: 'corrupt',
  PasswordException: 'password',
};

// pdf.js requires an absolute position. `touchAction` keeps the browser from zooming the whole page.
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowX: 'auto',
  overflowY: 'scroll',
  outlineOffset: -2,
  touchAction: 'pan-x pan-y',
};

export function PdfView({ uri, label, listeners }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    mountPdfViewer(containerRef.current, uri, listeners, signal).catch((error: Error) => {
      if (!signal.aborted) listeners.onError(FAILURES_BY_ERROR_NAME[error.name] ?? 'download');
    });
    return () => controller.abort();
  }, [uri, listeners]);

  return (
    <div ref={containerRef} role="document" aria-label={label} tabIndex={0} style={CONTAINER_STYLE}>
      <div className="pdfViewer" style={{ paddingTop: SPACE.sm }} />
    </div>
  );
}
