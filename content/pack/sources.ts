import type { TrackSource } from './types';
import { listMusicSources } from '../music/sources';
import { listNarrationSources } from '../narration/sources';
import { listSoundSources } from '../sounds/sources';

export function listTrackSources(): TrackSource[] {
  return [...listSoundSources(), ...listMusicSources(), ...listNarrationSources()];
}
