import type * as Core from 'pdfjs-dist';
import type * as Components from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

/** scripts/copyVendorFiles.mjs fills this directory. */
export const PDFJS_URL = '/vendor/pdfjs/';

interface Pdfjs {
  core: typeof Core;
  components: typeof Components;
  /** Shared by all documents, so that opening another one needs no network. */
  worker: Core.PDFWorker;
}

let pendingLoad: Promise<Pdfjs> | undefined;
let failureCount = 0;

function importModule<Module>(fileName: string): Promise<Module> {
  // A browser remembers a failed import by its URL, so each attempt has its own fragment.
  const url = `${PDFJS_URL}${fileName}#${failureCount}`;
  return import(/* @metro-ignore */ url);
}

function loadStyleSheet(href: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const link = Object.assign(document.createElement('link'), { rel: 'stylesheet', href, onload: resolve });
    link.onerror = () => {
      link.remove();
      reject(new Error(`GET ${href} failed`));
    };
    document.head.append(link);
  });
}

async function loadModules(): Promise<Pdfjs> {
  const [core] = await Promise.all([
    importModule<typeof Core>('pdf.min.mjs'),
    loadStyleSheet(`${PDFJS_URL}pdf_viewer.css`),
  ]);
  core.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}pdf.worker.min.mjs`;
  const worker = new core.PDFWorker();
  // The components read a global that the core module defines.
  const [components] = await Promise.all([importModule<typeof Components>('pdf_viewer.mjs'), worker.promise]);
  return { core, components, worker };
}

/** Loads pdf.js on first use. After a failure, the next call tries again. */
export function loadPdfjs(): Promise<Pdfjs> {
  pendingLoad ??= loadModules().catch((error: unknown) => {
    pendingLoad = undefined;
    failureCount += 1;
    throw error;
  });
  return pendingLoad;
}
