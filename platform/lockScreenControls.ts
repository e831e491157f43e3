import { Asset } from 'expo-asset';
import type { AudioPlayer as NativePlayer } from 'expo-audio';

import { nowPlayingModule } from '@/modules/now-playing';
import type { LockScreenMetadata } from '@/types/platform/audio';
import type { Logger } from '@/types/platform/system';

export interface LockScreenControls {
  showPlayer(player: NativePlayer, metadata: LockScreenMetadata): void;
  /** Call before releasing `player`. */
  detachPlayer(player: NativePlayer): void;
}

async function resolveArtworkUrl(artwork: string | number): Promise<string | undefined> {
  if (typeof artwork === 'string') return artwork;
  // On Android, fromModule gives a drawable's name as localUri; fromURI copies it to a file.
  const { localUri } = await Asset.fromURI(Asset.fromModule(artwork).uri).downloadAsync();
  return localUri ?? undefined;
}

function activatePlayer(player: NativePlayer, text: { title: string; artist: string }): void {
  // On iOS, each activation adds handlers that expo-audio never removes, so a press would repeat.
  nowPlayingModule?.resetControls();
  const isLooping = player.loop;
  player.setActiveForLockScreen(true, text, {
    showSeekBackward: !isLooping,
    showSeekForward: !isLooping,
    isLiveStream: isLooping,
  });
}

export function createLockScreenControls(logger: Logger): LockScreenControls {
  let currentRequest: { player: NativePlayer } | null = null;

  return {
    showPlayer(player, { title, subtitle: artist, artwork }) {
      // On Android, each activation builds a media session later, and two pending builds crash.
      if (currentRequest?.player === player) player.updateLockScreenMetadata({ title, artist });
      else activatePlayer(player, { title, artist });
      const request = { player };
      currentRequest = request;
      resolveArtworkUrl(artwork)
        .then((artworkUrl) => {
          if (currentRequest !== request) return;
          player.updateLockScreenMetadata({ title, artist, artworkUrl });
        })
        .catch((error) => logger.logError(`Showing the artwork of "${title}" failed.`, error));
    },
    detachPlayer(player) {
      if (currentRequest?.player === player) currentRequest = null;
    },
  };
}
