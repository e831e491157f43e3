import cors from 'cors';
import express from 'express';
import { pino } from 'pino';

import { createDevRoutes } from './devRoutes.ts';
import type { DevSettings } from './devSettings.ts';
import { fakePurchaseVerifier } from './fakePurchaseVerifier.ts';
import { createPackWatcher } from './packWatcher.ts';
import { startSmtpInbox } from './smtpInbox.ts';
import { FREE_LOGIN, PREMIUM_LOGIN, seedTestLogins } from './testLogins.ts';
import { type AppDependencies, createApp } from '../src/app.ts';
import { createMailer } from '../src/auth/mailer.ts';
import { createDatabase } from '../src/database/database.ts';
import { type HttpServer, startHttpServer } from '../src/http/httpServer.ts';

/** A paused player keeps its download open, and must not delay Ctrl+C. */
const SHUTDOWN_TIMEOUT_MS = 500;
const EXPOSED_HEADERS = ['Accept-Ranges', 'Content-Length', 'Content-Range', 'ETag', 'Retry-After'];

const DEV_APP_OPTIONS = {
  purchaseVerifiers: { appStore: fakePurchaseVerifier, playStore: fakePurchaseVerifier },
  // A whole end-to-end suite signs in from one address and reuses the test logins.
  rateLimits: {
    codesPerEmail: { requestCount: 20, windowSec: 60 },
    codesPerAddress: { requestCount: 10_000, windowSec: 60 },
    verificationsPerAddress: { requestCount: 10_000, windowSec: 60 },
  },
  resourcePolicy: 'cross-origin',
  signInCodeSecret: 'development',
} satisfies Partial<AppDependencies>;

/** Expects a migrated database. The content pack is imported after the server starts to listen. */
export async function startDevServer(
  settings: DevSettings,
  printLine: (line: string) => void,
): Promise<HttpServer> {
  const logger = pino({ level: 'warn' });
  const database = createDatabase({ url: settings.DATABASE_URL, logger });
  const storage = { database, mediaDirectory: settings.MEDIA_DIRECTORY };
  const watcher = createPackWatcher(storage, settings.CONTENT_PACK_DIRECTORY, printLine);
  const inbox = await startSmtpInbox(({ recipient, code }) =>
    printLine(`Sign-in code for ${recipient}: ${code}`),
  );
  const mailer = createMailer(inbox.url, 'Moonwake <sign-in@moonwake.test>');
  const app = express()
    .use(cors({ exposedHeaders: EXPOSED_HEADERS }))
    .use('/dev', createDevRoutes({ database, inbox, isCatalogReady: watcher.isReady }))
    .use(createApp({ ...DEV_APP_OPTIONS, ...storage, logger, mailer }));

  let server: HttpServer | undefined;
  async function closeResources(): Promise<void> {
    await Promise.all([server?.close(), watcher.stop()]);
    await Promise.all([inbox.close(), database.close()]);
  }

  try {
    await seedTestLogins(database);
    server = await startHttpServer(app, {
      host: settings.HOST,
      port: settings.PORT,
      shutdownTimeoutMs: SHUTDOWN_TIMEOUT_MS,
    });
  } catch (error) {
    await closeResources();
    throw error;
  }
  printLine(`Moonwake server: http://localhost:${server.port}`);
  printLine(`Test logins: ${FREE_LOGIN}, ${PREMIUM_LOGIN}. Sign-in codes are printed here.`);
  watcher.start();
  return { port: server.port, close: closeResources };
}
