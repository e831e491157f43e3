import { findNextOccurrence } from '@/domain/time/zonedTime';
import { createServices, type Services } from '@/services/createServices';
import type { SessionSetup } from '@/types/sessionSetup';
import type { TimeOfDay, Timestamp } from '@/types/time';

import { SCHEDULE } from './builders';
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
  type TestPlatform,
} from './testPhone';

/** The real services on a simulated phone, after Onboarding. */
export interface TestApp extends Services {
  platform: TestPlatform;
  /** Starts a session with the default setup (alarm 06:30–07:00) and returns its identifier. */
  startNight(setup?: Partial<SessionSetup>): Promise<string>;
  /** Runs the clock, second by second, to the next occurrence of a local time. */
  advanceTo(time: TimeOfDay): Promise<void>;
  /** Kills the process and launches a new one at `time`, or at once. */
  relaunch(time?: Timestamp): Promise<TestApp>;
}

interface TestAppOptions extends TestPhoneOptions {
  /** An ISO 8601 instant. */
  time?: string;
}

async function launchProcess(phone: TestPhone, launchTime: Timestamp): Promise<TestApp> {
  const platform = phone.startProcess(launchTime);
  const services = await createServices(platform);
  const { clock } = platform;
  return {
    ...services,
    platform,
    async startNight(setup) {
      await services.tracking.startSession({ ...services.sessionSetupStore.getState(), ...setup });
      const { session } = services.tracking.store.getState();
      if (session === null) throw new Error('startSession left trackingStore.session null.');
      return session.id;
    },
    advanceTo: (time) =>
      clock.advance(
        findNextOccurrence(time, clock.getTime(), clock.getTimeZone()) - clock.getTime(),
      ),
    relaunch: (time = clock.getTime()) => launchProcess(phone, time),
  };
}

/** The microphone and notifications are granted; snore recording is off, which keeps tests fast. */
export async function launchTestApp({
  time = '2025-03-10T23:00Z',
  ...options
}: TestAppOptions = {}): Promise<TestApp> {
  const app = await launchProcess(createTestPhone(options), Date.parse(time));
  app.platform.permissions.state.setState({ microphone: 'granted', notifications: 'granted' });
  app.sessionSetupStore.setState({ isSnoreRecordingOn: false });
  await app.profile.createProfile({ ...SCHEDULE, language: 'en' });
  return app;
}
