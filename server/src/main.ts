import { pino } from 'pino';

import { createApp } from './app.ts';
import { scheduleRecordCleanup } from './auth/expiredRecords.ts';
import { createMailer } from './auth/mailer.ts';
import { DEFAULT_RATE_LIMITS } from './auth/rateLimits.ts';
import { runCommand, waitForShutdownSignal } from './commands/runCommand.ts';
import { createDatabase } from './database/database.ts';
import { startHttpServer } from './http/httpServer.ts';
import { loadStoreVerifiers } from './purchases/storeVerifiers.ts';
import { parseSettings, serverSettingsSchema } from './settings.ts';

const QUERY_TIMEOUT_MS = 8_000;

await runCommand(async () => {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const shutdownSignal = waitForShutdownSignal();
  const logger = pino({ level: settings.LOG_LEVEL });
  const database = createDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    logger,
  });
  const app = createApp({
    database,
    logger,
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaDirectory: settings.MEDIA_DIRECTORY,
    purchaseVerifiers: await loadStoreVerifiers(settings),
    rateLimits: DEFAULT_RATE_LIMITS,
    signInCodeSecret: settings.SIGN_IN_CODE_SECRET,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  });
  const server = await startHttpServer(app, { host: settings.HOST, port: settings.PORT });
  const cleanupTimer = scheduleRecordCleanup(database, logger);
  logger.info({ port: server.port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  clearInterval(cleanupTimer);
  await server.close();
  await database.close();
});
