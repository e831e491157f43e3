import { isNarrated } from '@/domain/catalog/tracks';
import { listFollowingPieces, listSkipTargets } from '@/domain/playback/continuation';
import { i18n } from '@/i18n';
import type { DownloadStore } from '@/stores/downloadStore';
import type { CatalogTrack, MediaOutcome } from '@/types/media';
import type { PlayerStatus } from '@/types/platform/audio';
import type { Clock } from '@/types/platform/system';
import type { ActiveTrack, SkipDirection } from '@/types/playback';
import type { Timestamp } from '@/types/time';
import { clamp } from '@/utils/clamp';

import type { BackgroundSound, BackgroundSoundDependencies } from './backgroundSound';
import { createBookmark, type Bookmark } from './bookmark';
import { loadTrack, type LoadedTrack, type TrackLoaderDependencies } from './trackLoader';
import type { Transport } from './transport';
import type { ApiClient } from '../api/apiClient';
import { resolveCover } from '../catalog/cover';
import type { LibraryService } from '../library/libraryService';

const CHANNEL_ID = 'track';
const CHANNEL_OPTIONS = { id: CHANNEL_ID, isLooping: false, getGain: () => 1 };
/** A player that is moved to its very end does not always report that it finished. */
const END_MARGIN_SEC = 1;

export interface TrackDependencies extends BackgroundSoundDependencies, TrackLoaderDependencies {
  api: ApiClient;
  clock: Clock;
  downloadStore: DownloadStore;
  library: LibraryService;
}

/** A track's status runs `loading`, `preparingVoice`, `buffering`, `ready`, `finished` or `failed`. */
interface TrackPlayback {
  /** Loads `track` at its resume position. It plays if the transport is playing. */
  load(track: CatalogTrack): Promise<MediaOutcome>;
  unload(): void;
  resume(activeTrack: ActiveTrack): Promise<MediaOutcome>;
  seekTo(positionSec: number): void;
  skipPiece(direction: SkipDirection): Promise<MediaOutcome>;
  handleFadeEnd(): void;
  handleSleepOnset(time: Timestamp): void;
}

