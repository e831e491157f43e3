import { getCategoryArt } from '@/data/soundCategories';
import { getDriftGain, toGain } from '@/domain/playback/gain';
import { i18n } from '@/i18n';
import type { LimitsStore } from '@/stores/limitsStore';
import type { PlaybackStore } from '@/stores/playbackStore';
import type { MediaOutcome } from '@/types/media';
import { MAX_VOLUME, type MixLayer } from '@/types/mix';
import type { AudioSource } from '@/types/platform/audio';
import type { ActiveLayer, ActiveMix, MixLabel, MixRequest } from '@/types/playback';

import { loadLoop, type LoopLoaderDependencies } from './loopLoader';
import type { Transport } from './transport';

const DEFAULT_LAYER_VOLUME = 70;

export interface MixDependencies extends LoopLoaderDependencies {
  limitsStore: LimitsStore;
  playbackStore: PlaybackStore;
}

export interface MixControls {
  /** Replaces what is playing. Resolves when every layer has settled: `done` if any of them plays. */
  playMix(request: MixRequest): Promise<MediaOutcome>;
  /** Null when `playMix` would start at least one of `layers`. */
  findMixRefusal(layers: MixLayer[]): MediaOutcome | null;
  /** Starts a mix if none is active, resumes a paused one, and retries a layer that failed. */
  addLayer(trackId: string): Promise<MediaOutcome>;
  /** Removing the last layer ends the mix. */
  removeLayer(trackId: string): void;
  setLayerVolume(trackId: string, volume: number): void;
  setMasterVolume(volume: number): void;
  setDrift(isDriftOn: boolean): void;
  /** Call after saving, renaming or deleting the mix that is playing. */
  setMixLabel(label: MixLabel): void;
}

interface MixPlayback {
  controls: MixControls;
  resume(): Promise<MediaOutcome>;
}

export function createSingleSoundMix(trackId: string): MixRequest {
  const layers = [{ trackId, volume: DEFAULT_LAYER_VOLUME }];
  return { layers, masterVolume: MAX_VOLUME, timerMin: null, isDriftOn: false };
}

