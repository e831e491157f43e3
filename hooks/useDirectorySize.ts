import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { sum } from 'simple-statistics';

import type { FileDirectory } from '@/types/platform/storage';

import { useEnvironment } from './useEnvironment';

/** In bytes. Loads again when the user returns to the screen. */
export function useDirectorySize(directory: FileDirectory): UseQueryResult<number> {
  const { fileStore } = useEnvironment().platform;
  return useQuery({
    queryKey: ['directorySize', directory],
    queryFn: async () => sum((await fileStore.list(directory)).map((file) => file.sizeBytes)),
    enabled: useIsFocused(),
  });
}
