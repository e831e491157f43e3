import { createSnoreRepository } from '@/database/snoreRepository';
import type { SessionDetail } from '@/services/history/historyService';
import { createClipFiles } from '@/services/snoring/clipFiles';
import { createSnoreArchive, type SnoreArchive } from '@/services/snoring/snoreArchive';

import { buildSegments, buildSleepSession } from './builders';
import type { TestApp } from './testApp';

export const CLIP_SAMPLES = new Int16Array(160).fill(100);

export function createTestSnoreArchive({ platform, database }: TestApp): SnoreArchive {
  return createSnoreArchive({
    ...platform,
    snoreRepository: createSnoreRepository(database),
    clipFiles: createClipFiles(platform),
  });
}

/** Stores a night of Light sleep with one minute of snoring and its clip. */
export async function addSnoringNight(app: TestApp): Promise<SessionDetail | null> {
  const session = buildSleepSession({ isSnoreDetectionOn: true, snoreMinutes: 1 });
  const event = { startSec: 0, durationSec: 60, peakDb: 50, clipSamples: CLIP_SAMPLES };
  await app.history.addSession(session, buildSegments([['light', 480]], session.start));
  await createTestSnoreArchive(app).addEvent(session, event);
  return app.history.findSessionDetail(session.id);
}
