import type { ComponentType } from 'react';

import type { LivePhaseClassifier } from '../epoch';
import type { AlarmClock, Notifier } from './alarm';
import type { AudioOutput, SpeechSynthesizer } from './audio';
import type { Billing } from './billing';
import type { HealthStore } from './health';
import type { DatePickerProps, TimePickerProps } from './pickers';
import type { DocumentSharing, UrlOpener } from './sharing';
import type { Cipher, DatabaseFile, FileStore, KeyValueStorage, SecretStore } from './storage';
import type {
  AppLifecycle,
  Battery,
  Clock,
  Connectivity,
  DeviceLocale,
  Haptics,
  Logger,
  Permissions,
} from './system';
import type { BackgroundExecution, LiveStatus, Microphone, MotionSensor } from './tracking';
import type { WatchLink } from './watch';

export interface AppConfiguration {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
  version: string;
}

/** Everything that an entry point hands to the app's services. */
export interface PlatformServices {
  configuration: AppConfiguration;
  alarmClock: AlarmClock;
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  backgroundExecution: BackgroundExecution;
  battery: Battery;
  billing: Billing;
  cipher: Cipher;
  clock: Clock;
  connectivity: Connectivity;
  databaseFile: DatabaseFile;
  deviceLocale: DeviceLocale;
  documentSharing: DocumentSharing;
  fileStore: FileStore;
  haptics: Haptics;
  healthStore: HealthStore;
  keyValueStorage: KeyValueStorage;
  liveStatus: LiveStatus;
  logger: Logger;
  microphone: Microphone;
  motionSensor: MotionSensor;
  notifier: Notifier;
  permissions: Permissions;
  secretStore: SecretStore;
  speechSynthesizer: SpeechSynthesizer;
  urlOpener: UrlOpener;
  watchLink: WatchLink;
  createLivePhaseClassifier(): LivePhaseClassifier;
  createUuid(): string;
  sendRequest(request: Request): Promise<Response>;
}

/** The native controls that an entry point hands to the screens. */
export interface PlatformComponents {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
