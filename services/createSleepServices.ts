import { createAlarmRepository } from '@/database/alarmRepository';
import { createEpochRepository } from '@/database/epochRepository';
import { createNoticeRepository } from '@/database/noticeRepository';
import { createSessionRepository } from '@/database/sessionRepository';
import { createSnoreRepository } from '@/database/snoreRepository';
import { createAlarmStore } from '@/stores/alarmStore';
import { createHistoryStore } from '@/stores/historyStore';
import { createTrackingStore } from '@/stores/trackingStore';

import { createAlarmService, type AlarmService } from './alarm/alarmService';
import type { CoreServices } from './createCoreServices';
import { createHistoryService, type HistoryService } from './history/historyService';
import { createNoticeService, type NoticeService } from './history/noticeService';
import { createClipFiles } from './snoring/clipFiles';
import { createClipPlayer, type ClipPlayer } from './snoring/clipPlayer';
import { createSnoreArchive } from './snoring/snoreArchive';
import { startBatteryMonitor } from './tracking/batteryMonitor';
import { startLiveStatusUpdates } from './tracking/liveStatusUpdater';
import { createRecorder } from './tracking/recorder';
import { createSessionFinalizer, type SessionFinalizer } from './tracking/sessionFinalizer';
import { createTrackingService, type TrackingService } from './tracking/trackingService';
import { startWatchSync } from './watch/watchSync';

export interface SleepServices {
  alarm: AlarmService;
  clipPlayer: ClipPlayer;
  finalizer: SessionFinalizer;
  history: HistoryService;
  notices: NoticeService;
  tracking: TrackingService;
}

export async function createSleepServices(core: CoreServices): Promise<SleepServices> {
  const { platform, database, locale, profile, previewPlayer, sessionSetupStore, onDispose } = core;
  const dependencies = {
    ...platform,
    profile,
    previewPlayer,
    sessionSetupStore,
    clipFiles: createClipFiles(platform),
    alarmRepository: createAlarmRepository(database),
    epochRepository: createEpochRepository(database),
    noticeRepository: createNoticeRepository(database),
    sessionRepository: createSessionRepository(database),
    snoreRepository: createSnoreRepository(database),
    alarmStore: createAlarmStore(),
    historyStore: createHistoryStore(),
    localeStore: locale.store,
    trackingStore: createTrackingStore(),
  };

  const snoreArchive = createSnoreArchive(dependencies);
  const history = createHistoryService({ ...dependencies, snoreArchive });
  const notices = createNoticeService(dependencies);
  const finalizer = createSessionFinalizer({ ...dependencies, history, notices });
  const recorder = createRecorder({ ...dependencies, snoreArchive });
  const alarm = createAlarmService(dependencies);
  const tracking = await createTrackingService({ ...dependencies, recorder, finalizer, alarm });

  onDispose(startLiveStatusUpdates(dependencies));
  onDispose(startBatteryMonitor(dependencies));
  onDispose(startWatchSync({ ...dependencies, answerAlarm: tracking.answerAlarm }));
  onDispose(tracking.dispose);

  return {
    alarm,
    clipPlayer: createClipPlayer(dependencies),
    finalizer,
    history,
    notices,
    tracking,
  };
}
