import { readFile } from 'node:fs/promises';

import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { createAppStoreVerifier } from './appStoreVerifier.ts';
import { createPlayStoreVerifier, PLAY_STORE_TIMEOUT_MS } from './playStoreVerifier.ts';
import type { PurchaseVerifier, PurchaseVerifiers } from './purchaseVerifier.ts';
import { getErrorMessage } from '../errors.ts';
import { readJsonFile } from '../jsonFile.ts';
import type { ServerSettings } from '../settings.ts';

const PLAY_STORE_API_URL = 'https://androidpublisher.googleapis.com';
const PLAY_STORE_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

async function loadAppStoreVerifier(
  settings: ServerSettings,
): Promise<PurchaseVerifier | undefined> {
  const { APP_STORE_APP_ID: appId, APP_STORE_ROOT_CERTIFICATE_FILE: filePath } = settings;
  if (!appId || !filePath) return undefined;
  try {
    return createAppStoreVerifier({
      rootCertificate: await readFile(filePath),
      appId,
      acceptSandbox: settings.APP_STORE_ACCEPT_SANDBOX,
      enableOnlineChecks: true,
    });
  } catch (error) {
    throw new Error(`APP_STORE_ROOT_CERTIFICATE_FILE ${filePath}: ${getErrorMessage(error)}`);
  }
}

async function loadPlayStoreVerifier(
  settings: ServerSettings,
): Promise<PurchaseVerifier | undefined> {
  const filePath = settings.PLAY_STORE_SERVICE_ACCOUNT_FILE;
  if (!filePath) return undefined;
  const { data: serviceAccount } = serviceAccountSchema.safeParse(await readJsonFile(filePath));
  if (!serviceAccount) {
    throw new Error(
      `PLAY_STORE_SERVICE_ACCOUNT_FILE ${filePath}: client_email and private_key are required`,
    );
  }
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [PLAY_STORE_SCOPE],
    transporterOptions: { timeout: PLAY_STORE_TIMEOUT_MS },
  });
  return createPlayStoreVerifier({
    apiUrl: PLAY_STORE_API_URL,
    getAuthorizationHeaders: () => client.getRequestHeaders(),
  });
}

/** Returns a verifier for each store that has settings. */
export async function loadStoreVerifiers(settings: ServerSettings): Promise<PurchaseVerifiers> {
  return {
    appStore: await loadAppStoreVerifier(settings),
    playStore: await loadPlayStoreVerifier(settings),
  };
}
