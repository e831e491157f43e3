import type { Page } from '@playwright/test';

import type { EndedSession } from '@/types/sleep';

/** Stores sessions without signals, which is much faster than `loadSampleHistory`. */
export function addSessions(page: Page, sessions: EndedSession[]) {
  return page.evaluate(async (newSessions) => {
    for (const session of newSessions)
      await devControls.getServices().history.addSession(session, []);
  }, sessions);
}
