import type { Logger } from '@/types/platform/system';

export function createLogger(): Logger {
  return { logError: (message, error) => console.error(message, error) };
}