export function createMixPlayback(
  dependencies: MixDependencies,
  transport: Transport,
  stopPlayback: () => void,
): MixPlayback {
  const { catalog, limitsStore, playbackStore } = dependencies;
  let driftStartMs = 0;
  let channelCount = 0;

  const getMix = (): ActiveMix | null => playbackStore.getState().activeMix;
  const getLayers = (): ActiveLayer[] => getMix()?.layers ?? [];
  const findLayer = (trackId: string): ActiveLayer | undefined =>
    getLayers().find((layer) => layer.trackId === trackId);
  const exceedsLimit = (layerCount: number): boolean =>
    layerCount > limitsStore.getState().limits.maxMixLayerCount;

  function updateMix(changes: Partial<ActiveMix>): void {
    const mix = getMix();
    if (mix) playbackStore.setState({ activeMix: { ...mix, ...changes } });
    transport.applyGains();
  }

  function setLayers(layers: ActiveLayer[]): void {
    updateMix({ layers });
    if (!layers.some(({ status }) => status === 'loading' || status === 'ready')) transport.pause();
  }

  function updateLayer(trackId: string, changes: Partial<ActiveLayer>): void {
    const target = findLayer(trackId);
    if (!target) return;
    setLayers(getLayers().map((layer) => (layer === target ? { ...layer, ...changes } : layer)));
  }

  function setMixLabel(label: MixLabel): void {
    if (!getMix()) return;
    updateMix(label);
    const title = label.title ?? i18n.t('player.untitledMix');
    const subtitle = i18n.t('common.tabs.sounds');
    const artwork = getCategoryArt(catalog.findTrack(getLayers()[0].trackId)?.category);
    transport.showOnLockScreen({ title, subtitle, artwork });
  }

  function getLayerGain(trackId: string, channelIndex: number): number {
    const mix = getMix();
    const layer = findLayer(trackId);
    if (!mix || !layer) return 0;
    const driftMs = mix.isDriftOn ? transport.getPlayedMs() - driftStartMs : 0;
    return toGain(layer.volume) * toGain(mix.masterVolume) * getDriftGain(channelIndex, driftMs);
  }

  function addChannel(trackId: string, source: AudioSource): void {
    const channelIndex = channelCount++;
    updateLayer(trackId, { status: 'ready' });
    transport.addChannel({
      id: trackId,
      source,
      isLooping: true,
      getGain: () => getLayerGain(trackId, channelIndex),
      onStatus({ state }) {
        if (state !== 'failed') return;
        transport.removeChannel(trackId);
        updateLayer(trackId, { status: 'failed' });
      },
    });
  }

  async function loadLayer({ trackId, status }: ActiveLayer): Promise<MediaOutcome> {
    if (status !== 'loading') return status === 'ready' ? 'done' : status;
    const result = await loadLoop(dependencies, trackId);
    if (!findLayer(trackId)) return 'cancelled';
    if (result.outcome !== 'done') {
      updateLayer(trackId, { status: result.outcome === 'cancelled' ? 'failed' : result.outcome });
    } else if (!transport.hasChannel(trackId)) {
      addChannel(trackId, result.value);
    }
    return result.outcome;
  }

  /** A layer that has played is not checked again, so a night keeps its sound at expiry. */
  function getStartStatus({ trackId, status }: ActiveLayer): ActiveLayer['status'] {
    if (status !== 'ready') return catalog.findRefusal(trackId) ?? 'loading';
    return transport.hasChannel(trackId) ? 'ready' : 'loading';
  }

  function playLayers(layers = getLayers()): Promise<MediaOutcome>[] {
    transport.play();
    setLayers(layers.map((layer) => ({ ...layer, status: getStartStatus(layer) })));
    return getLayers().map(loadLayer);
  }

  async function resume(): Promise<MediaOutcome> {
    const outcomes = await Promise.all(playLayers());
    return outcomes.includes('done') ? 'done' : outcomes[0];
  }

  function findMixRefusal(layers: MixLayer[]): MediaOutcome | null {
    if (exceedsLimit(layers.length)) return 'layerLimit';
    const refusals = layers.map(({ trackId }) => catalog.findRefusal(trackId));
    return refusals.includes(null) ? null : (refusals[0] ?? 'failed');
  }

  async function playMix(request: MixRequest): Promise<MediaOutcome> {
    const { id = null, title = null, masterVolume, isDriftOn } = request;
    const refusal = findMixRefusal(request.layers);
    if (refusal) return refusal;

    stopPlayback();
    const layers = request.layers.map((layer): ActiveLayer => ({ ...layer, status: 'loading' }));
    playbackStore.setState({ activeMix: { id, title, layers, masterVolume, isDriftOn } });
    driftStartMs = transport.getPlayedMs();
    setMixLabel({ id, title });
    transport.setTimer(request.timerMin);
    return resume();
  }

  async function addLayer(trackId: string): Promise<MediaOutcome> {
    const layer: ActiveLayer = { trackId, volume: DEFAULT_LAYER_VOLUME, status: 'loading' };
    if (!getMix()) return playMix(createSingleSoundMix(trackId));
    const refusal = catalog.findRefusal(trackId);
    if (refusal) return refusal;
    const layers = findLayer(trackId) ? getLayers() : [...getLayers(), layer];
    if (exceedsLimit(layers.length)) return 'layerLimit';
    return playLayers(layers)[layers.findIndex((candidate) => candidate.trackId === trackId)];
  }

  function removeLayer(trackId: string): void {
    if (!findLayer(trackId)) return;
    if (getLayers().length === 1) return stopPlayback();
    transport.removeChannel(trackId);
    setLayers(getLayers().filter((layer) => layer.trackId !== trackId));
  }

  return {
    resume,
    controls: {
      playMix,
      findMixRefusal,
      addLayer,
      removeLayer,
      setMixLabel,
      setLayerVolume: (trackId, volume) => updateLayer(trackId, { volume }),
      setMasterVolume: (masterVolume) => updateMix({ masterVolume }),
      setDrift(isDriftOn) {
        driftStartMs = transport.getPlayedMs();
        updateMix({ isDriftOn });
      },
    },
  };
}
