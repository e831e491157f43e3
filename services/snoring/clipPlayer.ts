import type { PlatformServices } from '@/types/platform';
import type { FileLocation } from '@/types/platform/storage';
import type { SnoreClip } from '@/types/sleep';

import type { ClipFiles } from './clipFiles';
import type { PreviewPlayer } from '../preview/previewPlayer';

interface Dependencies extends Pick<PlatformServices, 'createUuid' | 'fileStore'> {
  clipFiles: ClipFiles;
  previewPlayer: PreviewPlayer;
}

export interface ClipPlayer {
  /** Plays through the preview player, with the clip's `fileName` as the identifier. */
  playClip(clip: SnoreClip): Promise<void>;
}

export function createClipPlayer(dependencies: Dependencies): ClipPlayer {
  const { createUuid, fileStore, clipFiles, previewPlayer } = dependencies;
  return {
    async playClip({ fileName }) {
      // Native players cannot play from memory, so the plaintext exists only during playback.
      const plaintextFile: FileLocation = { directory: 'temporary', name: `${createUuid()}.wav` };
      try {
        await fileStore.write(plaintextFile, await clipFiles.read(fileName));
        await previewPlayer.play(fileName, { uri: await fileStore.getUri(plaintextFile) });
      } finally {
        await fileStore.delete(plaintextFile);
      }
    },
  };
}
