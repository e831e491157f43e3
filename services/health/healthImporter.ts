import { chunk } from 'simple-statistics';

import type { HealthSyncRepository } from '@/database/healthSyncRepository';
import type { SessionRepository } from '@/database/sessionRepository';
import {
  buildImportedSession,
  mergeCheckIns,
  planImports,
  type NightImport,
} from '@/domain/health/importPlan';
import {
  buildSourceNights,
  MAX_SOURCE_NIGHT_MS,
  type SourceNight,
} from '@/domain/health/sourceNights';
import type { SessionWithSegments } from '@/domain/scores/hypnogram';
import { DAY_MS } from '@/domain/time/units';
import { getLocalDate } from '@/domain/time/zonedTime';
import type { HealthSettingsStore } from '@/stores/healthSettingsStore';
import type { PlatformServices } from '@/types/platform';
import type { HealthSample, HealthSamplePage } from '@/types/platform/health';
import type { TimeInterval, Timestamp } from '@/types/time';

import type { HistoryService } from '../history/historyService';

const FIRST_IMPORT_MS = 90 * DAY_MS;
/** A watch can deliver its samples days late, so every import covers this period again. */
const LATE_SAMPLE_MS = 14 * DAY_MS;
/** Completes the nights at the edges of the import window, in any time zone. */
const WINDOW_MARGIN_MS = MAX_SOURCE_NIGHT_MS + DAY_MS;
/** A batch holds the database while it is written, and then makes the screens load again. */
const NIGHTS_PER_BATCH = 100;

interface Dependencies extends Pick<PlatformServices, 'clock' | 'createUuid' | 'healthStore'> {
  healthSettingsStore: HealthSettingsStore;
  healthSyncRepository: HealthSyncRepository;
  history: HistoryService;
  sessionRepository: SessionRepository;
}

export interface HealthImporter {
  /** An import that is cut short is repeated by the next call. */
  importNights(shouldContinue: () => boolean): Promise<void>;
}

export function createHealthImporter(dependencies: Dependencies): HealthImporter {
  const { clock, createUuid, healthStore, healthSettingsStore, history } = dependencies;
  const repository = dependencies.healthSyncRepository;

  function getImportWindow(now: Timestamp): TimeInterval {
    const { lastReadAt } = healthSettingsStore.getState();
    if (lastReadAt === null) return { start: now - FIRST_IMPORT_MS, end: now };
    return { start: Math.min(lastReadAt, now) - LATE_SAMPLE_MS, end: now };
  }

  async function readNights({ start, end }: TimeInterval): Promise<SourceNight[]> {
    const interval = { start: start - WINDOW_MARGIN_MS, end };
    const pages: HealthSample[][] = [];
    let cursor: string | null = null;
    do {
      const page: HealthSamplePage = await healthStore.readSamples(interval, cursor);
      pages.push(page.samples);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return buildSourceNights(pages.flat()).filter((night) => night.end > start && night.end <= end);
  }

  async function listImports(nights: SourceNight[], window: TimeInterval): Promise<NightImport[]> {
    const start = window.start - WINDOW_MARGIN_MS;
    const sessions = await history.listSessions({
      firstDate: getLocalDate(start, clock.getTimeZone()),
      lastDate: getLocalDate(window.end + WINDOW_MARGIN_MS, clock.getTimeZone()),
    });
    return planImports(nights, sessions, await repository.listDeletedNights(start));
  }

  function buildEntry({ night, replacedSessions }: NightImport): SessionWithSegments {
    const { segments, ...measurements } = night;
    const identity = {
      id: replacedSessions.at(0)?.id ?? createUuid(),
      timeZone: replacedSessions.at(0)?.timeZone ?? clock.getTimeZone(),
      ...mergeCheckIns(replacedSessions),
    };
    return { session: buildImportedSession(measurements, identity), segments };
  }

  /** Moves their check-ins first, so that a later failure loses none. */
  async function deleteSupersededSessions({ replacedSessions }: NightImport): Promise<void> {
    const [keptSession, ...supersededSessions] = replacedSessions;
    if (supersededSessions.length === 0) return;
    await dependencies.sessionRepository.saveCheckIn(
      keptSession.id,
      mergeCheckIns(replacedSessions),
    );
    for (const { id } of supersededSessions) await repository.deleteSupersededSession(id);
  }

  async function saveBatch(imports: NightImport[]): Promise<void> {
    for (const nightImport of imports) await deleteSupersededSessions(nightImport);
    await history.addSessions(imports.map(buildEntry));
  }

  return {
    async importNights(shouldContinue) {
      if (!shouldContinue()) return;
      const window = getImportWindow(clock.getTime());
      const nights = await readNights(window);
      let expectedRevision = history.store.getState().revision;
      for (const batch of chunk(await listImports(nights, window), NIGHTS_PER_BATCH)) {
        // Any other change to the history invalidates the plan, and has queued another sync.
        if (!shouldContinue() || history.store.getState().revision !== expectedRevision) return;
        await saveBatch(batch);
        expectedRevision += 1;
      }
      if (shouldContinue()) healthSettingsStore.setState({ lastReadAt: window.end });
    },
  };
}
