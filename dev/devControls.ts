import { HOUR_MS, SECOND_MS } from '@/domain/time/units';
import { findNextOccurrence } from '@/domain/time/zonedTime';
import type { AppRuntime } from '@/services/appRuntime';
import type { Services } from '@/services/createServices';
import { isAlarmRinging } from '@/stores/alarmStore';
import type { TimeOfDay } from '@/types/time';

import type { FakeServices } from './fakes/createFakeServices';
import { loadSampleHistory } from './sampleHistory/loadSampleHistory';

const NIGHT_WITHOUT_ALARM_MS = 8 * HOUR_MS;

/** What the dev menu and the Playwright tests can do to the simulated phone. */
export interface DevControls {
  fakes: FakeServices;
  getServices(): Services;
  /** Runs the clock to the next occurrence of a local time, stopping early if the alarm rings. */
  advanceTo(time: TimeOfDay): Promise<void>;
  /** Starts a session at bedtime unless one is recording, then runs until the alarm rings. */
  runNightToAlarm(): Promise<void>;
  loadSampleHistory(nightCount: number): Promise<void>;
}

export function createDevControls(fakes: FakeServices, runtime: AppRuntime): DevControls {
  const { clock } = fakes;

  function getServices(): Services {
    const state = runtime.store.getState();
    if (state.status !== 'ready') throw new Error(`The runtime status is "${state.status}".`);
    return state.services;
  }

  function advanceUntilAlarm(durationMs: number): Promise<void> {
    const { store } = getServices().alarm;
    return clock.advance(durationMs, () => isAlarmRinging(store.getState()));
  }

  function advanceTo(time: TimeOfDay): Promise<void> {
    const now = clock.getTime();
    return advanceUntilAlarm(findNextOccurrence(time, now, clock.getTimeZone()) - now);
  }

  async function runNightToAlarm(): Promise<void> {
    const { alarm, profile, sessionSetupStore, tracking } = getServices();
    if (tracking.store.getState().session === null) {
      await advanceTo(profile.getProfile().targetBedtime);
      await tracking.startSession(sessionSetupStore.getState());
    }
    const ringAt = alarm.store.getState().alarm?.ringAt;
    await advanceUntilAlarm(ringAt ? ringAt - clock.getTime() + SECOND_MS : NIGHT_WITHOUT_ALARM_MS);
  }

  return {
    fakes,
    getServices,
    advanceTo,
    runNightToAlarm,
    loadSampleHistory: (nightCount) => loadSampleHistory(getServices(), nightCount),
  };
}
