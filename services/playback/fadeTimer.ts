import { FADE_MS, getFadeGain } from '@/domain/playback/gain';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';
import type { PlaybackProgressStore } from '@/stores/playbackProgressStore';
import type { Clock } from '@/types/platform/system';
import type { Timestamp } from '@/types/time';

/** Counts playing time between player events, as a locked Android phone runs no JavaScript timer. */
export interface FadeTimer {
  /** Null turns the countdown off. */
  restart(minutes: number | null): void;
  /** Skips to the fade, unless it has already begun. */
  startFade(): void;
  isFading(): boolean;
  /** Counts the time since the previous call. */
  advance(): void;
  /** Leaves the time until the next `advance` uncounted. */
  pause(): void;
  /** 1 before the fade, and 0 once the time is up. */
  getGain(): number;
  getPlayedMs(): number;
}

export function createFadeTimer(clock: Clock, progressStore: PlaybackProgressStore): FadeTimer {
  let playedMs = 0;
  let remainingMs = Infinity;
  let lastEventTime: Timestamp | null = null;

  function setRemainingMs(durationMs: number): void {
    remainingMs = Math.max(0, durationMs);
    const timerRemainingSec = remainingMs === Infinity ? null : Math.ceil(remainingMs / SECOND_MS);
    if (timerRemainingSec === progressStore.getState().timerRemainingSec) return;
    progressStore.setState({ timerRemainingSec });
  }

  function countDownFrom(durationMs: number): void {
    if (lastEventTime !== null) lastEventTime = clock.getTime();
    setRemainingMs(durationMs);
  }

  return {
    restart: (minutes) => countDownFrom(minutes === null ? Infinity : minutes * MINUTE_MS),
    startFade: () => countDownFrom(Math.min(remainingMs, FADE_MS)),
    isFading: () => remainingMs <= FADE_MS,
    advance() {
      const time = clock.getTime();
      const elapsedMs = Math.max(0, time - (lastEventTime ?? time));
      lastEventTime = time;
      playedMs += elapsedMs;
      setRemainingMs(remainingMs - elapsedMs);
    },
    pause() {
      lastEventTime = null;
    },
    getGain: () => getFadeGain(remainingMs),
    getPlayedMs: () => playedMs,
  };
}
