import type { Transcript } from './catalog';
import type { CatalogTrack, TrackRefusal } from './media';
import type { Mix, MixLayer } from './mix';

/** Minutes, the end of the playing track, or null for off. */
export type TimerSetting = number | 'endOfTrack' | null;

export type VoiceChoice = 'recorded' | 'device';

export interface ActiveTrack {
  track: CatalogTrack;
  status: 'loading' | 'preparingVoice' | 'buffering' | 'ready' | 'finished' | 'failed';
  /** Timed to the voice that plays. */
  transcript: Transcript | null;
  /** True when the recording plays because the device voice could not be prepared. */
  isVoiceFallback: boolean;
}

export interface ActiveLayer extends MixLayer {
  status: 'loading' | 'ready' | TrackRefusal;
}

/** Names the saved or starter mix that is playing. Both fields are null for an unsaved mix. */
export interface MixLabel {
  id: string | null;
  title: string | null;
}

export interface ActiveMix extends MixLabel, Pick<Mix, 'masterVolume' | 'isDriftOn'> {
  layers: ActiveLayer[];
}

export type MixRequest = Partial<MixLabel> &
  Pick<Mix, 'layers' | 'masterVolume' | 'timerMin' | 'isDriftOn'>;

export type SkipDirection = 'back' | 'forward';
