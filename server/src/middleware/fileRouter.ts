import express, { Router } from 'express';

/** A content hash and an extension, as the importer names files. Nothing else in the directory is served. */
const STORED_FILE_PATH_PATTERN = /^\/[0-9a-f]{64}\.[a-z0-9]+$/;

/** Serves imported documents and images. A name changes with the content, so a response never goes stale. */
export function createFileRouter(filesDirectory: string): Router {
  return Router().get(
    STORED_FILE_PATH_PATTERN,
    express.static(filesDirectory, {
      immutable: true,
      maxAge: '1y',
      redirect: false,
      // The sandbox gives a file that is opened as a page no scripts and no access to this origin.
      setHeaders: (response) => response.setHeader('Content-Security-Policy', "sandbox; default-src 'none'"),
    }),
  );
}
