import type { Readable } from 'node:stream';

/** A response body that is not JSON. With `fileName`, a browser downloads it instead of showing it. */
export class BinaryContent {
  constructor(
    readonly contentType: string,
    readonly bytes: Buffer | Readable,
    readonly fileName?: string,
  ) {}
}
