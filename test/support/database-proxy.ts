import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to the server in `databaseUrl`, for the current test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(port || 5432), hostname);
    for (const socket of [clientSocket, databaseSocket]) sockets.push(socket.on('error', () => {}));
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    /** Leaves the open connections open but forwards nothing, as in a failover. New ones work. */
    silenceConnections() {
      for (const socket of sockets) socket.unpipe();
    },
  };
}
