import type { FileLocation } from './storage';
import type { Unsubscribe } from './system';

export type AudioSource = { assetId: number } | { uri: string; headers?: Record<string, string> };

export interface PlayerStatus {
  /**
   * `paused` also follows a call, disconnected headphones or the lock screen's pause button.
   * `finished` can be reported more than once.
   */
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
  durationSec: number;
}

export interface LockScreenMetadata {
  title: string;
  subtitle: string;
  /** A URI or a bundled asset's identifier. */
  artwork: string | number;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  /** Call only after the player has reported a state other than `loading`. */
  seekTo(positionSec: number): Promise<void>;
  /** Loads another source and keeps the lock-screen controls. Call `play` afterward. */
  replaceSource(source: AudioSource): void;
  /** `gain` is linear, from 0 to 1. */
  setGain(gain: number): void;
  /** Only one player has the lock-screen controls at a time. A loop's controls cannot seek. */
  showOnLockScreen(metadata: LockScreenMetadata): void;
  /** Native events: on every state change, and twice a second while playing, also when locked. */
  subscribe(listener: (status: PlayerStatus) => void): Unsubscribe;
  release(): void;
}

export interface AudioOutput {
  createPlayer(source: AudioSource, options: { isLooping: boolean }): AudioPlayer;
  isAnyPlayerPlaying(): boolean;
  /** Reports that headphones disconnected, whether or not a player exists. */
  subscribeToDisconnect(listener: () => void): Unsubscribe;
}

export interface DeviceVoice {
  id: string;
  name: string;
  quality: 'default' | 'enhanced' | 'premium';
}

export interface SpeechRequest {
  voiceId: string;
  sentences: { text: string; pauseAfterSec: number }[];
  /** Receives a WAV file. */
  destination: FileLocation;
  signal: AbortSignal;
  onProgress(completedSentenceCount: number): void;
}

export interface SpeechSynthesizer {
  /** The installed voices for a two-letter language code that work offline. */
  listVoices(language: string): Promise<DeviceVoice[]>;
  /** Resolves with the timing of each sentence. Rejects on failure or abort. */
  renderToFile(request: SpeechRequest): Promise<{ startSec: number; endSec: number }[]>;
}
