import type { TrackSource } from './types';
import { listSoundSources } from '../sounds/sources';

export function listTrackSources(): TrackSource[] {
  return [...listSoundSources()];
}
