/** A large response body that is serialized and compressed once. A client that has `etag` receives 304. */
export class CompressedJson {
  constructor(
    readonly etag: string,
    readonly gzipBody: Buffer,
  ) {}
}
