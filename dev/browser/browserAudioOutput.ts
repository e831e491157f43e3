import { createAudioOutput } from '@/platform/audioOutput';
import type { AudioOutput } from '@/types/platform/audio';
import type { Logger } from '@/types/platform/system';

import type { FakeClock } from '../fakes/fakeClock';

/** The phone's implementation, which also runs in a browser. */
export function createBrowserAudioOutput(_clock: FakeClock, logger: Logger): AudioOutput {
  // expo-audio drops the promise of HTMLMediaElement.play(), which rejects when pause() follows.
  addEventListener('unhandledrejection', (event) => {
    const isInterruptedPlay =
      event.reason?.name === 'AbortError' && event.reason.message.includes('play()');
    if (isInterruptedPlay) event.preventDefault();
  });
  return createAudioOutput(logger);
}
