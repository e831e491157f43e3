import { SECOND_MS } from '@/domain/time/units';
import type { MixRequest } from '@/types/playback';
import type { StoreApi } from 'zustand';

import { flushPromises } from './flushPromises';
import { createMediaServer, type MediaServer } from './mediaServer';
import { launchTestApp, type TestApp } from './testApp';

export interface MediaApp extends TestApp {
  server: MediaServer;
  /** Lets pending loads and seeks settle, then runs the clock. */
  advanceSec(durationSec: number): Promise<void>;
  /** The gain, from 0 to 100, of each player that is playing. */
  listAudibleVolumes(): number[];
  /** `expiresAt` is an ISO 8601 instant. */
  grantPremium(expiresAt?: string): void;
}

/** The test app at 22:00, with the catalog of a stand-in server loaded. */
export async function launchMediaApp(server = createMediaServer()): Promise<MediaApp> {
  const app = await launchTestApp({
    time: '2025-03-10T22:00Z',
    sendRequest: (request) => server.sendRequest(request),
  });
  await app.catalog.refresh();
  return {
    ...app,
    server,
    async advanceSec(durationSec) {
      await flushPromises();
      await app.platform.clock.advance(durationSec * SECOND_MS);
    },
    listAudibleVolumes: () =>
      app.platform.audioOutput.players
        .filter(({ status }) => status.state === 'playing')
        .map(({ gain }) => Math.round(gain * 100)),
    grantPremium: (expiresAt = '2026-01-01T00:00Z') =>
      app.account.store.setState({
        entitlement: { premium: true, trialEndsAt: null, expiresAt, source: 'appStore' },
      }),
  };
}

/** Three bundled sounds at 70, 40 and 20 unless overridden. */
export function buildMixRequest(overrides: Partial<MixRequest> = {}): MixRequest {
  return {
    layers: [
      { trackId: 'rain-light', volume: 70 },
      { trackId: 'ocean-slow-waves', volume: 40 },
      { trackId: 'fire-campfire', volume: 20 },
    ],
    masterVolume: 100,
    timerMin: null,
    isDriftOn: false,
    ...overrides,
  };
}

export function waitForState<State>(
  store: StoreApi<State>,
  isReached: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (isReached(store.getState())) return resolve();
    const unsubscribe = store.subscribe((state) => {
      if (!isReached(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
