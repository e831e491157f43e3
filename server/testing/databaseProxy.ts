import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

interface DatabaseProxy {
  url: string;
  /** Drops every connection and resets new ones, until `resume`. */
  suspend(): void;
  resume(): void;
  close(): Promise<void>;
}

/** Starts a loopback TCP proxy that simulates an outage of the PostgreSQL at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isSuspended = false;
  const server = createServer((socket) => {
    if (isSuspended) {
      socket.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    suspend() {
      isSuspended = true;
      sockets.forEach((socket) => socket.destroy());
    },
    resume() {
      isSuspended = false;
    },
    async close() {
      await once(server.close(), 'close');
    },
  };
}
