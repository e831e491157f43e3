import chimes from '@/assets/tones/alarm_chimes.wav';
import harp from '@/assets/tones/alarm_harp.wav';
import marimba from '@/assets/tones/alarm_marimba.wav';
import musicBox from '@/assets/tones/alarm_music_box.wav';
import sunrise from '@/assets/tones/alarm_sunrise.wav';
import type { AlarmToneId } from '@/types/alarm';

export const ALARM_TONE_ASSETS: Record<AlarmToneId, number> = {
  sunrise,
  chimes,
  harp,
  marimba,
  music_box: musicBox,
};
