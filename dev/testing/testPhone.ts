import type { PlatformServices } from '@/types/platform';
import type { Timestamp } from '@/types/time';
import { createStore, type StoreApi } from 'zustand';

import { createFakeAudioOutput, type FakeAudioOutput } from './fakeAudioOutput';
import { createMemoryDatabaseFile } from './memoryDatabaseFile';
import { createWebCipher } from './webCipher';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeClock } from '../fakes/fakeClock';
import type { BlobStorage } from '../fakes/fakeFileStore';
import { createListeners } from '../fakes/listeners';

export interface TestPlatform extends FakeServices {
  audioOutput: FakeAudioOutput;
  loggedErrors: { message: string; error: unknown }[];
  setInForeground(isInForeground: boolean): Promise<void>;
}

export interface TestPhoneOptions {
  /** UTC by default. */
  timeZone?: string;
  /** Plays the server. By default it is unreachable. */
  sendRequest?: PlatformServices['sendRequest'];
}

/** A phone whose storage outlives its processes. */
export interface TestPhone {
  /** The platform of a new process. Earlier processes receive no further event, as if killed. */
  startProcess(time: Timestamp): TestPlatform;
}

function createMemoryBlobStorage(): BlobStorage {
  const blobs = new Map<string, Blob>();
  return {
    get: async (path) => blobs.get(path),
    set: async (path, blob) => blobs.set(path, blob),
    delete: async (path) => blobs.delete(path),
    listPaths: async () => [...blobs.keys()],
  };
}

function rejectRequest(request: Request): Promise<Response> {
  return Promise.reject(new TypeError(`No server answers ${request.url}.`));
}

export function createTestPhone({
  timeZone = 'UTC',
  sendRequest = rejectRequest,
}: TestPhoneOptions = {}): TestPhone {
  const databaseFile = createMemoryDatabaseFile();
  const blobStorage = createMemoryBlobStorage();
  const savedStates = new Map<string, unknown>();

  function createState<State>(name: string, initialState: State): StoreApi<State> {
    const store = createStore(() => (savedStates.get(name) as State | undefined) ?? initialState);
    store.subscribe((state) => savedStates.set(name, state));
    return store;
  }

  function startProcess(time: Timestamp): TestPlatform {
    const clock = createFakeClock(time, timeZone);
    const audioOutput = createFakeAudioOutput(clock);
    const loggedErrors: TestPlatform['loggedErrors'] = [];
    const lifecycleListeners = createListeners<boolean>();
    let isInForeground = true;
    const services = createFakeServices({
      clock,
      audioOutput,
      blobStorage,
      createState,
      databaseFile,
      sendRequest,
      appLifecycle: {
        isInForeground: () => isInForeground,
        subscribe: lifecycleListeners.subscribe,
      },
      cipher: createWebCipher(),
      configuration: {
        apiUrl: 'http://api.test',
        supportEmail: 'support@moonwake.test',
        version: '1.0.0',
      },
      deviceLocale: {
        getSettings: () => ({ languageTags: ['en-GB'], uses24HourClock: true, firstWeekday: 1 }),
      },
      logger: { logError: (message, error) => loggedErrors.push({ message, error }) },
    });
    return {
      ...services,
      audioOutput,
      loggedErrors,
      setInForeground(nextValue) {
        isInForeground = nextValue;
        return lifecycleListeners.emit(nextValue);
      },
    };
  }

  return { startProcess };
}
