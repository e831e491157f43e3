import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { sleepTrackingModule } from '@/modules/sleep-tracking';
import type { BackgroundExecution } from '@/types/platform/tracking';

const KEEP_AWAKE_TAG = 'tracking';

/** Only audio capture keeps the process running all night on a locked iPhone. */
export function createBackgroundExecution(): BackgroundExecution {
  return {
    needsScreenOn: (usesMicrophone) => !usesMicrophone,
    async start({ usesMicrophone, interruptionText }) {
      if (usesMicrophone) await sleepTrackingModule.setInterruptionText(interruptionText);
      else await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    },
    stop: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
