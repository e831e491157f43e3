import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { sleepTrackingModule } from '@/modules/sleep-tracking';
import type { FileDirectory } from '@/types/platform/storage';

type DirectoryName = FileDirectory | 'database';

function getParentUri(name: DirectoryName): string {
  if (name === 'temporary') return Paths.cache.uri;
  // On Android, expo-file-system cannot create files in noBackupFilesDir. The manifest's backup
  // rules exclude the document directory instead, which `npm run check:native` asserts.
  return Platform.OS === 'ios' ? sleepTrackingModule.getNoBackupDirectory() : Paths.document.uri;
}

/** Returns a directory that is excluded from backups, creating it if it does not exist. */
export function ensureStorageDirectory(name: DirectoryName): Directory {
  const directory = new Directory(getParentUri(name), name);
  if (!directory.exists) directory.create({ intermediates: true });
  return directory;
}
