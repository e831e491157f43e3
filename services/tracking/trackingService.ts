import pLimit from 'p-limit';

import type { SessionRepository } from '@/database/sessionRepository';
import { isActionStale, planAlarmWindow } from '@/domain/alarm/smartAlarm';
import { createSession, getLatestEnd } from '@/domain/tracking/sessionLifecycle';
import type { TrackingStore } from '@/stores/trackingStore';
import type { PlatformServices } from '@/types/platform';
import type { AlarmActionEvent } from '@/types/platform/alarm';
import type { SessionSetup } from '@/types/sessionSetup';
import type { SleepSession } from '@/types/sleep';

import type { Recorder, Recording } from './recorder';
import type { SessionFinalizer } from './sessionFinalizer';
import type { AlarmService } from '../alarm/alarmService';

type PlatformDependency = 'alarmClock' | 'clock' | 'createUuid' | 'logger' | 'permissions';

interface Dependencies extends Pick<PlatformServices, PlatformDependency> {
  trackingStore: TrackingStore;
  sessionRepository: SessionRepository;
  recorder: Recorder;
  finalizer: SessionFinalizer;
  alarm: AlarmService;
}

/** Runs a night from Start to the Morning Check-in, outside React. */
export interface TrackingService {
  store: TrackingStore;
  /** Does nothing while a session is recording. */
  startSession(setup: SessionSetup): Promise<void>;
  /** Cancels the alarm, scores the session and asks for its Morning Check-in. */
  stopSession(): Promise<void>;
  /** Snooze or Dismiss, from the Alarm screen, a notification or the watch. */
  answerAlarm(event: AlarmActionEvent): Promise<void>;
  dispose(): void;
}

/** Also recovers the session and the alarm of a killed process. */
export async function createTrackingService(dependencies: Dependencies): Promise<TrackingService> {
  const { alarmClock, clock, createUuid, logger, permissions } = dependencies;
  const { trackingStore, sessionRepository, recorder, finalizer, alarm } = dependencies;
  const enqueue = pLimit(1);
  let recording: Recording | null = null;

  async function startSession(setup: SessionSetup): Promise<void> {
    if (trackingStore.getState().session) return;
    // Retries a recovery that failed at launch: the database allows one recording session.
    await finalizer.finalizeInterruptedSession();
    const isMicrophoneGranted = (await permissions.getStatus('microphone')) === 'granted';
    const start = clock.getTime();
    const timeZone = clock.getTimeZone();
    const window = setup.isAlarmOn ? planAlarmWindow(setup, start, timeZone) : null;
    const session: SleepSession = {
      ...createSession({ id: createUuid(), source: 'tracked', start, timeZone }),
      alarmAt: window?.ringAt ?? null,
      smartWindowMin: window ? setup.smartWindowMin : 0,
      soundTitle: setup.sound?.title ?? null,
      isSnoreDetectionOn: setup.isSnoreRecordingOn && isMicrophoneGranted,
    };

    await sessionRepository.save(session);
    try {
      if (window) await alarm.setAlarm({ ...window, sessionId: session.id, toneId: setup.toneId });
      else await alarm.cancelAlarm();
      recording = await recorder.startRecording(session, handleTick);
    } catch (error) {
      await Promise.all([sessionRepository.delete(session.id), alarm.cancelAlarm()]);
      throw error;
    }
    trackingStore.setState({ ...trackingStore.getInitialState(), session });
  }

  async function endRecording(): Promise<void> {
    const { session } = trackingStore.getState();
    if (session === null) return;
    await recording?.stop();
    recording = null;
    await finalizer.finalizeSession(session, clock.getTime());
    trackingStore.setState(trackingStore.getInitialState());
  }

  async function endNight(sessionId: string): Promise<void> {
    await Promise.all([alarm.cancelAlarm(), endRecording()]);
    // An alarm outlives an interrupted session, which the user may have deleted since.
    const session = await sessionRepository.findEnded(sessionId);
    if (session) trackingStore.setState({ checkInSessionId: sessionId });
  }

  async function stopSession(): Promise<void> {
    const { session } = trackingStore.getState();
    if (session) await endNight(session.id);
  }

  async function dismissAlarm(sessionId: string): Promise<void> {
    trackingStore.setState({ isDismissingAlarm: true });
    await endNight(sessionId).finally(() => trackingStore.setState({ isDismissingAlarm: false }));
  }

  async function answerAlarm(event: AlarmActionEvent): Promise<void> {
    const currentAlarm = alarm.store.getState().alarm;
    if (currentAlarm === null || isActionStale(currentAlarm, event)) return;
    if (event.action === 'snooze') await alarm.snoozeAlarm(event.at);
    else await dismissAlarm(currentAlarm.sessionId);
  }

  async function handleTick(): Promise<void> {
    const { session, phase } = trackingStore.getState();
    try {
      await alarm.checkAlarm(phase);
      const isOverdue = session !== null && clock.getTime() >= getLatestEnd(session);
      // `recording` is null after a failed attempt, which must not repeat every second.
      if (isOverdue && recording) await enqueue(endRecording);
    } catch (error) {
      logger.logError('Checking the alarm and the session length failed.', error);
    }
  }

  await finalizer
    .finalizeInterruptedSession()
    .catch((error) => logger.logError('Finalizing the interrupted session failed.', error));
  await alarm
    .restoreAlarm()
    .catch((error) => logger.logError('Restoring the alarm failed.', error));
  // Clock ticks ring an alarm that outlived its session, when no sensor is running.
  const unsubscribeFromTicks = clock.subscribeToTicks(handleTick);
  const unsubscribeFromActions = alarmClock.subscribeToActions((event) =>
    enqueue(answerAlarm, event).catch((error) =>
      logger.logError(`Alarm action "${event.action}" failed.`, error),
    ),
  );

  return {
    store: trackingStore,
    startSession: (setup) => enqueue(startSession, setup),
    stopSession: () => enqueue(stopSession),
    answerAlarm: (event) => enqueue(answerAlarm, event),
    dispose() {
      unsubscribeFromTicks();
      unsubscribeFromActions();
    },
  };
}
