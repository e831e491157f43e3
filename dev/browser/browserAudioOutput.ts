import { SECOND_MS } from '@/domain/time/units';
import { createAudioOutput } from '@/platform/audioOutput';
import type { AudioOutput, AudioPlayer, PlayerStatus } from '@/types/platform/audio';
import type { Logger } from '@/types/platform/system';

import type { FakeClock } from '../fakes/fakeClock';
import { createListeners, type Listeners } from '../fakes/listeners';

/** Exceeds the half second by which the browser clock rounds real time. */
const MIN_SKIP_MS = 600;
const LOADING_STATUS: PlayerStatus = { state: 'loading', positionSec: 0, durationSec: 0 };

/** Emits the seconds that the fake clock gains on real time. */
function watchClockSkips(clock: FakeClock): Listeners<number> {
  const skips = createListeners<number>();
  let leadMs = clock.getTime() - Date.now();
  clock.subscribeToTicks(async () => {
    const skippedMs = clock.getTime() - Date.now() - leadMs;
    if (skippedMs < MIN_SKIP_MS) return;
    leadMs += skippedMs;
    await skips.emit(skippedMs / SECOND_MS);
  });
  return skips;
}

/** Reports skipped time as played, and moves the real player there once the clock slows down. */
function followClockSkips(
  player: AudioPlayer,
  isLooping: boolean,
  skips: Listeners<number>,
): AudioPlayer {
  const listeners = createListeners<PlayerStatus>();
  let status = LOADING_STATUS;
  let isPlaying = false;
  let pendingSeek: ReturnType<typeof setTimeout> | undefined;

  function reportStatus(nextStatus: PlayerStatus): Promise<void> {
    status = nextStatus;
    if (status.state !== 'loading') isPlaying = status.state === 'playing';
    return listeners.emit(status);
  }

  function cancelPendingSeek(): void {
    clearTimeout(pendingSeek);
    pendingSeek = undefined;
  }

  function seekTo(positionSec: number): Promise<void> {
    cancelPendingSeek();
    status = { ...status, positionSec };
    return player.seekTo(positionSec);
  }

  const subscriptions = [
    player.subscribe((realStatus) => {
      const { positionSec } = pendingSeek === undefined ? realStatus : status;
      void reportStatus({ ...realStatus, positionSec });
    }),
    skips.subscribe(async (skippedSec) => {
      if (!isPlaying) return;
      if (isLooping) return reportStatus({ ...status, state: 'playing' });
      const positionSec = status.positionSec + skippedSec;
      const hasFinished = status.durationSec > 0 && positionSec >= status.durationSec;
      pendingSeek ??= setTimeout(() => seekTo(status.positionSec));
      await reportStatus({ ...status, positionSec, state: hasFinished ? 'finished' : 'playing' });
    }),
  ];

  return {
    ...player,
    seekTo,
    subscribe: listeners.subscribe,
    play() {
      isPlaying = true;
      player.play();
    },
    pause() {
      isPlaying = false;
      player.pause();
    },
    replaceSource(source) {
      cancelPendingSeek();
      status = LOADING_STATUS;
      player.replaceSource(source);
    },
    release() {
      cancelPendingSeek();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      player.release();
    },
  };
}

/** The phone's implementation, which also runs in a browser, kept in step with the fake clock. */
export function createBrowserAudioOutput(clock: FakeClock, logger: Logger): AudioOutput {
  // expo-audio drops the promise of HTMLMediaElement.play(). It rejects when pause() follows, and
  // when the source fails to load, which the player also reports as a status.
  addEventListener('unhandledrejection', (event) => {
    const { name, message } = event.reason ?? {};
    const isInterruptedPlay = name === 'AbortError' && message.includes('play()');
    const isFailedSource = name === 'NotSupportedError' && message.includes('supported source');
    if (isInterruptedPlay || isFailedSource) event.preventDefault();
  });
  const output = createAudioOutput(logger);
  const skips = watchClockSkips(clock);
  return {
    ...output,
    createPlayer: (source, options) =>
      followClockSkips(output.createPlayer(source, options), options.isLooping, skips),
  };
}
