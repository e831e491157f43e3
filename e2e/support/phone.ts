import { expect, type Page } from '@playwright/test';

import type { DevControls } from '@/dev/devControls';
import type { PhoneConditions } from '@/dev/fakes/phoneConditions';
import type { PermissionName, PermissionStatus } from '@/types/platform/system';

declare global {
  const devControls: DevControls;
}

const HOLD_MS = 1600;

/** Drives the simulated phone around the app. Tests operate the app itself through `page`. */
export function createPhone(page: Page) {
  async function launch(path = '/') {
    await page.goto(path);
    await expect(page.getByRole('heading').or(page.getByRole('group')).first()).toBeVisible();
  }

  return {
    /** Also relaunches: loading a page kills the previous process. */
    launch,

    /** Opens Home as a user who has finished Onboarding and granted every permission but health. */
    async launchOnboarded() {
      await launch();
      await page.evaluate(async () => {
        const { locale, profile } = devControls.getServices();
        const { language } = locale.store.getState();
        devControls.fakes.permissions.state.setState({
          microphone: 'granted',
          motion: 'granted',
          notifications: 'granted',
        });
        await profile.createProfile({
          goalHours: 8,
          targetBedtime: '23:00',
          targetWake: '07:00',
          language,
        });
      });
      await expect(page.getByRole('tab').first()).toBeVisible();
    },

    setConditions: (conditions: Partial<PhoneConditions>) =>
      page.evaluate((changes) => devControls.fakes.conditions.setState(changes), conditions),

    setPermission: (name: PermissionName, status: PermissionStatus) =>
      page.evaluate((changes) => devControls.fakes.permissions.state.setState(changes), {
        [name]: status,
      }),

    advanceMinutes: (minutes: number) =>
      page.evaluate((durationMs) => devControls.fakes.clock.advance(durationMs), minutes * 60_000),

    /** Skips the time in between, as when the phone is put away. */
    jumpTo: (instant: string) =>
      page.evaluate((time) => devControls.fakes.clock.jumpTo(time), Date.parse(instant)),

    /** Stops early if the alarm rings. */
    advanceTo: (time: string) => page.evaluate((target) => devControls.advanceTo(target), time),

    runNightToAlarm: () => page.evaluate(() => devControls.runNightToAlarm()),

    loadSampleHistory: (nightCount: number) =>
      page.evaluate((count) => devControls.loadSampleHistory(count), nightCount),

    holdButton: (name: string) => page.getByRole('button', { name }).click({ delay: HOLD_MS }),

    pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
  };
}

export type Phone = ReturnType<typeof createPhone>;
