import type { BackgroundExecution } from '@/types/platform/tracking';

/** Metro resolves this module to backgroundExecution.ios.ts or backgroundExecution.android.ts. */
export function createBackgroundExecution(): BackgroundExecution;
