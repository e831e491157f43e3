import type { components } from '@/types/api.generated';
import type { Entitlement } from '@/types/entitlement';

import { flushPromises } from './flushPromises';
import { launchTestApp, type TestApp } from './testApp';

type ErrorCode = components['schemas']['ErrorCode'];

const SERVER_TIME = '2025-03-10T23:00:00.000Z';

export const PREMIUM_ENTITLEMENT: Entitlement = {
  premium: true,
  trialEndsAt: null,
  expiresAt: '2025-04-10T23:00:00.000Z',
  source: 'playStore',
};

/** Stands in for the account routes, with one account and a clock that stands still. */
export interface AccountServer {
  entitlement: Entitlement;
  /** Makes a route, such as `POST /purchases`, answer with an error. */
  errorCodes: Record<string, ErrorCode>;
  requestedRoutes: string[];
  sendRequest(request: Request): Promise<Response>;
}

function createErrorResponse(code: ErrorCode): Response {
  return Response.json({ code, message: code }, { status: 400 });
}

export function createAccountServer(): AccountServer {
  async function verifyPurchase(request: Request): Promise<Response> {
    const { store, receipt } = await request.json();
    const { expiresAt, isTrial } = JSON.parse(receipt);
    const premium = expiresAt > SERVER_TIME;
    server.entitlement = {
      premium,
      expiresAt,
      trialEndsAt: isTrial ? expiresAt : null,
      source: store,
    };
    return premium ? Response.json(server.entitlement) : createErrorResponse('invalidPurchase');
  }

  const server: AccountServer = {
    entitlement: { premium: false, trialEndsAt: null, expiresAt: null, source: 'none' },
    errorCodes: {},
    requestedRoutes: [],
    async sendRequest(request) {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      server.requestedRoutes.push(route);
      if (route in server.errorCodes) return createErrorResponse(server.errorCodes[route]);
      if (route === 'GET /tracks') return Response.json({ tracks: [] });
      if (route === 'POST /auth/verify') {
        return Response.json({
          token: 'token-1',
          account: { id: 'account-1', email: 'user@example.com' },
        });
      }
      if (request.headers.get('Authorization') !== 'Bearer token-1')
        return createErrorResponse('unauthorized');
      if (route === 'GET /entitlement') return Response.json(server.entitlement);
      if (route === 'POST /purchases') return verifyPurchase(request);
      return new Response(null, { status: 204 });
    },
  };
  return server;
}

export async function launchSignedInApp(
  entitlement?: Entitlement,
): Promise<{ app: TestApp; server: AccountServer }> {
  const server = createAccountServer();
  if (entitlement) server.entitlement = entitlement;
  const app = await launchTestApp({
    time: SERVER_TIME,
    sendRequest: (request) => server.sendRequest(request),
  });
  await app.account.verifyCode('user@example.com', '123456');
  await flushPromises();
  return { app, server };
}

export function isPremium(app: TestApp): boolean {
  return app.entitlement.store.getState().limits.isPremium;
}

/** Starts the yearly plan's trial, or buys the plan if the trial has been used. */
export async function buyYearlyPlan(app: TestApp): Promise<string> {
  const [plan] = await app.platform.billing.getPlans();
  return app.subscription.buyPlan(plan, () => true);
}
