import { createEpochRepository } from '@/database/epochRepository';
import { createSessionRepository } from '@/database/sessionRepository';
import { createSnoreRepository } from '@/database/snoreRepository';
import { computeMotionStatistics } from '@/domain/phases/motionStatistics';
import { addDays } from '@/domain/time/localDate';
import { getLocalDate } from '@/domain/time/zonedTime';
import type { NightResults } from '@/domain/tracking/nightAnalyzer';
import { createSession } from '@/domain/tracking/sessionLifecycle';
import type { Services } from '@/services/createServices';
import { createClipFiles } from '@/services/snoring/clipFiles';
import { createSnoreArchive } from '@/services/snoring/snoreArchive';
import { EPOCH_MS, EPOCH_SEC, type Epoch } from '@/types/epoch';
import type { SleepSession } from '@/types/sleep';

import { analyzeScene, SCENE_SEC } from './roomScenes';
import { planSampleNight, type SampleNightPlan } from './sampleNightPlan';
import { createMotionSimulator } from '../signals/motionSimulator';

const SCENE_VARIANT_COUNT = 3;

function generateEpochs(plan: SampleNightPlan, scenes: NightResults[]): Epoch[] {
  const simulator = createMotionSimulator(plan.seed);
  const sounds = scenes.flatMap(({ epochs }) => epochs.map(({ sound }) => sound));
  return Array.from({ length: (plan.end - plan.start) / EPOCH_MS }, (_, index) => {
    const magnitudesMg: number[] = [];
    for (let second = 0; second < EPOCH_SEC; second++)
      magnitudesMg.push(...simulator.generateSecond());
    const motion = computeMotionStatistics(magnitudesMg);
    return { start: plan.start + index * EPOCH_MS, motion, sound: sounds[index] ?? null };
  });
}

async function saveSnoring(
  { database, platform }: Services,
  session: SleepSession,
  scenes: NightResults[],
): Promise<void> {
  const archive = createSnoreArchive({
    ...platform,
    snoreRepository: createSnoreRepository(database),
    clipFiles: createClipFiles(platform),
  });
  for (const [index, { snoreEvents, breathingPauses }] of scenes.entries()) {
    const moveToScene = <Item extends { startSec: number }>(item: Item): Item => ({
      ...item,
      startSec: item.startSec + index * SCENE_SEC,
    });
    await archive.addPauses(session, breathingPauses.map(moveToScene));
    for (const event of snoreEvents) await archive.addEvent(session, moveToScene(event));
  }
}

/** Scores generated signals into one night for each recent date that has none. */
export async function loadSampleHistory(services: Services, nightCount: number): Promise<void> {
  const { database, finalizer, history, platform, profile } = services;
  const now = platform.clock.getTime();
  const timeZone = platform.clock.getTimeZone();
  const today = getLocalDate(now, timeZone);
  const hasTodaysNightEnded = planSampleNight(today, profile.getProfile(), timeZone).end <= now;
  const lastDate = hasTodaysNightEnded ? today : addDays(today, -1);
  const analyzedScenes: Record<string, NightResults> = {};

  for (let age = nightCount - 1; age >= 0; age--) {
    const date = addDays(lastDate, -age);
    if ((await history.listSessions({ firstDate: date, lastDate: date })).length > 0) continue;

    const plan = planSampleNight(date, profile.getProfile(), timeZone);
    const scenes = plan.scenes.map((scene, index) => {
      const variant = index % SCENE_VARIANT_COUNT;
      return (analyzedScenes[`${scene}${variant}`] ??= analyzeScene(scene, variant + 1));
    });
    const { start, mood, tags, soundTitle } = plan;
    const emptySession = createSession({
      id: platform.createUuid(),
      source: 'tracked',
      start,
      timeZone,
    });
    const session = { ...emptySession, mood, tags, soundTitle, isSnoreDetectionOn: true };
    await createSessionRepository(database).save(session);
    await createEpochRepository(database).save(session.id, generateEpochs(plan, scenes));
    await saveSnoring(services, session, scenes);
    await finalizer.finalizeSession(session, plan.end);
  }
}
