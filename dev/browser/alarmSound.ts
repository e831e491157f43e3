import { ALARM_TONE_ASSETS } from '@/data/alarmTones';

import type { FakeServices } from '../fakes/createFakeServices';

const INITIAL_GAIN = 0.1;
const RAMP_MS = 30_000;

/** Makes the fake alarm audible, with the rising volume of the native one. */
export function startAlarmSound({ alarmClock, audioOutput, clock }: FakeServices): void {
  let stopSound: (() => void) | undefined;

  alarmClock.state.subscribe(({ ringing }) => {
    stopSound?.();
    stopSound = undefined;
    if (ringing === null) return;

    const player = audioOutput.createPlayer(
      { assetId: ALARM_TONE_ASSETS[ringing.toneId] },
      { isLooping: true },
    );
    const start = clock.getTime();
    const updateGain = (): void =>
      player.setGain(Math.min(1, INITIAL_GAIN + (clock.getTime() - start) / RAMP_MS));
    const unsubscribe = clock.subscribeToTicks(updateGain);
    updateGain();
    player.play();
    stopSound = () => {
      unsubscribe();
      player.release();
    };
  });
}
