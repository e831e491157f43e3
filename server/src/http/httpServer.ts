import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getErrorMessage } from '../errors.ts';

const DEFAULT_SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 50;
/** Longer than the 60 s idle timeout of common load balancers, which must close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for requests in progress, up to the shutdown timeout. */
  close(): Promise<void>;
}

interface HttpServerOptions {
  port: number;
  /** Defaults to every interface. */
  host?: string;
  shutdownTimeoutMs?: number;
}

async function closeServer(server: Server, timeoutMs: number): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startHttpServer(
  listener: RequestListener,
  { port, host, shutdownTimeoutMs = DEFAULT_SHUTDOWN_TIMEOUT_MS }: HttpServerOptions,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  try {
    await once(server.listen({ port, host }), 'listening');
  } catch (error) {
    throw new Error(`Cannot listen on PORT ${port}: ${getErrorMessage(error)}`);
  }
  return {
    port: (server.address() as AddressInfo).port,
    close: () => closeServer(server, shutdownTimeoutMs),
  };
}
