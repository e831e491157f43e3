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
}

export interface FakeHealthStore extends HealthStore {
  state: StoreApi<FakeHealthState>;
}

export function createFakeHealthStore({ createState }: FakeContext): FakeHealthStore {
  const state = createState<FakeHealthState>('healthStore', { nights: [], foreignSamples: [] });
  const listOtherNights = (sessionId: string): HealthNight[] =>
    state.getState().nights.filter((night) => night.sessionId !== sessionId);
  return {
    state,
    name: 'Apple Health',
    writeNight: async (night) =>
      state.setState({ nights: [...listOtherNights(night.sessionId), night] }),
    deleteNight: async (sessionId) => state.setState({ nights: listOtherNights(sessionId) }),
    async readSamples(interval, cursor) {
      const samples = state
        .getState()
        .foreignSamples.filter((sample) => getOverlapMinutes(sample, interval) > 0);
      const offset = Number(cursor);
      const nextOffset = offset + PAGE_SIZE;
      return {
        samples: samples.slice(offset, nextOffset),
        nextCursor: nextOffset < samples.length ? String(nextOffset) : null,
      };
    },
  };
}
