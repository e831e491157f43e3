import { MINUTE_MS } from '@/domain/time/units';
import type { SessionDetail } from '@/services/history/historyService';

import type { TestApp } from './testApp';

/** Tracks a short session with one minute of snoring. */
export async function trackSnoringNight(app: TestApp): Promise<SessionDetail | null> {
  const { clock, conditions } = app.platform;
  conditions.setState({ roomSound: 'snoring' });
  const sessionId = await app.startNight({ isSnoreRecordingOn: true });
  await clock.advance(MINUTE_MS);
  conditions.setState({ roomSound: 'noSamples' });
  await clock.advance(20 * MINUTE_MS);
  await app.tracking.stopSession();
  return app.history.findSessionDetail(sessionId);
}
