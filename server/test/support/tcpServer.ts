import { once } from 'node:events';
import { createServer } from 'node:net';
import { noop } from 'es-toolkit';

/** Accepts connections on a free loopback port. Without `handleConnection` it never answers. */
export async function startTcpServer(handleConnection = (_socket) => undefined) {
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket.on('error', noop).on('close', () => sockets.delete(socket)));
    handleConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    sockets,
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
