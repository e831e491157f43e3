import { getOverlapMinutes } from '@/domain/time/interval';
import type { HealthNight, HealthSample, HealthStore } from '@/types/platform/health';
import type { StoreApi } from 'zustand';

import type { FakeContext } from './fakeContext';

const PAGE_SIZE = 50;

interface FakeHealthState {
  /** Written by this app. */
  nights: HealthNight[];
  /** Written by other apps. */
  foreignSamples: HealthSample[];
  /** Successful calls of `writeNight`, which reveal a repeated write. */
  writeCount: number;
  shouldFailReads: boolean;
  /** Also applies to deletions. */
  shouldFailWrites: boolean;
}

export interface FakeHealthStore extends HealthStore {
  state: StoreApi<FakeHealthState>;
}

export function createFakeHealthStore({ createState, permissions }: FakeContext): FakeHealthStore {
  const state = createState<FakeHealthState>('healthStore', {
    nights: [],
    foreignSamples: [],
    writeCount: 0,
    shouldFailReads: false,
    shouldFailWrites: false,
  });
  const listOtherNights = (sessionId: string): HealthNight[] =>
    state.getState().nights.filter((night) => night.sessionId !== sessionId);

  async function assertAccess(failureFlag: 'shouldFailReads' | 'shouldFailWrites'): Promise<void> {
    const status = await permissions.getStatus('health');
    if (status !== 'granted') throw new Error(`The health permission is "${status}".`);
    if (state.getState()[failureFlag]) throw new Error(`healthStore.${failureFlag} is true.`);
  }

  return {
    state,
    id: 'appleHealth',
    async writeNight(night) {
      await assertAccess('shouldFailWrites');
      const nights = [...listOtherNights(night.sessionId), night];
      state.setState(({ writeCount }) => ({ nights, writeCount: writeCount + 1 }));
    },
    async deleteNight(sessionId) {
      await assertAccess('shouldFailWrites');
      state.setState({ nights: listOtherNights(sessionId) });
    },
    async readSamples(interval, cursor) {
      await assertAccess('shouldFailReads');
      const { foreignSamples } = state.getState();
      const offset = Number(cursor);
      const nextOffset = offset + PAGE_SIZE;
      return {
        // Filtered after paging, as on a phone, so that an empty page can have a cursor.
        samples: foreignSamples
          .slice(offset, nextOffset)
          .filter((sample) => getOverlapMinutes(sample, interval) > 0),
        nextCursor: nextOffset < foreignSamples.length ? String(nextOffset) : null,
      };
    },
  };
}
