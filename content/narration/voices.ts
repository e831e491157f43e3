import { festivalEngine } from './engines/festival';
import { fliteEngine } from './engines/flite';
import { openJtalkEngine } from './engines/openJtalk';
import { createPicoEngine } from './engines/pico';
import type { SpeechEngine } from './engines/types';
import type { Script } from './script';
import type { Language, TrackCredits } from '../pack/types';

export interface Voice {
  name: string;
  engine: SpeechEngine;
  /** Multiplies the pacing rate, because the voices' normal speeds differ. */
  rateFactor: number;
  /** FFmpeg filters that correct the voice's timbre. */
  equalizer: string;
  /** Set where the voice's license requires attribution with its output. */
  attribution?: Pick<TrackCredits, 'license' | 'sourceUrl'>;
}

const SOFTENING_EQUALIZER = 'deesser=i=0.3,treble=f=5000:g=-4';

function createPicoVoice(locale: string, speaker: string, rateFactor: number): Voice {
  return {
    name: `Pico ${locale}`,
    engine: createPicoEngine(locale, speaker),
    rateFactor,
    equalizer: 'equalizer=f=350:t=o:w=2:g=-5,treble=f=3000:g=5',
  };
}

const MALE_ENGLISH_VOICE: Voice = {
  name: 'Flite rms',
  engine: fliteEngine,
  rateFactor: 1,
  equalizer: SOFTENING_EQUALIZER,
};

const VOICE_BY_LANGUAGE: Record<Language, Voice> = {
  en: {
    name: 'Festival slt',
    engine: festivalEngine,
    rateFactor: 0.94,
    equalizer: 'equalizer=f=3000:t=o:w=1.5:g=2,deesser=i=0.3,treble=f=7000:g=-4',
  },
  es: createPicoVoice('es-ES', 'zl0', 1.04),
  fr: createPicoVoice('fr-FR', 'nk0', 0.88),
  de: createPicoVoice('de-DE', 'gl0', 1),
  it: createPicoVoice('it-IT', 'cm0', 1.08),
  ja: {
    name: 'Open JTalk tohoku-f01',
    engine: openJtalkEngine,
    rateFactor: 1,
    equalizer: SOFTENING_EQUALIZER,
    attribution: {
      license:
        'HTS voice tohoku-f01 © 2015 Intelligent Communication Network (Ito-Nose) Laboratory, Tohoku University, CC BY 4.0',
      sourceUrl: 'https://github.com/icn-lab/htsvoice-tohoku-f01',
    },
  },
};

export function selectVoice({ language, voice }: Pick<Script, 'language' | 'voice'>): Voice {
  return voice === 'male' ? MALE_ENGLISH_VOICE : VOICE_BY_LANGUAGE[language];
}
