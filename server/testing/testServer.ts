import { pino } from 'pino';
import supertest from 'supertest';

import { fakePurchaseVerifier, type FakeReceipt } from '../dev/fakePurchaseVerifier.ts';
import { type SmtpInbox, startSmtpInbox } from '../dev/smtpInbox.ts';
import { type AppDependencies, createApp } from '../src/app.ts';
import type { Session } from '../src/auth/authSchemas.ts';
import { createMailer } from '../src/auth/mailer.ts';
import { DEFAULT_RATE_LIMITS } from '../src/auth/rateLimits.ts';
import { createDatabase } from '../src/database/database.ts';
import { startHttpServer } from '../src/http/httpServer.ts';
import type { ImportTarget } from '../src/packs/importPack.ts';
import type { Entitlement, Store } from '../src/purchases/purchaseSchemas.ts';
import type { StorageSettings } from '../src/settings.ts';

export const LOOPBACK_ADDRESS = { host: '127.0.0.1', port: 0 };

export interface TestUser extends Session {
  /** Sends the user's bearer token. */
  api: supertest.Agent;
  submitPurchase(store: Store, receipt: string): supertest.Test;
  getEntitlement(): Promise<Entitlement>;
}

export interface TestServer extends ImportTarget {
  api: supertest.Agent;
  inbox: SmtpInbox;
  logLines: string[];
  requestCode(email: string): Promise<string | undefined>;
  verifyCode(email: string, code?: string): supertest.Test;
  signIn(email?: string): Promise<TestUser>;
  close(): Promise<void>;
}

export function buildFakeReceipt(overrides: Partial<FakeReceipt> = {}): string {
  return JSON.stringify({
    transactionId: 'transaction-1',
    productId: 'moonwake.premium.yearly',
    expiresAt: '2030-01-04T00:00:00.000Z',
    isTrial: true,
    ...overrides,
  });
}

function createTestUser(url: string, session: Session): TestUser {
  const api = supertest.agent(url).auth(session.token, { type: 'bearer' });
  return {
    ...session,
    api,
    submitPurchase: (store, receipt) => api.post('/purchases').send({ store, receipt }),
    getEntitlement: async () => (await api.get('/entitlement').expect(200)).body,
  };
}

export async function startTestServer(
  settings: StorageSettings,
  overrides: Partial<AppDependencies> = {},
): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
  const database = createDatabase({ url: settings.DATABASE_URL, logger });
  const storage = { database, mediaDirectory: settings.MEDIA_DIRECTORY };
  const inbox = await startSmtpInbox();
  const app = createApp({
    ...storage,
    logger,
    mailer: createMailer(inbox.url, 'sign-in@moonwake.test'),
    purchaseVerifiers: { appStore: fakePurchaseVerifier },
    rateLimits: DEFAULT_RATE_LIMITS,
    signInCodeSecret: 'test',
    ...overrides,
  });
  const httpServer = await startHttpServer(app, LOOPBACK_ADDRESS);
  const url = `http://127.0.0.1:${httpServer.port}`;
  const api = supertest.agent(url);

  const server: TestServer = {
    ...storage,
    api,
    inbox,
    logLines,
    async requestCode(email) {
      await api.post('/auth/code').send({ email }).expect(204);
      return inbox.getLatestMessage(email)?.code;
    },
    verifyCode: (email, code) => api.post('/auth/verify').send({ email, code }),
    async signIn(email = 'user@example.com') {
      const { body } = await server.verifyCode(email, await server.requestCode(email)).expect(200);
      return createTestUser(url, body);
    },
    async close() {
      await httpServer.close();
      await Promise.all([inbox.close(), database.close()]);
    },
  };
  return server;
}
