import { createLivePhaseClassifier } from '@/domain/phases/liveClassifier';
import type { LivePhaseClassifier } from '@/types/epoch';
import type { PlatformServices } from '@/types/platform';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand';

import { createFakeAlarmClock, type FakeAlarmClock } from './fakeAlarmClock';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import { createFakeDocumentSharing, type FakeDocumentSharing } from './fakeDocumentSharing';
import { createFakeFileStore, type BlobStorage } from './fakeFileStore';
import { createFakeHealthStore, type FakeHealthStore } from './fakeHealthStore';
import { createFakeLiveStatus, type FakeLiveStatus } from './fakeLiveStatus';
import { createFakeMicrophone, type FakeMicrophone } from './fakeMicrophone';
import { createFakeMotionSensor } from './fakeMotionSensor';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './fakeSpeechSynthesizer';
import type { CreateFakeState } from './fakeState';
import {
  createFakeKeyValueStorage,
  createFakeSecretStore,
  type FakeKeyValueStorage,
  type FakeSecretStore,
} from './fakeStorage';
import { createFakeUrlOpener, type FakeUrlOpener } from './fakeUrlOpener';
import { createFakeWatchLink, type FakeWatchLink } from './fakeWatchLink';
import { DEFAULT_CONDITIONS, type PhoneConditions } from './phoneConditions';

type HostService =
  | 'appLifecycle'
  | 'audioOutput'
  | 'cipher'
  | 'configuration'
  | 'databaseFile'
  | 'deviceLocale'
  | 'logger'
  | 'sendRequest';

/** What differs between the browser and Jest. */
export interface FakeHost extends Pick<PlatformServices, HostService> {
  clock: FakeClock;
  blobStorage: BlobStorage;
  createState: CreateFakeState;
}

export interface FakeServices extends PlatformServices {
  conditions: StoreApi<PhoneConditions>;
  alarmClock: FakeAlarmClock;
  billing: FakeBilling;
  clock: FakeClock;
  documentSharing: FakeDocumentSharing;
  healthStore: FakeHealthStore;
  keyValueStorage: FakeKeyValueStorage;
  liveStatus: FakeLiveStatus;
  microphone: FakeMicrophone;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  secretStore: FakeSecretStore;
  speechSynthesizer: FakeSpeechSynthesizer;
  urlOpener: FakeUrlOpener;
  watchLink: FakeWatchLink;
}

function createForceableClassifier(conditions: StoreApi<PhoneConditions>): LivePhaseClassifier {
  const classifier = createLivePhaseClassifier();
  return {
    classifyEpoch(signals) {
      const phase = classifier.classifyEpoch(signals);
      return conditions.getState().forcedPhase ?? phase;
    },
  };
}

export function createFakeServices({ blobStorage, createState, ...host }: FakeHost): FakeServices {
  const conditions = createState('conditions', DEFAULT_CONDITIONS);
  const network = createFakeNetwork(conditions, host.sendRequest);
  const permissions = createFakePermissions(createState);
  const sharedServices = {
    ...host,
    ...network,
    permissions,
    fileStore: createFakeFileStore(blobStorage, network.sendRequest),
    secretStore: createFakeSecretStore(createState),
  };
  const context = { ...sharedServices, createState };

  return {
    ...sharedServices,
    conditions,
    alarmClock: createFakeAlarmClock(createState, conditions, permissions),
    backgroundExecution: {
      needsScreenOn: (usesMicrophone) =>
        conditions.getState().needsMicrophoneWhenLocked && !usesMicrophone,
      start: async () => {},
      stop: async () => {},
    },
    battery: {
      async getStatus() {
        const { batteryPercent, isCharging } = conditions.getState();
        return { percent: batteryPercent, isCharging };
      },
    },
    billing: createFakeBilling(context),
    documentSharing: createFakeDocumentSharing(context),
    haptics: { play: async () => {} },
    healthStore: createFakeHealthStore(context),
    keyValueStorage: createFakeKeyValueStorage(createState, 'keyValueStorage'),
    liveStatus: createFakeLiveStatus(),
    microphone: createFakeMicrophone(host.clock, conditions),
    motionSensor: createFakeMotionSensor(host.clock, conditions),
    notifier: createFakeNotifier(createState, permissions),
    speechSynthesizer: createFakeSpeechSynthesizer(context),
    urlOpener: createFakeUrlOpener(),
    watchLink: createFakeWatchLink(),
    createLivePhaseClassifier: () => createForceableClassifier(conditions),
    createUuid: () => createUuid(),
  };
}
