import type {
  AudioOutput,
  AudioPlayer,
  AudioSource,
  LockScreenMetadata,
  PlayerStatus,
} from '@/types/platform/audio';
import type { Clock } from '@/types/platform/system';

import { createListeners } from '../fakes/listeners';

const DEFAULT_DURATION_SEC = 1200;

/** Plays in the fake clock's time. */
interface FakePlayer extends AudioPlayer {
  source: AudioSource;
  status: PlayerStatus;
  gain: number;
  lockScreenMetadata: LockScreenMetadata | null;
  /** Changes the status as the system would, for example during a call. */
  reportStatus(changes: Partial<PlayerStatus>): Promise<void>;
}

export interface FakeAudioOutput extends AudioOutput {
  /** The players that have not been released, oldest first. */
  players: FakePlayer[];
  disconnectHeadphones(): Promise<void>;
}

export function createFakeAudioOutput(clock: Clock): FakeAudioOutput {
  const players: FakePlayer[] = [];
  const disconnects = createListeners<void>();

  function createPlayer(source: AudioSource, { isLooping }: { isLooping: boolean }): FakePlayer {
    const listeners = createListeners<PlayerStatus>();
    const stopTicking = clock.subscribeToTicks(async () => {
      if (player.status.state !== 'playing') return;
      const positionSec = player.status.positionSec + 1;
      const hasFinished = !isLooping && positionSec >= player.status.durationSec;
      await player.reportStatus({ positionSec, state: hasFinished ? 'finished' : 'playing' });
    });
    const player: FakePlayer = {
      source,
      status: { state: 'paused', positionSec: 0, durationSec: DEFAULT_DURATION_SEC },
      gain: 1,
      lockScreenMetadata: null,
      reportStatus(changes) {
        player.status = { ...player.status, ...changes };
        return listeners.emit(player.status);
      },
      play: () => void player.reportStatus({ state: 'playing' }),
      pause: () => void player.reportStatus({ state: 'paused' }),
      seekTo: (positionSec) => player.reportStatus({ positionSec }),
      replaceSource(nextSource) {
        player.source = nextSource;
        void player.reportStatus({ state: 'paused', positionSec: 0 });
      },
      setGain: (gain) => (player.gain = gain),
      showOnLockScreen: (metadata) => (player.lockScreenMetadata = metadata),
      subscribe: listeners.subscribe,
      release() {
        stopTicking();
        players.splice(players.indexOf(player), 1);
      },
    };
    players.push(player);
    // A real player reports its status once it has loaded.
    void Promise.resolve().then(() => player.reportStatus({}));
    return player;
  }

  return {
    players,
    createPlayer,
    subscribeToDisconnect: disconnects.subscribe,
    disconnectHeadphones: disconnects.emit,
    isAnyPlayerPlaying: () => players.some(({ status }) => status.state === 'playing'),
  };
}
