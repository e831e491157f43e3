import type { Timestamp } from '../time';

export interface MotionBatch {
  /** When the batch ended. Advances with elapsed time even if the wall clock is changed. */
  end: Timestamp;
  /** Acceleration magnitude at 10 Hz, gravity included, in thousandths of g. */
  magnitudesMg: number[];
}

export interface MotionSensor {
  /** Delivers a batch every second, also on a locked phone and when the sensor gave no sample. */
  start(listener: (batch: MotionBatch) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

export interface Microphone {
  /** Delivers 16 kHz mono samples. During an interruption it delivers nothing, or zeros. */
  start(listener: (samples: Int16Array) => void): Promise<void>;
  /** Does nothing if the microphone is not open. */
  stop(): Promise<void>;
}

/** Localized text for the Live Activity on iOS and the ongoing notification on Android. */
export interface LiveStatusContent {
  start: Timestamp;
  title: string;
  /** Null when the phase is unknown. */
  phaseText: string | null;
  alarmText: string;
}

export interface LiveStatus {
  /** Called at the start, then after every epoch and alarm change. */
  show(content: LiveStatusContent): Promise<void>;
  /** Also removes a status left by a killed process. */
  hide(): Promise<void>;
}

interface BackgroundExecutionOptions {
  usesMicrophone: boolean;
  /** Android: the title of the ongoing notification. */
  notificationTitle: string;
  /** iOS: the notification shown while the microphone, which prevents suspension, cannot restart. */
  interruptionText: string;
}

/** Keeps the process running through the night. Started before the sensors and stopped after them. */
export interface BackgroundExecution {
  /** True if the process would be suspended on a locked phone; `start` then keeps the screen on. */
  needsScreenOn(usesMicrophone: boolean): boolean;
  start(options: BackgroundExecutionOptions): Promise<void>;
  /** Also stops a service left by a killed process. */
  stop(): Promise<void>;
}