export function createTrackPlayback(
  dependencies: TrackDependencies,
  transport: Transport,
  backgroundSound: BackgroundSound,
): TrackPlayback {
  const { api, catalog, downloadStore, library, playbackStore, progressStore } = dependencies;
  let runningLoad: AbortController | null = null;
  let bookmark: Bookmark | null = null;

  const getActiveTrack = (): ActiveTrack | null => playbackStore.getState().activeTrack;
  const isPlayable = (track: CatalogTrack): boolean =>
    catalog.getAvailability(track) === 'playable';
  const hasFinished = (): boolean => getActiveTrack()?.status === 'finished';

  function setStatus(status: ActiveTrack['status']): void {
    const activeTrack = getActiveTrack();
    if (!activeTrack || activeTrack.status === status) return;
    playbackStore.setState({ activeTrack: { ...activeTrack, status } });
  }

  function handleFailure(): void {
    transport.releaseChannels();
    setStatus('failed');
  }

  function handleFinish(track: CatalogTrack): void {
    const { timer } = playbackStore.getState();
    const nextPiece = listFollowingPieces(track, catalog.store.getState().tracks, timer).find(
      isPlayable,
    );
    if (nextPiece) return void loadAt(nextPiece, 0);
    bookmark?.recordCompletion();
    progressStore.setState(({ durationSec }) => ({ positionSec: durationSec }));
    setStatus('finished');
    backgroundSound.releaseIfFinished();
    transport.removeChannel(CHANNEL_ID);
  }

  function handleStatus({ state, positionSec, durationSec }: PlayerStatus): void {
    const track = getActiveTrack()?.track;
    if (!track || runningLoad) return;
    if (state === 'failed') return handleFailure();
    if (state === 'finished') return handleFinish(track);
    if (state === 'loading') return setStatus('buffering');
    setStatus('ready');
    progressStore.setState(durationSec > 0 ? { positionSec, durationSec } : { positionSec });
    // The bookmark stands still during a fade, so the track resumes where the fade began.
    const isListening = playbackStore.getState().isPlaying && !transport.isFading();
    if (isListening) bookmark?.recordPosition(positionSec);
  }

  function addChannels(track: CatalogTrack, loadedTrack: LoadedTrack): void {
    const { source, transcript, isVoiceFallback } = loadedTrack;
    bookmark = isNarrated(track) ? createBookmark(dependencies, track.id, loadedTrack) : null;
    const startSec = bookmark?.getPositionSec() ?? progressStore.getState().positionSec;
    progressStore.setState({ positionSec: startSec });
    playbackStore.setState({
      activeTrack: { track, status: 'buffering', transcript, isVoiceFallback },
    });
    transport.showOnLockScreen({
      title: track.title,
      subtitle: track.series ?? i18n.t(`player.kinds.${track.kind}`),
      artwork: resolveCover(track, downloadStore.getState(), api),
    });
    // The next piece reuses the player, as Android starts no media service in the background.
    if (transport.hasChannel(CHANNEL_ID)) transport.replaceSource(CHANNEL_ID, source);
    else transport.addChannel({ ...CHANNEL_OPTIONS, source, startSec, onStatus: handleStatus });
    backgroundSound.start();
  }

  function unload(): void {
    runningLoad?.abort();
    runningLoad = null;
    bookmark = null;
    transport.removeChannel(CHANNEL_ID);
  }

  function load(track: CatalogTrack): Promise<MediaOutcome> {
    const shownSec = hasFinished() ? 0 : progressStore.getState().positionSec;
    unload();
    return loadAt(track, isNarrated(track) ? library.getResumeSec(track.id) : shownSec);
  }

  async function loadAt(track: CatalogTrack, positionSec: number): Promise<MediaOutcome> {
    runningLoad = new AbortController();
    const { signal } = runningLoad;
    progressStore.setState({ positionSec, durationSec: track.durationSec ?? 0, loadingPercent: 0 });
    playbackStore.setState({
      activeTrack: { track, status: 'loading', transcript: null, isVoiceFallback: false },
    });
    const result = await loadTrack(dependencies, track, {
      signal,
      onProgress: (fraction) =>
        progressStore.setState({ loadingPercent: Math.floor(fraction * 100) }),
      onVoicePreparation() {
        progressStore.setState({ loadingPercent: 0 });
        setStatus('preparingVoice');
      },
    });
    if (signal.aborted) return 'cancelled';
    runningLoad = null;
    if (result.outcome === 'done') addChannels(track, result.value);
    else handleFailure();
    return result.outcome;
  }

  function moveTo(positionSec: number): void {
    if (hasFinished()) {
      transport.releaseChannels();
      setStatus('ready');
    }
    progressStore.setState({ positionSec });
    transport.seekChannel(CHANNEL_ID, positionSec);
  }

  return {
    load,
    unload,
    async resume({ track }) {
      transport.play();
      return runningLoad || transport.hasChannel(CHANNEL_ID) ? 'done' : load(track);
    },
    seekTo(targetSec) {
      if (runningLoad) return;
      const lastSec = Math.max(0, progressStore.getState().durationSec - END_MARGIN_SEC);
      const positionSec = clamp(targetSec, 0, lastSec);
      bookmark?.recordPosition(positionSec);
      moveTo(positionSec);
    },
    async skipPiece(direction) {
      const track = getActiveTrack()?.track;
      if (!track || runningLoad) return 'cancelled';
      const piece = listSkipTargets(track, catalog.store.getState().tracks, direction).find(
        isPlayable,
      );
      return piece ? loadAt(piece, 0) : (catalog.findRefusal(track.id) ?? 'failed');
    },
    handleFadeEnd() {
      if (bookmark && !hasFinished()) moveTo(bookmark.getPositionSec());
    },
    handleSleepOnset(time) {
      if (!bookmark?.recordSleepOnset(time)) return;
      if (!playbackStore.getState().isPlaying) moveTo(bookmark.getPositionSec());
      else if (!hasFinished()) transport.startFade();
    },
  };
}
