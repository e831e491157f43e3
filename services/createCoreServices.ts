import { openDatabase, type Database } from '@/database/database';
import { createProfileRepository } from '@/database/profileRepository';
import { createConnectivityStore, type ConnectivityStore } from '@/stores/connectivityStore';
import { createSessionSetupStore, type SessionSetupStore } from '@/stores/sessionSetupStore';
import type { PlatformServices } from '@/types/platform';

import { createApiClient, type ApiClient } from './api/apiClient';
import { createPreviewPlayer, type PreviewPlayer } from './preview/previewPlayer';
import {
  applyDeviceLanguage,
  createLocaleService,
  type LocaleService,
} from './profile/localeService';
import { createProfileService, type ProfileService } from './profile/profileService';

type Cleanup = () => void | Promise<void>;

/** What every subject's services build on. */
export interface CoreServices {
  platform: PlatformServices;
  database: Database;
  api: ApiClient;
  connectivityStore: ConnectivityStore;
  sessionSetupStore: SessionSetupStore;
  locale: LocaleService;
  previewPlayer: PreviewPlayer;
  profile: ProfileService;
  /** Registers a cleanup for `dispose`, which runs them in reverse order. */
  onDispose(cleanup: Cleanup): void;
  /** Ends every subscription, playback and transfer, and closes the database. */
  dispose(): Promise<void>;
}

export async function createCoreServices(platform: PlatformServices): Promise<CoreServices> {
  // First, so that a storage failure is explained in the phone's language.
  const deviceLanguage = await applyDeviceLanguage(platform);
  // Removes decrypted clips and exported reports that a killed process left behind.
  await platform.fileStore.clear('temporary');

  const database = await openDatabase(platform.databaseFile);
  const connectivityStore = createConnectivityStore();
  const sessionSetupStore = await createSessionSetupStore(platform);
  const locale = createLocaleService(platform, deviceLanguage);
  const previewPlayer = createPreviewPlayer(platform.audioOutput);
  const profileRepository = createProfileRepository(database);
  const profile = await createProfileService({
    ...platform,
    profileRepository,
    sessionSetupStore,
    locale,
  });

  const cleanups: Cleanup[] = [
    database.close,
    locale.dispose,
    previewPlayer.stop,
    platform.connectivity.subscribe((isOnline) => connectivityStore.setState({ isOnline })),
  ];

  return {
    platform,
    database,
    api: createApiClient(platform),
    connectivityStore,
    sessionSetupStore,
    locale,
    previewPlayer,
    profile,
    onDispose: (cleanup) => cleanups.push(cleanup),
    async dispose() {
      for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    },
  };
}
