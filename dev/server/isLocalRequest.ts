import { isLoopbackHost } from '@coilside/server/src/integrations/isLoopbackHost';
import type { Request } from 'express';

/** True for a request from this computer. A tunnel also connects from loopback, but with its own Host header. */
export function isLocalRequest({ socket, hostname }: Request): boolean {
  return isLoopbackHost(socket.remoteAddress ?? '') && isLoopbackHost(hostname);
}
