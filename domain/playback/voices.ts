import type { DeviceVoice } from '@/types/platform/audio';

const QUALITIES_BEST_FIRST: DeviceVoice['quality'][] = ['premium', 'enhanced', 'default'];

export function selectBestVoice(voices: DeviceVoice[]): DeviceVoice | null {
  return (
    QUALITIES_BEST_FIRST.flatMap((quality) =>
      voices.filter((voice) => voice.quality === quality),
    )[0] ?? null
  );
}

/** Only such a voice is likely to sound better than the recording. */
export function isHighQuality(voice: DeviceVoice | null): boolean {
  return voice !== null && voice.quality !== 'default';
}
