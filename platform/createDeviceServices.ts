import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createLivePhaseClassifier } from '@/domain/phases/liveClassifier';
import type { PlatformServices } from '@/types/platform';

import { createAlarmClock } from './alarmClock';
import { createAppLifecycle } from './appLifecycle';
import { createAudioOutput } from './audioOutput';
import { createBackgroundExecution } from './backgroundExecution';
import { createBattery } from './battery';
import { createBilling } from './billing';
import { createCipher } from './cipher';
import { createClock } from './clock';
import { readConfiguration } from './configuration';
import { createConnectivity } from './connectivity';
import { createDatabaseFile } from './databaseFile';
import { createDeviceLocale } from './deviceLocale';
import { createDocumentSharing } from './documentSharing';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createHealthPermission, createHealthStore } from './healthStore';
import { createLiveStatus } from './liveStatus';
import { createLogger } from './logger';
import { createMicrophone } from './microphone';
import { createMotionSensor } from './motionSensor';
import { createNotifier } from './notifier';
import { addPauseOnDisconnect } from './pauseOnDisconnect';
import { createPermissions } from './permissions';
import { createSecretStore } from './secretStore';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { createUrlOpener } from './urlOpener';
import { createWatchLink } from './watchLink';

export function createDeviceServices(): PlatformServices {
  const cipher = createCipher();
  const fileStore = createFileStore();
  const logger = createLogger();
  const secretStore = createSecretStore();
  return {
    configuration: readConfiguration(),
    alarmClock: createAlarmClock(),
    appLifecycle: createAppLifecycle(),
    audioOutput: addPauseOnDisconnect(createAudioOutput(logger)),
    backgroundExecution: createBackgroundExecution(),
    battery: createBattery(),
    billing: createBilling(),
    cipher,
    clock: createClock(),
    connectivity: createConnectivity(),
    databaseFile: createDatabaseFile({ secretStore, cipher }),
    deviceLocale: createDeviceLocale(),
    documentSharing: createDocumentSharing(fileStore),
    fileStore,
    haptics: createHaptics(),
    healthStore: createHealthStore(),
    keyValueStorage: AsyncStorage,
    liveStatus: createLiveStatus(),
    logger,
    microphone: createMicrophone(),
    motionSensor: createMotionSensor(),
    notifier: createNotifier(),
    permissions: createPermissions(createHealthPermission()),
    secretStore,
    speechSynthesizer: createSpeechSynthesizer(fileStore),
    urlOpener: createUrlOpener(),
    watchLink: createWatchLink(),
    createLivePhaseClassifier,
    createUuid: randomUUID,
    sendRequest: (request) => fetch(request),
  };
}
