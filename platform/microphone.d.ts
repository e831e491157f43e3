import type { Microphone } from '@/types/platform/tracking';

/** Metro resolves this module to microphone.ios.ts or microphone.android.ts. */
export function createMicrophone(): Microphone;
