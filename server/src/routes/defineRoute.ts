import type { z } from 'zod';
import type { BinaryContent } from '../BinaryContent';
import type { CompressedJson } from '../CompressedJson';
import type { ServerContext } from '../context';
import type { SaveBody } from '../controllers/admin/uploads';
import type { CustomerViewer, StaffViewer, Viewer } from '../controllers/viewer';

/** Each access level, with the viewer that its handlers receive. */
interface ViewerByAccess {
  /** Anyone. A bearer token is optional, but an invalid one is refused. */
  public: Viewer | null;
  signed_in: Viewer;
  /** An approved customer account, or staff. */
  trade: Viewer;
  /** An approved customer account. */
  customer: CustomerViewer;
  staff: StaffViewer;
  manager: Viewer;
}
export type AccessLevel = keyof ViewerByAccess;

export interface Route<
  Access extends AccessLevel = AccessLevel,
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path below `/api`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** Keys are lower-case header names. */
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  /** In place of `body`: a file, which `handle` receives as `bytes` and must validate. `contentTypes` only documents it. */
  binaryBody?: { contentTypes: readonly string[]; maxByteCount: number };
  /** In place of `body`: a file that may be too large for memory, which `handle` writes to disk with `saveBody`. */
  hasStreamedBody?: boolean;
  /** A route with neither `response` nor `binaryResponse` answers 204. */
  response?: z.ZodType<Result>;
  /** In place of `response`: `handle` returns a BinaryContent of one of these types. */
  binaryResponse?: { contentTypes: readonly string[] };
  /** The success status of a route with a response schema; the default is 200. */
  status?: number;
  handle(
    context: ServerContext,
    request: {
      viewer: ViewerByAccess[Access];
      params: Params;
      query: Query;
      headers: Headers;
      body: Body;
      /** Empty unless the route declares `binaryBody`. */
      bytes: Buffer;
      saveBody: SaveBody;
      /** The client's IPv4 address or IPv6 subnet. */
      address: string;
    },
  ): Promise<NoInfer<Result> | CompressedJson | BinaryContent>;
}

/** Infers the types of `route.handle` from the route's access level and schemas. */
export function defineRoute<Access extends AccessLevel, Params, Query, Headers, Body, Result = void>(
  route: Route<Access, Params, Query, Headers, Body, Result>,
): Route {
  return route;
}
