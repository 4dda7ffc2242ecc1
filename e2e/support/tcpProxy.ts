import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/**
 * Connects one browser context to the server. Chromium's offline emulation of a page reaches neither its
 * service worker nor its open requests, so going offline also drops the connections here.
 */
export async function startTcpProxy() {
  const sockets = new Set<Socket>();
  let targetPort: number;
  let isOffline = true;
  let byteLimit = Infinity;
  const server = createServer({ noDelay: true }, (socket) => {
    if (isOffline) return void socket.destroy();
    sockets.add(socket);
    const upstream = connect({ port: targetPort, host: '127.0.0.1', noDelay: true });
    const limiter = new Transform({
      transform(chunk: Buffer, _encoding, callback) {
        const allowedBytes = chunk.subarray(0, byteLimit);
        byteLimit -= allowedBytes.length;
        this.push(allowedBytes);
        if (allowedBytes.length === chunk.length) callback();
      },
    });
    pipeline(socket, upstream, limiter, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOffline(offline: boolean) {
    isOffline = offline;
    byteLimit = Infinity;
    if (offline) sockets.forEach((socket) => socket.destroy());
  }

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setTargetPort: (port: number) => void (targetPort = port),
    setOffline,
    setByteLimit: (byteCount: number) => void (byteLimit = byteCount),
    async stop() {
      setOffline(true);
      await once(server.close(), 'close');
    },
  };
}
