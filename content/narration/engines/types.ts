export interface Utterance {
  text: string;
  /** Relative to the voice's normal speaking rate. */
  rate: number;
}

export interface EngineDirectories {
  /** Holds `pico/` and `tohoku-f01/`. */
  voicesDirectory: string;
  temporaryDirectory: string;
}

export interface SpeechEngine {
  sampleRate: number;
  /** Voice data that the engine reads, relative to `voicesDirectory`. */
  voiceFiles: string[];
  /** Returns one mono clip per utterance. */
  synthesizeClips(utterances: Utterance[], directories: EngineDirectories): Promise<Int16Array[]>;
}
