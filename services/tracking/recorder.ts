import pLimit from 'p-limit';

import { createNightAnalyzer } from '@/domain/tracking/nightAnalyzer';
import { i18n } from '@/i18n';
import { isAlarmRinging, type AlarmStore } from '@/stores/alarmStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { PlatformServices } from '@/types/platform';
import type { MotionBatch } from '@/types/platform/tracking';
import type { SleepSession } from '@/types/sleep';

import { createResultWriter, type ResultWriterDependencies } from './resultWriter';

type PlatformDependency =
  | 'audioOutput'
  | 'backgroundExecution'
  | 'createLivePhaseClassifier'
  | 'logger'
  | 'microphone'
  | 'motionSensor';

interface Dependencies
  extends Pick<PlatformServices, PlatformDependency>, ResultWriterDependencies {
  alarmStore: AlarmStore;
  trackingStore: TrackingStore;
}

export interface Recording {
  /** Closes the sensors and stores what remains. */
  stop(): Promise<void>;
}

/** Connects the sensors to the analyzer, and stores each result as soon as it is complete. */
export interface Recorder {
  /** `onTick` runs every second, driven by native events, so it also runs on a locked phone. */
  startRecording(session: SleepSession, onTick: () => Promise<void>): Promise<Recording>;
}

export function createRecorder(dependencies: Dependencies): Recorder {
  const { audioOutput, backgroundExecution, logger, microphone, motionSensor } = dependencies;
  const { alarmStore, trackingStore } = dependencies;

  async function closeSensors(): Promise<void> {
    for (const resource of [microphone, motionSensor, backgroundExecution]) {
      await resource.stop().catch((error) => logger.logError('Closing a sensor failed.', error));
    }
  }

  async function startRecording(
    session: SleepSession,
    onTick: () => Promise<void>,
  ): Promise<Recording> {
    const analyzer = createNightAnalyzer(session.start, dependencies.createLivePhaseClassifier());
    const enqueue = pLimit(1);
    const writeResults = createResultWriter(dependencies, session);

    async function saveResults(): Promise<void> {
      const results = analyzer.takeResults();
      const { epochs, snoreEvents, breathingPauses } = results;
      if (epochs.length + snoreEvents.length + breathingPauses.length === 0) return;
      trackingStore.setState((state) => ({
        ...analyzer.getLiveState(),
        epochCount: state.epochCount + epochs.length,
        snoreEventCount: state.snoreEventCount + snoreEvents.length,
      }));
      await enqueue(writeResults, results);
    }

    async function handleMotion(batch: MotionBatch): Promise<void> {
      // The alarm's own vibration is not the sleeper's movement.
      const isVibrating = isAlarmRinging(alarmStore.getState());
      analyzer.addMotion(isVibrating ? { ...batch, magnitudesMg: [] } : batch);
      await saveResults();
      await onTick();
    }

    function handleAudio(samples: Int16Array): void {
      const isAppAudible =
        audioOutput.isAnyPlayerPlaying() || isAlarmRinging(alarmStore.getState());
      analyzer.addAudio(samples, { isAppAudible });
    }

    const usesMicrophone = session.isSnoreDetectionOn;
    try {
      await backgroundExecution.start({
        usesMicrophone,
        notificationTitle: i18n.t('tracking.title'),
        interruptionText: i18n.t('tracking.microphoneInterrupted'),
      });
      await motionSensor.start(handleMotion);
    } catch (error) {
      await closeSensors();
      throw error;
    }
    if (usesMicrophone) {
      await microphone
        .start(handleAudio)
        .catch((error) => logger.logError('The microphone failed; tracking motion only.', error));
    }

    return {
      async stop() {
        await closeSensors();
        analyzer.flush();
        await enqueue(writeResults, analyzer.takeResults());
      },
    };
  }

  return { startRecording };
}
