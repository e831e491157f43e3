import type { PlannedTrack } from './plan';
import type { TrackSource } from './types';

const STAGE = { recording: 0, free: 1, premiumLoop: 2, premiumPiece: 3 };

function getStage({ audio, metadata }: TrackSource): number {
  if (audio.type === 'recording') return STAGE.recording;
  if (!metadata.premium) return STAGE.free;
  return audio.type === 'loop' ? STAGE.premiumLoop : STAGE.premiumPiece;
}

/** Sorts by stage, then round-robin over categories, so that every category is playable early. */
export function sortForRendering(tracks: PlannedTrack[]): PlannedTrack[] {
  const groupSizes = new Map<string, number>();
  return tracks
    .map((track) => {
      const stage = getStage(track.source);
      const group = [stage, track.source.metadata.kind, track.source.metadata.category].join();
      const round = groupSizes.get(group) ?? 0;
      groupSizes.set(group, round + 1);
      return { track, stage, round };
    })
    .sort((first, second) => first.stage - second.stage || first.round - second.round)
    .map(({ track }) => track);
}
